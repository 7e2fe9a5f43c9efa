import { readFunctionWord } from './mealElement';
import { ENGLISH_MEALS } from './vocabulary/english';
import type { UneatenMarker } from './vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Span } from '../language/reader';
import { readNumber } from '../language/readNumber';
import type { Token } from '../language/tokenize';

/** The stems of the food that a span takes back, as in "but I skipped the fries". It is empty for a mere plan. */
export type RetractedStems = string[];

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

function findEnd(tokens: readonly Token[], start: number, isSwap: boolean): number {
  let end = start;
  while (!isClauseBoundary(tokens, end) && !(isSwap && skipSwapLink(tokens, end) > end)) end++;
  return end;
}

/** Returns where the food of "пюре не ела" begins, whose marker is at `markerStart`. */
function findStart(tokens: readonly Token[], markerStart: number): number {
  let start = markerStart;
  while (!isClauseBoundary(tokens, start - 1) && readFunctionWord(tokens, start - 1)?.value !== 'and')
    start--;
  return start;
}

function listFoodStems(tokens: readonly Token[]): string[] {
  return tokens.filter((_, index) => readFunctionWord(tokens, index) === null).map((token) => token.stem);
}

/** Whether the clause that ends at `end` is set against the next: "не свинину, а курицу", "there was cake, but I only". */
function isContrasted(tokens: readonly Token[], end: number, marker: UneatenMarker): boolean {
  const nextIndex = tokens[end]?.text === ',' ? end + 1 : end;
  if (marker === 'negation') return skipOpposition(tokens, nextIndex) > nextIndex;
  const nextClause = tokens.slice(nextIndex, findEnd(tokens, nextIndex + 1, false) + 1);
  // "But only ate half" is about the same food.
  return nextClause.some((_, index) => {
    const restrictionEnd = skipRestriction(nextClause, index);
    return restrictionEnd > index && readNumber(tokens, nextIndex + restrictionEnd) === null;
  });
}

/** Finds the clauses about food that was not eaten: "might get sushi later", "swapped the fries for", "рис не стал". */
export function findUneatenSpans(tokens: readonly Token[]): Span<RetractedStems>[] {
  return findSpans(tokens, readMarker).flatMap(({ value: marker, start: markerStart, end: markerEnd }) => {
    const foodEnd = findEnd(tokens, markerEnd, marker === 'swap');
    if ((marker === 'offer' || marker === 'negation') && !isContrasted(tokens, foodEnd, marker)) return [];
    const start = foodEnd > markerEnd ? markerStart : findStart(tokens, markerStart);
    const foodTokens = [...tokens.slice(start, markerStart), ...tokens.slice(markerEnd, foodEnd)];
    const end = marker === 'swap' ? skipSwapLink(tokens, foodEnd) : foodEnd;
    return { value: marker === 'plan' || marker === 'offer' ? [] : listFoodStems(foodTokens), start, end };
  });
}
