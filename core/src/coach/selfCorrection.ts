import { createPhraseFinder } from './phraseMatching';
import { listGrammarParts } from './vocabulary/grammars';
import { createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Reader, removeSpans, type Span } from '../language/reader';
import type { Token } from '../language/tokenize';

/** A corrected number is seldom further than this factor from the slip. */
const MAX_SLIP_RATIO = 2;

const findRejections = createPhraseFinder(...listGrammarParts('rejections'));
const skipLeadIn = createPhraseSkipper(...listGrammarParts('correctionLeadIns'));

/** Returns which of `spans` the user replaced with `replacement`, or undefined when that is unclear. */
function findSlip(spans: readonly Span<unknown>[], { value }: Span<unknown>): Span<unknown> | undefined {
  if (spans.length === 1 || typeof value !== 'number') return spans.at(-1);
  const closeSpans = spans.filter((span) => {
    const ratio = Number(span.value) / value;
    return Math.max(ratio, 1 / ratio) <= MAX_SLIP_RATIO;
  });
  return closeSpans.length === 1 ? closeSpans[0] : undefined;
}

/** Returns `head` and `tail` as one text, or null when `tail` does not begin with something that `read` finds in `head`. */
function replaceSlip(head: readonly Token[], tail: readonly Token[], read: Reader<unknown>): Token[] | null {
  const replacement = read(tail, 0) ?? read(tail, skipLeadIn(tail, 0));
  const spans = findSpans(head, read);
  if (replacement === null) return null;

  // "60 for 8, no, 65 for 8" says everything again.
  const isRestated = spans.length > 1 && spans.length === findSpans(tail, read).length;
  if (isRestated) return [...head.slice(0, spans[0]?.start), ...tail.slice(replacement.start)];

  const slip = findSlip(spans, replacement);
  if (slip === undefined) return null;
  return [
    ...head.slice(0, slip.start),
    ...tail.slice(replacement.start, replacement.end),
    ...head.slice(slip.end),
    ...tail.slice(replacement.end),
  ];
}

/**
 * Turns "add 300, I mean 500 ml" into "add 500 ml". `markers` are the correcting phrases of `tokens`, and each of
 * `readers` finds one type of thing that can be corrected. Only the last correction is applied.
 */
export function applyCorrection(
  tokens: readonly Token[],
  markers: readonly Span<unknown>[],
  readers: readonly Reader<unknown>[],
): Token[] {
  const lastMarker = markers.at(-1);
  if (lastMarker === undefined) return [...tokens];

  const isMarkup = (token: Token, index: number): boolean =>
    token.kind === 'symbol' || markers.some(({ start, end }) => start <= index && index < end);
  const headEnd =
    tokens.findLastIndex((token, index) => index < lastMarker.start && !isMarkup(token, index)) + 1;
  const tailStart = tokens.findIndex((token, index) => index >= lastMarker.end && !isMarkup(token, index));
  if (tailStart < 0) return [...tokens];

  const [head, tail] = [tokens.slice(0, headEnd), tokens.slice(tailStart)];
  return (
    readers.map((read) => replaceSlip(head, tail, read)).find((result) => result !== null) ?? [...tokens]
  );
}

/** Turns "yesterday, not today" into "yesterday,". A rejected thing stays when nothing of its type takes its place. */
export function removeRejected(tokens: readonly Token[], readers: readonly Reader<unknown>[]): Token[] {
  const rejections = findRejections(tokens);
  if (rejections.length === 0) return [...tokens];

  const rejectedSpans = readers.flatMap((read) => {
    const spans = findSpans(tokens, read);
    const rejected = rejections.flatMap(({ start, end }) =>
      spans.filter((span) => span.start === end).map((span) => ({ ...span, start })),
    );
    return rejected.length < spans.length ? rejected : [];
  });
  return removeSpans(tokens, rejectedSpans);
}
