import { addYaw } from '../../../../src/tracking/geometry/rotations.js';
import { MotionModel } from '../../../../src/tracking/pose/MotionModel.js';
import { createCamera, measurePixelError } from '../../../support/tracking/fixtures.js';

const createReading = (timestampMs, view) => ({ timestampMs, attitude: addYaw(createCamera(view).quaternion, 2) });

/** Returns a model that has seen 330 ms of motion along x at 0.3 m/s. */
function createMovingModel() {
    const model = new MotionModel(createCamera(), createReading(0));
    for (let index = 1; index <= 10; index++) {
        model.updateCamera(createCamera({ x: 0.01 * index }), createReading(33 * index));
    }
    return model;
}

test("turns with the attitude, whatever the sensor's yaw origin", () => {
    const view = { pan: 20, tilt: -10 };
    const predicted = new MotionModel(createCamera(), createReading(0)).predictCamera(createReading(33, view));
    expect(measurePixelError(predicted, view)).toBeCloseTo(0);
});

test('continues a steady motion across a longer frame interval', () => {
    expect(createMovingModel().predictCamera(createReading(429)).position.x).toBeCloseTo(0.13);
});

test('holds the position once stopped', () => {
    const model = createMovingModel();
    model.stopMotion();
    expect(model.predictCamera(createReading(5000)).position.x).toBeCloseTo(0.1);
});

test('is steady only while its predictions hold', () => {
    const model = createMovingModel();
    expect(model.isSteady).toBe(true);
    model.updateCamera(createCamera({ x: 0.08 }), createReading(363));
    expect(model.isSteady).toBe(false);
});

test('never predicts a position below the plane', () => {
    const model = new MotionModel(createCamera(), createReading(0));
    model.updateCamera(createCamera({ distance: 0.2 }), createReading(33));
    expect(model.predictCamera(createReading(400)).position.y).toBeGreaterThan(0);
});
