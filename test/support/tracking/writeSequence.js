// Writes the frames of the wandering path to standard output, serialized by node:v8. The argument is a JSON object
// with `patternName` and options of simulateSequence. The benchmark calls it, since rendering needs the JIT.
import { serialize } from 'node:v8';
import { getWanderingPose } from './cameraPaths.js';
import { createTexture } from './createTexture.js';
import { simulateSequence } from './simulateSequence.js';

const { patternName, ...options } = JSON.parse(process.argv[2]);
const layers = [{ texture: createTexture(patternName) }];
process.stdout.write(
    serialize([...simulateSequence({ getPose: getWanderingPose, getLayers: () => layers, ...options })]),
);
