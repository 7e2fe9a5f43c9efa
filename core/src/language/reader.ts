import type { Token } from './tokenize';

/** What the tokens from index `start` up to, and not including, index `end` mean. */
export interface Span<Value> {
  value: Value;
  start: number;
  end: number;
}

/** Reads what begins at `tokens[start]`, or returns null. */
export type Reader<Value> = (tokens: readonly Token[], start: number) => Span<Value> | null;

/** Returns the spans that `read` finds from left to right. They do not overlap. */
export function findSpans<Value>(tokens: readonly Token[], read: Reader<Value>): Span<Value>[] {
  const spans: Span<Value>[] = [];
  let index = 0;
  while (index < tokens.length) {
    const span = read(tokens, index);
    if (span !== null) spans.push(span);
    index = span?.end ?? index + 1;
  }
  return spans;
}

export function removeSpans(tokens: readonly Token[], spans: readonly Span<unknown>[]): Token[] {
  const remainingTokens: (Token | null)[] = [...tokens];
  for (const { start, end } of spans) remainingTokens.fill(null, start, end);
  return remainingTokens.filter((token) => token !== null);
}

export function excludeOverlaps<Value>(
  spans: Span<Value>[],
  others: readonly Span<unknown>[],
): Span<Value>[] {
  return spans.filter((span) => !others.some((other) => other.start < span.end && span.start < other.end));
}
