const WHITE = 255;

function parseHexColor(hexColor) {
    return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
}

/**
 * Returns `composePixel(index)`, which writes one pixel of `output`: the tinted drawing over its paper backing over
 * its outline. It always starts from `source`, so effects never accumulate. Either mask may be null.
 */
export function createPixelCompositor({ source, alpha, backingMask, outlineMask, output }, effects) {
    const { opacity, outlineColor, tintColor } = effects;
    const tintStrength = tintColor ? effects.tintStrength : 0;
    const [tintRed, tintGreen, tintBlue] = parseHexColor(tintColor ?? '#000000');
    const [outlineRed, outlineGreen, outlineBlue] = parseHexColor(outlineColor);

    return function composePixel(index) {
        const offset = index * 4;
        const inkAlpha = alpha[index];
        const backingAlpha = backingMask && backingMask[index] ? 255 - inkAlpha : 0;
        const drawingAlpha = inkAlpha + backingAlpha;
        const totalAlpha = outlineMask
            ? drawingAlpha + (outlineMask[index] * (255 - drawingAlpha)) / 255
            : drawingAlpha;
        output[offset + 3] = totalAlpha * opacity;
        if (drawingAlpha === 0) {
            output[offset] = outlineRed;
            output[offset + 1] = outlineGreen;
            output[offset + 2] = outlineBlue;
            return;
        }
        const ink = (inkAlpha * (1 - tintStrength)) / totalAlpha;
        const paper = (WHITE * backingAlpha * (1 - tintStrength)) / totalAlpha;
        const tint = (drawingAlpha * tintStrength) / totalAlpha;
        const outline = 1 - drawingAlpha / totalAlpha;
        output[offset] = source[offset] * ink + paper + tintRed * tint + outlineRed * outline;
        output[offset + 1] = source[offset + 1] * ink + paper + tintGreen * tint + outlineGreen * outline;
        output[offset + 2] = source[offset + 2] * ink + paper + tintBlue * tint + outlineBlue * outline;
    };
}
