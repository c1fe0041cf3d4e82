import { formatCount, formatDuration } from '../../utilities/format.js';

/** How the Library shows each kind of record, and where a new one is made. */
export const SEGMENTS_BY_KIND = {
    doodle: {
        label: 'Doodles',
        emptyState: { icon: 'draw', title: 'No doodles yet', message: 'Draw something and copy it with the camera.' },
        createLabel: 'Copy a doodle',
        createScreen: 'Copy',
    },
    animation: {
        label: 'Animations',
        emptyState: {
            icon: 'animation-play-outline',
            title: 'No animations yet',
            message: 'Put two or more doodles in a row to make them move.',
        },
        createLabel: 'New animation',
        createScreen: 'Animator',
        getBadge: (animation) => ({ icon: 'play', text: formatCount(animation.frameIds.length, 'frame') }),
    },
    scene: {
        label: 'Scenes',
        emptyState: {
            icon: 'cube-scan',
            title: 'No scenes yet',
            message: 'Stand your doodles on a table, then save the scene.',
        },
        createLabel: 'New scene',
        createScreen: 'ArScene',
        isPhoto: true,
        getBadge: (scene) => ({ text: formatCount(scene.items.length, 'item') }),
    },
    video: {
        label: 'Videos',
        emptyState: {
            icon: 'movie-open-outline',
            title: 'No videos yet',
            message: 'Record a scene and the clip appears here.',
        },
        createLabel: 'Record a scene',
        createScreen: 'ArScene',
        isPhoto: true,
        getBadge: (video) => ({ icon: 'play', text: formatDuration(Math.round(video.durationSec)) }),
    },
};
