import { minBy, takeWhile } from 'es-toolkit';

import { isHundredUnits, isRowKind } from './assignment';
import { getLineDistance, isOnSameLine } from './bounds';
import { getFollowingTokens } from './readingOrder';
import { isQuantity, type Quantity, type Segment, type Token } from './tokenizeBox';

const MAX_HEADING_DISTANCE_IN_LINES = 3;

function isAmount(token: Token): token is Quantity {
  return isQuantity(token) && token.value > 0 && (token.unit === 'g' || token.unit === 'ml');
}

/** Finds the weight in "Serving size 2/3 cup (55g)". */
function findStatedSize(segments: readonly Segment[]): Quantity | undefined {
  return segments
    .flatMap((segment) => segment.tokens)
    .filter((token) => token.kind === 'servingSize')
    .flatMap((term) => takeWhile(getFollowingTokens(term, segments), (token) => !isRowKind(token.kind)))
    .find(isAmount);
}

/** Tells whether `token` marks `amount` as a serving: a word near it, or the "100 g" of the next column. */
function isServingMarker(token: Token, amount: Quantity): boolean {
  if (amount.precedingTerm !== undefined && amount.precedingTerm !== token) return false;
  if (isQuantity(token)) return isHundredUnits(token) && isOnSameLine(token, amount);
  return (
    (token.kind === 'serving' || token.kind === 'per') &&
    getLineDistance(amount, token) < MAX_HEADING_DISTANCE_IN_LINES
  );
}

/** Finds the weight in a heading above `tableTop`, such as "per 30 g serving" or "Per 2 squares (40 g)". */
function findHeadingSize(tokens: readonly Token[], tableTop: number): Quantity | undefined {
  const amounts = tokens
    .filter(isAmount)
    .filter((amount) => amount.y < tableTop && !isHundredUnits(amount))
    .filter((amount) => tokens.some((token) => isServingMarker(token, amount)));
  return minBy(amounts, (amount) => tableTop - amount.y);
}

export function findServingSize(segments: readonly Segment[], tableTop: number): Quantity | undefined {
  return (
    findStatedSize(segments) ??
    findHeadingSize(
      segments.flatMap((segment) => segment.tokens),
      tableTop,
    )
  );
}
