import { isSamePicture } from '../../../../src/tracking/image/isSamePicture.js';
import { createPose } from '../../../support/tracking/cameraPaths.js';
import { BLANK_LAYERS } from '../../../support/tracking/fixtures.js';
import { renderFrame } from '../../../support/tracking/renderFrame.js';

const renderExposure = (seed) => renderFrame(BLANK_LAYERS, createPose(), { seed });

test('recognizes a repeated picture', () => {
    expect(isSamePicture(renderExposure(1), renderExposure(1))).toBe(true);
});

test('tells two exposures of a still scene apart', () => {
    expect(isSamePicture(renderExposure(1), renderExposure(2))).toBe(false);
});
