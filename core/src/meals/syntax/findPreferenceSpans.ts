import { findClauseEnd } from './findUneatenSpans';
import { readFunctionWord } from './mealElement';
import { createPhraseSkipper } from '../../language/phraseReader';
import { findSpans, type Reader, type Span } from '../../language/reader';
import type { Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

const SENTENCE_ENDS = ['.', '!', '\n'];

const skipNonMealWord = createPhraseSkipper(ENGLISH_MEALS.nonMealWords, RUSSIAN_MEALS.nonMealWords);

const readPreference: Reader<null> = (tokens, start) => {
  const end = skipNonMealWord(tokens, start);
  // "Хочу" is a wish, and the longer "хочу добавить" is not.
  const isPreference = end > (readFunctionWord(tokens, start)?.end ?? start);
  return isPreference ? { value: null, start, end: findClauseEnd(tokens, end) } : null;
};

/** Finds the clauses that are a wish, a preference or a question: "I love pizza", "аллергия на орехи". */
export function findPreferenceSpans(tokens: readonly Token[]): Span<null>[] {
  return findSpans(tokens, readPreference);
}

export function isInSameSentence(
  tokens: readonly Token[],
  first: Span<unknown>,
  second: Span<unknown>,
): boolean {
  const tokensBetween = tokens.slice(
    Math.min(first.start, second.start),
    Math.max(first.start, second.start),
  );
  return !tokensBetween.some(({ text }) => SENTENCE_ENDS.includes(text));
}
