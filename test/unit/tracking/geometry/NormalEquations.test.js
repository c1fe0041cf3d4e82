import { NormalEquations } from '../../../../src/tracking/geometry/NormalEquations.js';

test('fits a line through exact points', () => {
    const equations = new NormalEquations(2);
    [0, 1, 2].forEach((x) => equations.addEquation([0, 1], [x, 1], 3 * x - 2, 1));
    expect(equations.solveStep()).toEqual([expect.closeTo(3), expect.closeTo(-2)]);
});

test('weights priors by their inverse variance', () => {
    const equations = new NormalEquations(1);
    equations.addPrior(0, [0], 1);
    equations.addPrior(0, [10], 2);
    expect(equations.solveStep()).toEqual([expect.closeTo(2)]);
});

test('returns null when a parameter is undetermined', () => {
    const equations = new NormalEquations(2);
    equations.addPrior(0, [1], 1);
    expect(equations.solveStep()).toBeNull();
});
