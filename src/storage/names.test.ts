import { createNumberedName, normalizeName, validateName } from './names';

describe('normalizeName', () => {
  it('trims, and replaces line breaks and tabs with a space', () => {
    expect(normalizeName('  Wall\r\nleft\tside \n')).toBe('Wall left side');
  });
});

describe('validateName', () => {
  it.each([
    ['one character', 'a', null],
    ['60 emoji', '🧲'.repeat(60), null],
    ['60 characters between spaces', ` ${'壁'.repeat(60)} `, null],
    ['61 characters', 'a'.repeat(61), 'too-long'],
    ['no characters', '', 'empty'],
    ['only white space', ' \n\u3000', 'empty'],
  ])('checks a name of %s', (_, name, expectedError) => {
    expect(validateName(name)).toBe(expectedError);
  });
});

describe('createNumberedName', () => {
  it('starts at 1', () => {
    expect(createNumberedName('Scan', [])).toBe('Scan 1');
  });

  it('follows the highest number in use', () => {
    expect(createNumberedName('Scan', ['Scan 2', 'Scan 10', 'Scan 9'])).toBe('Scan 11');
  });

  it('ignores the numbers of other names', () => {
    expect(createNumberedName('Scan', ['Scanner 5', 'Wall 7'])).toBe('Scan 1');
  });
});
