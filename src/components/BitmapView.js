import { useIsFocused } from '@react-navigation/native';
import { GLView } from 'expo-gl';
import { useEffect, useState } from 'react';
import { createBitmapRenderer } from '../rendering/createBitmapRenderer.js';

function BitmapSurface({ bitmapHandle, changedRows, size }) {
    const bitmap = bitmapHandle.getBitmap();
    const [renderer, setRenderer] = useState(null);

    useEffect(() => {
        if (!renderer) {
            return undefined;
        }
        renderer.uploadBitmap(bitmap);
        // Several touch events can arrive within one display frame, and they share one draw.
        let requestId = requestAnimationFrame(presentBitmap);
        function presentBitmap() {
            requestId = null;
            renderer.presentBitmap();
        }
        const unsubscribe = changedRows?.subscribe(() => {
            renderer.uploadRows(bitmap, changedRows.getState().rows);
            requestId ??= requestAnimationFrame(presentBitmap);
        });
        return () => {
            cancelAnimationFrame(requestId);
            unsubscribe?.();
        };
    }, [bitmap, changedRows, renderer]);

    return (
        <GLView
            testID="bitmap"
            style={size}
            msaaSamples={0}
            onContextCreate={(gl) => setRenderer(createBitmapRenderer(gl))}
        />
    );
}

/**
 * Shows an unsaved bitmap at `size` points. The optional `changedRows` observable announces changes to its pixels.
 * Android destroys a covered screen's context, and a drawing buffer never resizes, so either case mounts a new one.
 */
export default function BitmapView(props) {
    return useIsFocused() && <BitmapSurface key={`${props.size.width}x${props.size.height}`} {...props} />;
}
