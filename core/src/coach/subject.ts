import { ENGLISH_COACH } from './vocabulary/english';
import { RUSSIAN_COACH } from './vocabulary/russian';
import type { Locale } from '../language/locale';
import { createPhraseSkipper } from '../language/phraseReader';
import { joinTokens, type Token, tokenize } from '../language/tokenize';

function createWordTest(...phrases: string[]): (token: Token) => boolean {
  const skipWord = createPhraseSkipper(...phrases);
  return (token) => skipWord([token], 0) > 0;
}

const isFiller = createWordTest(ENGLISH_COACH.fillers, RUSSIAN_COACH.fillers);
const isConjunction = createWordTest(ENGLISH_COACH.conjunctions, RUSSIAN_COACH.conjunctions);
export const isAlternativeWord = createWordTest(ENGLISH_COACH.alternatives, RUSSIAN_COACH.alternatives);

export function isContentToken(token: Token): boolean {
  return token.kind === 'symbol' ? token.text === '%' : !isFiller(token);
}

/** Cuts fillers and punctuation from both ends only, so that "mac and cheese" stays whole. */
export function trimFillers(tokens: readonly Token[]): Token[] {
  const start = tokens.findIndex(isContentToken);
  return start < 0 ? [] : tokens.slice(start, tokens.findLastIndex(isContentToken) + 1);
}

/** Splits "fish, eggs or milk" into its three parts. */
export function splitSubject(subject: string, locale: Locale): string[] {
  const parts: Token[][] = [[]];
  for (const token of tokenize(subject, locale)) {
    if (token.text === ',' || isConjunction(token) || isAlternativeWord(token)) parts.push([]);
    else parts.at(-1)?.push(token);
  }
  return parts.map((part) => joinTokens(trimFillers(part))).filter((part) => part !== '');
}
