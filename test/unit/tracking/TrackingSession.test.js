import { TrackingSession } from '../../../src/tracking/TrackingSession.js';
import { createTexture } from '../../support/tracking/createTexture.js';
import { BLANK_LAYERS, CALIBRATION, createFrame } from '../../support/tracking/fixtures.js';

const FIRST_SURFACE = createFrame();
const OTHER_SURFACE = createFrame({}, { layers: [{ texture: createTexture('stone', 2) }] });
const BLANK_SURFACE = createFrame({}, { layers: BLANK_LAYERS });

/** Shows each [frame, durationMs] in turn at 5 frames per second. Returns the final status and map id. */
function runSession(...periods) {
    const session = new TrackingSession(CALIBRATION);
    const frames = periods.flatMap(([frame, durationMs]) => Array(durationMs / 200).fill(frame));
    frames.forEach((frame, index) => session.addFrame({ ...frame, timestampMs: 200 * index }));
    return [session.getStatus(), session.mapId];
}

test('a glimpse of a surface is not enough', () => {
    expect(runSession([FIRST_SURFACE, 400], [BLANK_SURFACE, 1000])).toEqual(['searching', 0]);
});

test('the first map has id 0, also after a failed candidate', () => {
    expect(runSession([OTHER_SURFACE, 200], [FIRST_SURFACE, 600])).toEqual(['tracking', 0]);
});

test('an unknown surface replaces the lost map after a few seconds', () => {
    expect(runSession([FIRST_SURFACE, 600], [OTHER_SURFACE, 4200])).toEqual(['tracking', 1]);
});

test('three seconds over an unknown surface do not cost the map', () => {
    expect(runSession([FIRST_SURFACE, 600], [OTHER_SURFACE, 3000], [FIRST_SURFACE, 2000])).toEqual(['tracking', 0]);
});

test('a blank surface never replaces the lost map', () => {
    expect(runSession([FIRST_SURFACE, 600], [BLANK_SURFACE, 8000])).toEqual(['limited', 0]);
});

test('tracking is limited without attitude', () => {
    const frame = { ...FIRST_SURFACE, hasAttitude: false, pyramid: null };
    expect(runSession([FIRST_SURFACE, 600], [frame, 200])).toEqual(['limited', 0]);
});
