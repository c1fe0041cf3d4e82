import { useState } from 'react';
import { View } from 'react-native';

/** Calls `children(size)` once its size in points is known. */
export default function MeasuredView({ children, ...viewProps }) {
    const [size, setSize] = useState(null);

    function updateSize({
        nativeEvent: {
            layout: { width, height },
        },
    }) {
        if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
            setSize({ width, height });
        }
    }

    return (
        <View onLayout={updateSize} {...viewProps}>
            {size && children(size)}
        </View>
    );
}
