import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../components/ServicesProvider.js';
import { encodeGif } from '../imaging/encodeGif.js';
import { showNotice } from '../store/notices.js';
import { selectSpriteSource } from '../store/selectors.js';
import { markVideoSavedToGallery } from '../store/videoThunks.js';
import { createFrameDecoder } from '../utilities/createFrameDecoder.js';
import { MAX_STORY_DURATION_SEC } from '../utilities/limits.js';
import { createExportFileName } from '../utilities/names.js';
import UserFacingError from '../utilities/UserFacingError.js';
import useSettingsPrompt from './useSettingsPrompt.js';
import useTask from './useTask.js';

const SHARE_TASK = { label: 'Preparing…', errorSummary: 'Could not share' };

/** Hands records to other apps. The share sheet does not report its outcome, so none is announced. */
export default function useSharing() {
    const services = useServices();
    const { files, permissions, sharing } = services;
    const dispatch = useDispatch();
    const store = useStore();
    const promptForSettings = useSettingsPrompt();
    const { busyLabel, runTask } = useTask();

    const exportVideo = (video) => files.exportFile(video.path, createExportFileName(video.name, 'mp4'));

    const shareDoodle = (doodle) =>
        runTask(SHARE_TASK, async () => {
            await sharing.shareFile(
                await files.exportFile(doodle.imagePath, createExportFileName(doodle.name, 'png')),
                'image/png',
            );
        });

    const shareAnimation = (animation) =>
        runTask(SHARE_TASK, async (setLabel) => {
            const source = selectSpriteSource(store.getState(), 'animation', animation.id);
            if (!source?.frames.every((frame) => files.hasFile(frame.imagePath))) {
                throw new UserFacingError(
                    `Animation ${animation.id} has a frame with no file`,
                    'The picture of one of its frames is missing.',
                );
            }
            const bytes = await encodeGif(source, {
                decodeFrame: createFrameDecoder(services),
                onProgress: (progress) => setLabel(`Making GIF… ${Math.round(progress * 100)}%`),
            });
            await sharing.shareFile(
                await files.exportBytes(bytes, createExportFileName(animation.name, 'gif')),
                'image/gif',
            );
        });

    const shareVideo = (video) =>
        runTask(SHARE_TASK, async () => sharing.shareFile(await exportVideo(video), 'video/mp4'));

    const shareVideoToInstagram = (video) =>
        runTask(SHARE_TASK, async () => {
            const uri = await exportVideo(video);
            const openShareSheet = () => sharing.shareFile(uri, 'video/mp4');
            await (video.durationSec > MAX_STORY_DURATION_SEC
                ? openShareSheet()
                : sharing.shareToInstagramStory(uri).catch(openShareSheet));
        });

    const saveVideoToGallery = (video) =>
        runTask({ label: 'Saving…', errorSummary: 'Could not save to the gallery' }, async (setLabel) => {
            if (await permissions.requestPermission('gallery')) {
                await sharing.saveToGallery(files.getUri(video.path));
                dispatch(showNotice('Saved to your gallery'));
                await dispatch(markVideoSavedToGallery(video.id));
                return;
            }
            setLabel(null);
            await promptForSettings({
                title: 'Paperling cannot add to your gallery',
                message: 'Allow it to add photos in your phone’s settings. The clip is still in your Library.',
            });
        });

    return { busyLabel, shareDoodle, shareAnimation, shareVideo, shareVideoToInstagram, saveVideoToGallery };
}
