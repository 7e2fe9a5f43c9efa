import { minBy } from 'es-toolkit';

import { getHorizontalGap, isOnSameLine } from './bounds';
import type { Segment, Token } from './tokenizeBox';

const MAX_WORD_GAP_IN_LINES = 1.5;
const MAX_LINE_SPACING_IN_LINES = 2.2;
const LOOKAHEAD_SEGMENT_COUNT = 4;

function isAdjacent(first: Segment, second: Segment): boolean {
  return (
    isOnSameLine(first, second) && getHorizontalGap(first, second) < MAX_WORD_GAP_IN_LINES * first.height
  );
}

function findLineStart(segment: Segment, segments: readonly Segment[]): Segment {
  const previous = segments.find((other) => other.left < segment.left && isAdjacent(segment, other));
  return previous === undefined ? segment : findLineStart(previous, segments);
}

/** Returns the next words or value on the same line, or else the start of the line below. */
function findNextSegment(segment: Segment, segments: readonly Segment[]): Segment | undefined {
  const rightSegments = segments.filter(
    (other) =>
      other.left > segment.right - segment.height &&
      other.left > segment.left &&
      isOnSameLine(segment, other),
  );
  const right = minBy(rightSegments, (other) => other.left + Math.abs(other.y - segment.y));
  if (right !== undefined && (isAdjacent(segment, right) || right.tokens[0]?.kind === 'quantity'))
    return right;

  const line = { ...segment, left: findLineStart(segment, segments).left };
  const lowerSegments = segments.filter(
    (other) =>
      other.y > line.y &&
      other.y < line.y + MAX_LINE_SPACING_IN_LINES * line.height &&
      !isOnSameLine(line, other) &&
      getHorizontalGap(line, other) < 0,
  );
  const below = minBy(lowerSegments, (other) => other.y);
  return below && findLineStart(below, segments);
}

/** Returns the tokens that a reader meets after `token`, within a few text boxes. */
export function getFollowingTokens(token: Token, segments: readonly Segment[]): Token[] {
  const tokens: Token[] = [];
  let segment = segments.find((candidate) => candidate.tokens.includes(token));
  for (let count = 0; segment !== undefined && count <= LOOKAHEAD_SEGMENT_COUNT; count++) {
    tokens.push(...segment.tokens);
    segment = findNextSegment(segment, segments);
  }
  return tokens.slice(tokens.indexOf(token) + 1);
}
