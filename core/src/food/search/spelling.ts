import { distance } from 'fastest-levenshtein';

import { MATCH_STRENGTHS, type QueryMode } from './parseQuery';

/** A word of our own records or of USDA's generic foods has at least this frequency, and is never corrected. */
export const TRUSTED_WORD_FREQUENCY = 200;
/** A finished phrase comes from a sentence, where a short word such as "had" is seldom a misspelled "ham". */
export const MIN_CORRECTED_LENGTHS: Record<QueryMode, number> = { typing: 3, finished: 5 };
const MIN_LENGTH_FOR_SOUND_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Letters that people confuse when they spell by ear, each with the letter that stands for its group. */
const SOUND_ALIKES: Record<string, string> = {
  ph: 'f',
  c: 'k',
  q: 'k',
  z: 's',
  y: 'i',
  e: 'i',
  o: 'a',
  о: 'а',
  е: 'и',
  э: 'и',
  я: 'и',
  ы: 'и',
  й: 'и',
  щ: 'ш',
  з: 'с',
  ь: '',
  ъ: '',
};
const SOUND_ALIKE = new RegExp(Object.keys(SOUND_ALIKES).join('|'), 'g');

/** Returns a key that "молоко" shares with "малако", and "cappuccino" with "capucino". */
export function createPhoneticKey(word: string): string {
  return word.replace(SOUND_ALIKE, (letters) => SOUND_ALIKES[letters] ?? letters).replace(/(.)\1+/g, '$1');
}

/**
 * Returns the phonetic key of `word` and each text that is one deletion from it. Two words whose keys are
 * one edit apart share one of these, so an index finds corrections without a scan of the vocabulary.
 */
export function listSpellingKeys(word: string): string[] {
  const key = createPhoneticKey(word);
  const letters = [...key];
  const deletions = letters.map(
    (_, index) => letters.slice(0, index).join('') + letters.slice(index + 1).join(''),
  );
  return [key, ...deletions];
}

/** Returns the Levenshtein distance, except that a single swap of adjacent letters is one edit. */
function countEdits(typedWord: string, word: string): number {
  const editCount = distance(typedWord, word);
  if (editCount !== 2) return editCount;
  const index = typedWord.split('').findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  const swappedPair = typedWord.charAt(index + 1) + typedWord.charAt(index);
  return typedWord.slice(0, index) + swappedPair + typedWord.slice(index + 2) === word ? 1 : 2;
}

/** Returns the value of `MATCH_STRENGTHS` for `typedWord` as a misspelling of `word`, or 0 when it is none. */
export function getSpellingStrength(typedWord: string, word: string): number {
  const editCount = countEdits(typedWord, word);
  if (editCount <= 1) return MATCH_STRENGTHS.closeSpelling;
  if (typedWord.length < MIN_LENGTH_FOR_SOUND_EDIT) return 0;

  const soundEditCount = countEdits(createPhoneticKey(typedWord), createPhoneticKey(word));
  if (soundEditCount === 0) return MATCH_STRENGTHS.closeSpelling;
  if (typedWord[0] !== word[0]) return 0;
  const isDistantSpelling =
    typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS
      ? editCount === 2 || soundEditCount === 1
      : editCount === 2 && soundEditCount === 1;
  return isDistantSpelling ? MATCH_STRENGTHS.distantSpelling : 0;
}
