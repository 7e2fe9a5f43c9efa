import { groupBy, maxBy, uniq } from 'es-toolkit';

import { foldCase } from './normalizeText';
import type { Reader } from './reader';
import { stemWord } from './stemWord';
import type { Token } from './tokenize';

/**
 * The phrases that express each key, separated by commas. Words match in any inflection that `stemWord` joins.
 *
 * | Syntax      | Matches                                   |
 * | ----------- | ----------------------------------------- |
 * | `at|for`    | either word                               |
 * | `my?`       | the word or nothing                       |
 * | `позавтрак*`| any word with this prefix                 |
 * | `=пол`      | this form only                            |
 */
export type Vocabulary<Key extends string> = Partial<Record<Key, string>>;

export interface PhraseReaderOptions {
  /** Accepts one wrong, missing, extra or swapped letter in a word of `MIN_TYPO_WORD_LENGTH` or more. */
  allowsTypos?: boolean;
}

interface PatternWord {
  alternatives: { text: string; stem: string; comparison: 'stem' | 'prefix' | 'exact' }[];
  isOptional: boolean;
}

const MIN_TYPO_WORD_LENGTH = 6;

function parsePatternWord(pattern: string): PatternWord {
  const alternatives = pattern.replace('?', '').split('|');
  return {
    isOptional: pattern.endsWith('?'),
    alternatives: alternatives.map((alternative) => {
      const text = foldCase(alternative).replace(/^=|(?<=.)\*$|'/g, '');
      if (alternative.startsWith('=')) return { text, stem: text, comparison: 'exact' };
      return { text, stem: stemWord(text), comparison: /.\*$/.test(alternative) ? 'prefix' : 'stem' };
    }),
  };
}

/** Returns the characters that a match of `words` can begin with. */
function listInitials(words: readonly PatternWord[]): string[] {
  const requiredIndex = words.findIndex((word) => !word.isOptional);
  const leadingWords = requiredIndex < 0 ? words : words.slice(0, requiredIndex + 1);
  return uniq(leadingWords.flatMap((word) => word.alternatives.map(({ text }) => text.charAt(0))));
}

/** The first letter is rarely mistyped, and requiring it keeps "winner" apart from "dinner". */
function isTypo(typedWord: string, word: string): boolean {
  if (word.length < MIN_TYPO_WORD_LENGTH || typedWord[0] !== word[0]) return false;
  const index = [...`${word} `].findIndex((letter, letterIndex) => letter !== typedWord[letterIndex]);
  const typedRest = typedWord.slice(index);
  const rest = word.slice(index);
  const swappedRest = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
  return (
    [rest.slice(1), swappedRest].includes(typedRest) || [rest, rest.slice(1)].includes(typedRest.slice(1))
  );
}

function matchesWord(token: Token, { alternatives }: PatternWord, allowsTypos: boolean): boolean {
  return alternatives.some(({ text, stem, comparison }) => {
    if (comparison === 'exact') return token.text === text;
    if (comparison === 'prefix') return token.text.startsWith(text);
    return token.stem === stem || (allowsTypos && (isTypo(token.text, text) || isTypo(token.stem, stem)));
  });
}

/** Returns the index after the tokens that match `words`, or `start` when they do not match. */
function matchPattern(
  tokens: readonly Token[],
  start: number,
  words: readonly PatternWord[],
  allowsTypos: boolean,
): number {
  let index = start;
  for (const word of words) {
    const token = tokens[index];
    if (token !== undefined && matchesWord(token, word, allowsTypos)) index++;
    else if (!word.isOptional) return start;
  }
  return index;
}

/**
 * Returns a reader of the longest phrase in `vocabularies`, which are usually one for each language.
 * Among phrases of equal length, one without a typo wins, and then the one that is listed first.
 */
export function createPhraseReader<Key extends string>(
  vocabularies: readonly Vocabulary<Key>[],
  { allowsTypos = false }: PhraseReaderOptions = {},
): Reader<Key> {
  const patterns = vocabularies
    .flatMap((vocabulary) => Object.entries(vocabulary) as [Key, string][])
    .flatMap(([key, phrases]) =>
      phrases.split(',').map((phrase) => ({ key, words: phrase.trim().split(/\s+/).map(parsePatternWord) })),
    );
  const patternsByInitial = groupBy(
    patterns.flatMap((pattern) => listInitials(pattern.words).map((initial) => ({ ...pattern, initial }))),
    ({ initial }) => initial,
  );
  const typoModes = allowsTypos ? [false, true] : [false];

  return (tokens, start) => {
    const candidates = patternsByInitial[tokens[start]?.text.charAt(0) ?? ''] ?? [];
    const spans = [];
    for (const typoMode of typoModes) {
      for (const { key, words } of candidates) {
        const end = matchPattern(tokens, start, words, typoMode);
        if (end > start) spans.push({ value: key, start, end });
      }
    }
    return maxBy(spans, (span) => span.end) ?? null;
  };
}

/** Returns a function that gives the index after one of `phrases` at `start`, or `start` when none is there. */
export function createPhraseSkipper(
  ...phrases: string[]
): (tokens: readonly Token[], start: number) => number {
  const readPhrase = createPhraseReader([{ phrase: phrases.join(',') }]);
  return (tokens, start) => readPhrase(tokens, start)?.end ?? start;
}
