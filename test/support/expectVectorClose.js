export function expectVectorClose(actual, expected, decimalCount = 4) {
    for (const [axis, value] of Object.entries(expected)) {
        expect(actual[axis]).toBeCloseTo(value, decimalCount);
    }
}
