import { Quaternion, Vector3 } from 'three';
import { createAttitudeConverter } from '../../../../src/tracking/deviceMotion/createAttitudeConverter.js';
import { getUprightRotation } from '../../../../src/tracking/deviceMotion/getUprightRotation.js';
import { expectVectorClose } from '../../../support/expectVectorClose.js';

const QUARTER_TURN = Math.PI / 2;
const POSES = {
    'flat on its back': { alpha: 0, beta: 0, gamma: 0 },
    upright: { alpha: 0, beta: QUARTER_TURN, gamma: 0 },
    'upright and turned left': { alpha: QUARTER_TURN, beta: QUARTER_TURN, gamma: 0 },
    'on its left edge': { alpha: QUARTER_TURN, beta: 0, gamma: -QUARTER_TURN },
    'on its right edge': { alpha: -QUARTER_TURN, beta: 0, gamma: QUARTER_TURN },
};
const getQuaternion = (poseName) => createAttitudeConverter()({ ...POSES[poseName], timestamp: 1 }, 0).quaternion;

test.each([
    ['flat on its back', [0, -1, 0], [0, 0, -1]],
    ['upright', [0, 0, -1], [0, 1, 0]],
    ['upright and turned left', [-1, 0, 0], [0, 1, 0]],
    ['on its left edge', [0, 0, -1], [-1, 0, 0]],
    ['on its right edge', [0, 0, -1], [1, 0, 0]],
])('a phone %s looks along %j with its top toward %j', (poseName, expectedForward, expectedTop) => {
    const quaternion = new Quaternion(...getQuaternion(poseName));
    expectVectorClose(new Vector3(0, 0, -1).applyQuaternion(quaternion).toArray(), expectedForward);
    expectVectorClose(new Vector3(0, 1, 0).applyQuaternion(quaternion).toArray(), expectedTop);
});

test('a late delivery keeps the time of its measurement', () => {
    const convertRotation = createAttitudeConverter();
    convertRotation({ ...POSES.upright, timestamp: 500 }, 1000);
    expect(convertRotation({ ...POSES.upright, timestamp: 500.02 }, 1300).timestampMs).toBeCloseTo(1020);
});

test('a repeated sample is dropped', () => {
    const convertRotation = createAttitudeConverter();
    convertRotation({ ...POSES.upright, timestamp: 500 }, 1000);
    expect(convertRotation({ ...POSES.upright, timestamp: 500 }, 1016)).toBeNull();
});

test.each([
    ['upright', 0],
    ['on its left edge', 270],
    ['on its right edge', 90],
])('the picture of a phone %s is upright after %i degrees', (poseName, expected) => {
    expect(getUprightRotation(getQuaternion(poseName), null)).toBe(expected);
});

test('a flat phone keeps its previous rotation', () => {
    expect(getUprightRotation(getQuaternion('flat on its back'), 90)).toBe(90);
});
