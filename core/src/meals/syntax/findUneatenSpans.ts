import { readFunctionWord } from './mealElement';
import { createPhraseReader, createPhraseSkipper } from '../../language/phraseReader';
import { findSpans, type Span } from '../../language/reader';
import { readNumber } from '../../language/readNumber';
import { hasRussianAdjectiveEnding } from '../../language/stemWord';
import type { Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import type { UneatenMarker } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

/** The stems of the food that a span takes back, as in "but I skipped the fries". It is empty for a mere plan. */
export type RetractedStems = string[];

/** The length of "but I really only ate". */
const MAX_RESTRICTION_TOKEN_COUNT = 5;

const skipReportVerb = createPhraseSkipper(ENGLISH_MEALS.reportVerbs, RUSSIAN_MEALS.reportVerbs);
const readMarker = createPhraseReader([ENGLISH_MEALS.uneaten, RUSSIAN_MEALS.uneaten]);
const skipContrast = createPhraseSkipper(ENGLISH_MEALS.contrasts, RUSSIAN_MEALS.contrasts);
const skipOpposition = createPhraseSkipper(ENGLISH_MEALS.oppositions, RUSSIAN_MEALS.oppositions);
const skipRestriction = createPhraseSkipper(ENGLISH_MEALS.restrictions, RUSSIAN_MEALS.restrictions);
const skipSwapLink = createPhraseSkipper(
  ENGLISH_MEALS.corrections.replacement ?? '',
  RUSSIAN_MEALS.corrections.replacement ?? '',
);

export function isClauseBoundary(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return (
    token === undefined ||
    (token.kind === 'symbol' && token.text !== '%') ||
    skipContrast(tokens, index) > index
  );
}

/** Returns where the clause from `start` ends. A report of eating ends it too: "wanted cake and ate an apple". */
export function findClauseEnd(tokens: readonly Token[], start: number): number {
  let end = start;
  while (!isClauseBoundary(tokens, end) && skipReportVerb(tokens, end) === end) end++;
  return end;
}

function findFoodEnd(tokens: readonly Token[], start: number, marker: UneatenMarker): number {
  const end = findClauseEnd(tokens, start);
  const linkOffset = tokens
    .slice(start, end)
    .findIndex((_, offset, words) => skipSwapLink(words, offset) > offset);
  return marker === 'swap' && linkOffset >= 0 ? start + linkOffset : end;
}

/** Returns where the one food before the marker of "картофельное пюре не ела" begins. */
function findFoodStart(tokens: readonly Token[], markerStart: number): number {
  let start = markerStart;
  while (readFunctionWord(tokens, start - 1)?.value === 'filler') start--;
  if (isClauseBoundary(tokens, start - 1)) return markerStart;
  start--;
  while (hasRussianAdjectiveEnding(tokens[start - 1]?.text ?? '')) start--;
  return start;
}

function listFoodStems(tokens: readonly Token[]): string[] {
  return tokens.filter((_, index) => readFunctionWord(tokens, index) === null).map((token) => token.stem);
}

/** Whether the clause that ends at `end` is set against the next: "не свинину, а курицу", "there was cake, but I only". */
function isContrasted(tokens: readonly Token[], end: number, marker: UneatenMarker): boolean {
  const nextIndex = tokens[end]?.text === ',' ? end + 1 : end;
  if (marker === 'negation') return skipOpposition(tokens, nextIndex) > nextIndex;
  const nextClause = tokens.slice(nextIndex, nextIndex + MAX_RESTRICTION_TOKEN_COUNT);
  // "But only ate half" is about the same food.
  return nextClause.some((_, index) => {
    const restrictionEnd = skipRestriction(nextClause, index);
    return restrictionEnd > index && readNumber(tokens, nextIndex + restrictionEnd) === null;
  });
}

/** Finds the clauses about food that was not eaten: "might get sushi later", "swapped the fries for", "рис не стал". */
export function findUneatenSpans(tokens: readonly Token[]): Span<RetractedStems>[] {
  return findSpans(tokens, readMarker).flatMap(({ value: marker, start: markerStart, end: markerEnd }) => {
    const foodEnd = findFoodEnd(tokens, markerEnd, marker);
    if ((marker === 'offer' || marker === 'negation') && !isContrasted(tokens, foodEnd, marker)) return [];
    const followsFood = foodEnd === markerEnd && (marker === 'swap' || isClauseBoundary(tokens, foodEnd));
    const start = followsFood ? findFoodStart(tokens, markerStart) : markerStart;
    const foodTokens = [...tokens.slice(start, markerStart), ...tokens.slice(markerEnd, foodEnd)];
    const end = marker === 'swap' ? skipSwapLink(tokens, foodEnd) : foodEnd;
    return { value: marker === 'plan' || marker === 'offer' ? [] : listFoodStems(foodTokens), start, end };
  });
}
