import { createHypothesis } from '../../../../src/tracking/search/createHypothesis.js';
import { createCamera, measurePixelError } from '../../../support/tracking/fixtures.js';

const keyframes = [2, 0.1, 1].map((x) => ({ camera: createCamera({ x }) }));
const predicted = createCamera();
const listHypotheses = (isYawKnown) =>
    Array.from({ length: 100 }, (_, index) => createHypothesis(keyframes, predicted, { index, isYawKnown }));
const getMaxTurn = (hypotheses) =>
    Math.max(...hypotheses.map(({ camera }) => camera.quaternion.angleTo(predicted.quaternion)));

test('the first hypothesis is the prediction and its nearest keyframe', () => {
    const [{ keyframe, camera }] = listHypotheses(false);
    expect(keyframe).toBe(keyframes[1]);
    expect(measurePixelError(camera, {})).toBeCloseTo(0);
});

test('every keyframe gets a turn', () => {
    expect(new Set(listHypotheses(true).map(({ keyframe }) => keyframe)).size).toBe(3);
});

test('heights range from two thirds to one and a half times the predicted one', () => {
    const ratios = listHypotheses(true).map(({ camera }) => camera.position.y / predicted.position.y);
    expect(Math.min(...ratios)).toBeLessThan(2 / 3);
    expect(Math.max(...ratios)).toBeGreaterThan(1.5);
});

test('the yaw varies widely only when it is unknown', () => {
    expect(getMaxTurn(listHypotheses(true))).toBeLessThan(0.2);
    expect(getMaxTurn(listHypotheses(false))).toBeGreaterThan(2.5);
});
