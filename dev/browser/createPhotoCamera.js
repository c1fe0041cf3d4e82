import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { fetchBytes, PHOTO_URIS_BY_DRAWING } from './samples.js';

/** Returns a PhotoCamera that looks at `options.drawing`: a sample's name, or the URL of an image. */
export function createPhotoCamera({ options, files }) {
    let captureCount = 0;

    function getPhotoUri() {
        const uris = PHOTO_URIS_BY_DRAWING[options.drawing] ?? [options.drawing];
        return uris[captureCount % uris.length];
    }

    async function takePhoto() {
        const bytes = await fetchBytes(getPhotoUri());
        captureCount++;
        return files.disk.createTemporaryFile(bytes);
    }

    return function PhotoCamera({ ref, isTorchOn, onReady, style }) {
        useImperativeHandle(ref, () => ({ takePhoto }));
        const imageStyle = {
            width: '100%',
            height: '100%',
            objectFit: 'cover',
            filter: isTorchOn ? 'brightness(1.15)' : 'none',
        };
        return (
            <View style={style}>
                <img alt="" src={getPhotoUri()} style={imageStyle} onLoad={onReady} />
            </View>
        );
    };
}
