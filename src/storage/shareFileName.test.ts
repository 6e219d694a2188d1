import { createShareFileName } from './shareFileName';

describe('createShareFileName', () => {
  it.each([
    ['Wall, pass 2', 'Wall, pass 2.csv'],
    ['a/b: "c"', 'a b c.csv'],
    ['..', 'Lodelight.csv'],
    ['../../index', 'index.csv'],
    ['.hidden', 'hidden.csv'],
    ['???', 'Lodelight.csv'],
    ['CON', 'CON_.csv'],
    ['Console', 'Console.csv'],
    ['Küche 壁', 'Küche 壁.csv'],
  ])('converts %s to %s', (name, expectedFileName) => {
    expect(createShareFileName(name, '.csv')).toBe(expectedFileName);
  });

  it('keeps 60 emoji, which fit in 255 bytes', () => {
    expect(createShareFileName('🧲'.repeat(60), '.csv')).toBe(`${'🧲'.repeat(60)}.csv`);
  });

  it('shortens by whole code points', () => {
    expect(createShareFileName('🧲'.repeat(70), '.csv')).toBe(`${'🧲'.repeat(62)}.csv`);
  });

  it('counts the 9 bytes of a decomposed Hangul syllable', () => {
    expect(createShareFileName('한'.repeat(60), '.csv')).toBe(`${'한'.repeat(27)}.csv`);
  });
});
