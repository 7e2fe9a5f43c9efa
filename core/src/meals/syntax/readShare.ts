import { isClauseBoundary } from './findUneatenSpans';
import { readFunctionWord } from './mealElement';
import { createPhraseReader, createPhraseSkipper } from '../../language/phraseReader';
import type { Reader } from '../../language/reader';
import { readNumber, skipArticle } from '../../language/readNumber';
import type { Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

/** How much of the food that the message describes was eaten. */
export type Share =
  /** "Ate half", "на троих". */
  | { kind: 'ratio'; value: number }
  /** "Made 6, ate 2". It counts servings when the message has `servings`. */
  | { kind: 'count'; value: number }
  /** "Makes 4 servings". */
  | { kind: 'servings'; value: number };

const GRAMMARS = [ENGLISH_MEALS.shares, RUSSIAN_MEALS.shares];
/** "Ate 150" is a weight. */
const MAX_COUNT = 20;

const readEaterCount = createPhraseReader(GRAMMARS.map((grammar) => grammar.eaterCounts));
const skipVerb = createPhraseSkipper(...GRAMMARS.map((grammar) => grammar.verbs));
const skipWhole = createPhraseSkipper(...GRAMMARS.map((grammar) => grammar.wholes));
const skipYieldPrefix = createPhraseSkipper(...GRAMMARS.map((grammar) => grammar.yieldPrefixes));
const skipBareYieldPrefix = createPhraseSkipper(...GRAMMARS.map((grammar) => grammar.bareYieldPrefixes));
const skipServing = createPhraseSkipper(...GRAMMARS.map((grammar) => grammar.servings));

function skipEatingVerb(tokens: readonly Token[], start: number): number {
  const word = readFunctionWord(tokens, start);
  const end = Math.max(word?.value === 'eatingVerb' ? word.end : start, skipVerb(tokens, start));
  const filler = readFunctionWord(tokens, end);
  return end > start && filler?.value === 'filler' ? filler.end : end;
}

/** Reads an amount that names no food, with its verb on either side: "ate half of it", "две съела". */
const readEatenAmount: Reader<Share> = (tokens, start) => {
  const afterVerb = skipEatingVerb(tokens, start);
  if (afterVerb === start && !isClauseBoundary(tokens, start - 1)) return null;
  const amount = readNumber(tokens, afterVerb) ?? readNumber(tokens, skipArticle(tokens, afterVerb));
  if (amount === null || amount.value === 0 || amount.value > MAX_COUNT) return null;
  const afterAmount = skipWhole(tokens, skipServing(tokens, amount.end));
  const end = afterVerb > start ? afterAmount : skipEatingVerb(tokens, afterAmount);
  if ((afterVerb === start && end === afterAmount) || !isClauseBoundary(tokens, end)) return null;
  return { value: { kind: amount.value < 1 ? 'ratio' : 'count', value: amount.value }, start, end };
};

const readYield: Reader<Share> = (tokens, start) => {
  const afterPrefix = skipYieldPrefix(tokens, start);
  const count = afterPrefix > start ? readNumber(tokens, afterPrefix) : null;
  if (count === null || count.value < 1 || count.value > MAX_COUNT) return null;
  const end = skipServing(tokens, count.end);
  const isComplete = end > count.end || skipBareYieldPrefix(tokens, start) > start;
  return isComplete && isClauseBoundary(tokens, end)
    ? { value: { kind: 'servings', value: count.value }, start, end }
    : null;
};

export const readShare: Reader<Share> = (tokens, start) => {
  const eaterCount = readEaterCount(tokens, start);
  if (eaterCount !== null)
    return { ...eaterCount, value: { kind: 'ratio', value: 1 / Number(eaterCount.value) } };
  return readYield(tokens, start) ?? readEatenAmount(tokens, start);
};
