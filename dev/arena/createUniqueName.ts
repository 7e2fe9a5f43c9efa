import { sampleSize } from 'es-toolkit';

/** Without vowels and digits, the suffix cannot make a name invalid. */
const SUFFIX_LETTERS = [...'BCDFGHJKLMNPQRSTVWXZ'];
const SUFFIX_LENGTH = 5;

/** Tests share the emulators, so each needs nicknames and clan names of its own. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${sampleSize(SUFFIX_LETTERS, SUFFIX_LENGTH).join('')}`;
}
