import { createExportFileName, isNameTooLong, normalizeName } from '../../../src/utilities/names.js';

const FAMILY_EMOJI = '👨‍👩‍👧';

test('a name is trimmed', () => {
    expect(normalizeName('  Rex \n', 'Doodle 1')).toBe('Rex');
});

test('a blank name reverts to the default', () => {
    expect(normalizeName('   ', 'Doodle 1')).toBe('Doodle 1');
});

test.each(['../../etc', '"Rex" \'the\' <b>', 'قطة صغيرة', FAMILY_EMOJI.repeat(40)])(
    'the name %s is kept as typed',
    (name) => {
        expect(normalizeName(name, 'Doodle 1')).toBe(name);
    },
);

test.each([
    ['a'.repeat(40), false],
    ['a'.repeat(41), true],
    [FAMILY_EMOJI.repeat(40), false],
    [` ${'a'.repeat(40)} `, false],
])('isNameTooLong(%s) is %s', (name, expected) => {
    expect(isNameTooLong(name)).toBe(expected);
});

test.each([
    ['../../secret', 'secret.png'],
    ['a/b\\c', 'a b c.png'],
    ['100% [cat]?', '100   cat.png'],
    ['...', 'Paperling.png'],
    ['猫 🐱', '猫 🐱.png'],
])('%s is exported as %s', (name, expected) => {
    expect(createExportFileName(name, 'png')).toBe(expected);
});

test('an exported file name fits in 255 bytes', () => {
    expect(Buffer.byteLength(createExportFileName(FAMILY_EMOJI.repeat(40), 'png'))).toBeLessThanOrEqual(255);
});
