import { Asset } from 'expo-asset';

const getAssetUri = (module) => Asset.fromModule(module).uri;

/** A drawing with several photos shows the next one after each capture, for the Animator. */
export const PHOTO_URIS_BY_DRAWING = {
    monster: [require('../samples/monster.jpg')].map(getAssetUri),
    cat: [require('../samples/cat.jpg')].map(getAssetUri),
    robot: [
        require('../samples/robot-1.jpg'),
        require('../samples/robot-2.jpg'),
        require('../samples/robot-3.jpg'),
    ].map(getAssetUri),
    blank: [require('../samples/blank.jpg')].map(getAssetUri),
};

export const TONE_URI = getAssetUri(require('../samples/tone.m4a'));

export async function fetchBytes(uri) {
    return (await fetch(uri)).bytes();
}
