import { validateName } from '@/storage/names';

import { createNextPassName, getPassStem } from './passNames';

describe('createNextPassName', () => {
  it.each([
    ['Wall', [], 'Wall, pass 2'],
    ['Wall, pass 2', [], 'Wall, pass 3'],
    ['Wall Pass 4', [], 'Wall, pass 5'],
    ['Wall', ['Wall, pass 2', 'Wall, pass 7'], 'Wall, pass 8'],
    ['Wall', ['Door, pass 5'], 'Wall, pass 2'],
    ['Compass 3', [], 'Compass 3, pass 2'],
  ])('follows %s, given %j, with %s', (name, existingNames, expectedName) => {
    expect(createNextPassName(name, existingNames)).toBe(expectedName);
  });

  it('shortens the longest name to a valid one', () => {
    expect(validateName(createNextPassName('🧲'.repeat(60), []))).toBeNull();
  });
});

describe('getPassStem', () => {
  it('is the same for a long name and its shortened next pass', () => {
    const name = 'a'.repeat(60);
    expect(getPassStem(createNextPassName(name, []))).toBe(getPassStem(name));
  });
});
