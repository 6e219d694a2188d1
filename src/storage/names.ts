export const MAXIMUM_NAME_LENGTH = 60;

export type NameError = 'empty' | 'too-long';

/** Trims a name or label, and replaces the line breaks and tabs of pasted text. */
export function normalizeName(input: string): string {
  return input.replace(/[\r\n\t]+/g, ' ').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function validateName(input: string): NameError | null {
  const length = countCodePoints(normalizeName(input));
  if (length === 0) return 'empty';
  return length > MAXIMUM_NAME_LENGTH ? 'too-long' : null;
}

/** Returns `prefix` and the number after the highest one in use, such as "Recording 3". */
export function createNumberedName(prefix: string, existingNames: readonly string[]): string {
  const highestNumber = existingNames
    .filter((name) => name.startsWith(prefix))
    .map((name) => Number(/^ (\d{1,6})(?!\d)/.exec(name.slice(prefix.length))?.[1] ?? 0))
    .reduce((highest, number) => Math.max(highest, number), 0);
  return `${prefix} ${highestNumber + 1}`;
}
