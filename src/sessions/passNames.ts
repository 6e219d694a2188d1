import { DEFAULT_NAMES } from '@/constants/defaultNames';
import { createNumberedName, MAXIMUM_NAME_LENGTH } from '@/storage/names';

const PASS_SUFFIX = /,? pass \d+$/i;
/** Leaves room for the suffix with a three-digit number. */
const MAXIMUM_STEM_LENGTH = MAXIMUM_NAME_LENGTH - `${DEFAULT_NAMES.passSuffix} 999`.length;

/** Returns the part of a name that all passes of one measurement share. */
export function getPassStem(name: string): string {
  return Array.from(name.replace(PASS_SUFFIX, '')).slice(0, MAXIMUM_STEM_LENGTH).join('').trim();
}

/** Returns "Wall, pass 2" for "Wall", or the number after the highest pass that exists. */
export function createNextPassName(name: string, existingNames: readonly string[]): string {
  const prefix = getPassStem(name) + DEFAULT_NAMES.passSuffix;
  const ownNumber = / pass (\d+)$/i.exec(name)?.[1] ?? 1;
  return createNumberedName(prefix, [`${prefix} ${ownNumber}`, ...existingNames]);
}
