import { once, uniq } from 'es-toolkit';

import type { Combinations } from './vocabulary/coachGrammar';
import { createPhraseReader, type Vocabulary } from '../language/phraseReader';
import { findSpans, type Span } from '../language/reader';
import { type Token, tokenizeText } from '../language/tokenize';

type SpanFinder<Value> = (tokens: readonly Token[]) => Span<Value>[];

/** Returns a function that finds any of `phrases`. They are compiled at its first call. */
export function createPhraseFinder(...phrases: string[]): SpanFinder<string> {
  const getReader = once(() => createPhraseReader([{ phrase: phrases.join(',') }]));
  return (tokens) => findSpans(tokens, getReader());
}

export function createPhraseTest(...phrases: string[]): (tokens: readonly Token[]) => boolean {
  const findPhrases = createPhraseFinder(...phrases);
  return (tokens) => findPhrases(tokens).length > 0;
}

/** Returns a function that finds each key of `vocabularies` by itself, so the spans of two keys may overlap. */
export function createOverlappingFinder<Key extends string>(
  vocabularies: readonly Record<Key, string>[],
): SpanFinder<Key> {
  const finders = uniq(vocabularies.flatMap((vocabulary) => Object.keys(vocabulary) as Key[])).map((key) => ({
    key,
    findPhrases: createPhraseFinder(...vocabularies.map((vocabulary) => vocabulary[key])),
  }));
  return (tokens) =>
    finders.flatMap(({ key, findPhrases }) => findPhrases(tokens).map((span) => ({ ...span, value: key })));
}

/** Returns a function that gives the first key of `languages` that the tokens express. */
export function createCombinationFinder<Key extends string>(
  languages: readonly Combinations<Key>[],
): (tokens: readonly Token[]) => Key | null {
  const combinations = uniq(languages.flatMap((language) => Object.keys(language) as Key[])).flatMap((key) =>
    languages
      .flatMap((language) => language[key])
      .map((phraseLists) => ({ key, tests: phraseLists.map((phrases) => createPhraseTest(phrases)) })),
  );
  return (tokens) => combinations.find(({ tests }) => tests.every((test) => test(tokens)))?.key ?? null;
}

/** Returns a function that replaces each phrase of `vocabularies` with the words of its key. */
export function createSynonymReplacer(
  vocabularies: readonly Vocabulary<string>[],
): (tokens: readonly Token[]) => Token[] {
  const readSynonym = createPhraseReader(vocabularies);
  return (tokens) => {
    const replacedTokens = [...tokens];
    for (const { value, start, end } of findSpans(tokens, readSynonym).reverse()) {
      const words = tokenizeText(value, 'en').map((token) => ({ ...token, gap: ' ' }));
      replacedTokens.splice(start, end - start, ...words);
    }
    return replacedTokens;
  };
}

export function listSpanTokens(tokens: readonly Token[], spans: readonly Span<unknown>[]): Token[] {
  return spans.flatMap(({ start, end }) => tokens.slice(start, end));
}
