import { groupBy, once, uniq } from 'es-toolkit';

import { ENGLISH_TOPICS } from './vocabulary/englishTopics';
import { listGrammarParts } from './vocabulary/grammars';
import { RUSSIAN_TOPICS } from './vocabulary/russianTopics';
import { MATCH_STRENGTHS } from '../food/search/parseQuery';
import { getSpellingStrength } from '../food/search/spelling';
import { foldCase } from '../language/normalizeText';
import { stemWord } from '../language/stemWord';
import type { Token } from '../language/tokenize';

/** One edit turns too many short words into others: "stock" into "stuck". */
const MIN_EDITED_WORD_LENGTH = 6;
const MIN_ABBREVIATED_WORD_LENGTH = 4;
const MIN_ABBREVIATED_PREFIX_LENGTH = 5;
const INNER_VOWEL = /(?<=.)[aeiouаеиоуыя](?=.)/g;
// A past participle is left alone, since it mostly describes a food: "cooked".
const VERB_ENDING = /ing$/;
const REPEATED_LETTER = /(.)\1+/g;

interface DictionaryWord {
  text: string;
  stem: string;
  /** Whether `text` is only the start of a word. */
  isPrefix: boolean;
  allowsEdit: boolean;
}

function listWords(phraseLists: readonly (string | undefined)[], minEditedLength: number): DictionaryWord[] {
  return uniq(foldCase(phraseLists.join(' ')).match(/\p{L}+\*?/gu) ?? []).map((word) => {
    const text = word.replace('*', '');
    return {
      text,
      stem: stemWord(text),
      isPrefix: text !== word,
      allowsEdit: text.length >= minEditedLength,
    };
  });
}

const getWordsByInitial = once(() => {
  const vocabularies = (['metrics', 'cues', 'markers'] as const).flatMap((part) => [
    ...listGrammarParts(part),
  ]);
  const topics = [ENGLISH_TOPICS, RUSSIAN_TOPICS].flatMap((language) => Object.values(language).flat(2));
  const words = [
    ...listWords(
      vocabularies.flatMap((vocabulary) => Object.values(vocabulary)),
      MIN_EDITED_WORD_LENGTH,
    ),
    ...listWords(topics, MIN_EDITED_WORD_LENGTH),
    ...listWords(
      (['fillers', 'neutralWords', 'padding', 'loggingVerbs'] as const).flatMap(listGrammarParts),
      Infinity,
    ),
    ...listWords(
      listGrammarParts('namedPeriods').flatMap((periods) => Object.values(periods)),
      Infinity,
    ),
  ];
  return groupBy(words, ({ text }) => text.charAt(0));
});

/** True for swapped neighbours and for a letter typed too often or too seldom, which rarely make another word. */
function isKeystrokeError(typedWord: string, word: string): boolean {
  const sortLetters = (text: string): string => [...text].sort().join('');
  return (
    typedWord.replace(REPEATED_LETTER, '$1') === word.replace(REPEATED_LETTER, '$1') ||
    (typedWord.length === word.length &&
      sortLetters(typedWord) === sortLetters(word) &&
      isOneEdit(typedWord, word))
  );
}

function isOneEdit(typedWord: string, word: string): boolean {
  return getSpellingStrength(typedWord, word) === MATCH_STRENGTHS.closeSpelling;
}

/** True for "stps" and "срднем". */
function lacksVowel({ text, stem }: Token, word: DictionaryWord): boolean {
  if (word.text.length < (word.isPrefix ? MIN_ABBREVIATED_PREFIX_LENGTH : MIN_ABBREVIATED_WORD_LENGTH))
    return false;
  return [...word.text.matchAll(INNER_VOWEL)].some(({ index }) => {
    const abbreviation = word.text.slice(0, index) + word.text.slice(index + 1);
    return word.isPrefix ? text.startsWith(abbreviation) : [text, stem].includes(abbreviation);
  });
}

function isMisspelling({ text, stem }: Token, word: DictionaryWord): boolean {
  if (!word.allowsEdit) return false;
  if (!word.isPrefix)
    return (
      isOneEdit(text, word.text) || (word.stem.length >= MIN_EDITED_WORD_LENGTH && isOneEdit(stem, word.stem))
    );
  // An edit in the last letter of a prefix more often makes another word.
  return [-1, 0, 1].some((extraLength) => {
    const start = text.slice(0, word.text.length + extraLength);
    return start.at(-1) === word.text.at(-1) && isOneEdit(start, word.text);
  });
}

function isVerbForm(typedWord: string, word: string): boolean {
  const root = typedWord.replace(VERB_ENDING, '');
  const roots = [word.replace(/e$/, ''), word + word.slice(-1)];
  return root !== typedWord && root.length > 2 && roots.includes(root);
}

/** Whether some phrase of the vocabulary has `token`. */
export function isVocabularyWord(token: Token): boolean {
  return (getWordsByInitial()[token.text.charAt(0)] ?? []).some(({ text, stem, isPrefix }) =>
    isPrefix ? token.text.startsWith(text) : token.stem === stem,
  );
}

/** Returns the word of the vocabulary that `token` stands for, or `token` when it is one already or resembles none. */
export function correctSpelling(token: Token): Token {
  if (isVocabularyWord(token)) return token;

  const words = getWordsByInitial()[token.text.charAt(0)] ?? [];
  const correction =
    words.find(({ text }) => isKeystrokeError(token.text, text) || isVerbForm(token.text, text)) ??
    words.find((word) => isMisspelling(token, word) || lacksVowel(token, word));
  return correction === undefined ? token : { ...token, text: correction.text, stem: correction.stem };
}
