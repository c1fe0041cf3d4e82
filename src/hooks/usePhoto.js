import { useState } from 'react';
import { useServices } from '../components/ServicesProvider.js';
import { createBitmapHandle } from '../utilities/createBitmapHandle.js';
import { limitSize } from '../utilities/geometry.js';
import { CAPTURE_SIDE_PX, MAX_PHOTO_MEGAPIXELS } from '../utilities/limits.js';
import UserFacingError from '../utilities/UserFacingError.js';
import useTask from './useTask.js';

function checkPhotoSize({ width, height }) {
    const megapixels = Math.round((width * height) / 1e6);
    if (megapixels > MAX_PHOTO_MEGAPIXELS) {
        throw new UserFacingError(
            `Photo size ${width}x${height} exceeds MAX_PHOTO_MEGAPIXELS ${MAX_PHOTO_MEGAPIXELS}`,
            `It has ${megapixels} megapixels, and the limit is ${MAX_PHOTO_MEGAPIXELS}.`,
        );
    }
}

/** Gets the bitmap handle of the photo to cut out, from the camera or from the user's photos. */
export default function usePhoto() {
    const { files, imageCodec, photoPicker } = useServices();
    const { busyLabel, runTask } = useTask();
    const [photo, setPhoto] = useState(null);

    async function decodePhoto(uri, getCropRect) {
        try {
            const getSize = (size) => limitSize(size, CAPTURE_SIDE_PX);
            setPhoto(createBitmapHandle(await imageCodec.decodeImage(uri, { getCropRect, getSize })));
        } catch (cause) {
            throw new UserFacingError(`Decoding ${uri} failed`, 'The file is damaged or is not a picture.', { cause });
        } finally {
            files.deleteTemporaryFile(uri);
        }
    }

    const takePhoto = (viewfinder) =>
        runTask({ label: 'Hold still…', errorSummary: 'Could not take the photo' }, async () => {
            await decodePhoto(await viewfinder.takePhoto(), viewfinder.getCropRect);
        });

    const pickPhoto = () =>
        runTask({ label: 'Opening photo…', errorSummary: 'Could not read this photo' }, async () => {
            const asset = await photoPicker.pickPhoto();
            if (asset) {
                checkPhotoSize(asset);
                await decodePhoto(asset.uri);
            }
        });

    return { photo, busyLabel, takePhoto, pickPhoto, clearPhoto: () => setPhoto(null) };
}
