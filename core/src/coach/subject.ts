import { dropRightWhile, dropWhile } from 'es-toolkit';

import { createPhraseTest } from './phraseMatching';
import { listGrammarParts } from './vocabulary/grammars';
import type { Locale } from '../language/locale';
import { joinTokens, type Token, tokenizeText } from '../language/tokenize';

const hasAlternativeWord = createPhraseTest(...listGrammarParts('alternatives'));
const hasConjunction = createPhraseTest(...listGrammarParts('conjunctions'));
const hasComparisonPreposition = createPhraseTest(...listGrammarParts('comparisonPrepositions'));
const hasNameConnector = createPhraseTest(...listGrammarParts('nameConnectors'));

export function isAlternativeWord(token: Token): boolean {
  return hasAlternativeWord([token]);
}

function isListSeparator(token: Token): boolean {
  return token.text === ',' || hasConjunction([token]) || isAlternativeWord(token);
}

/** Whether `token` can join the words of a subject: "of" and "and" in "a cup of mac and cheese". */
export function isConnector(token: Token): boolean {
  return isListSeparator(token) || hasNameConnector([token]);
}

export function trimConnectors(tokens: readonly Token[]): Token[] {
  return dropRightWhile(dropWhile(tokens, isConnector), isConnector);
}

/** Returns the runs of consecutive tokens that pass `isIncluded`. */
export function listRuns(tokens: readonly Token[], isIncluded: (token: Token) => boolean): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isIncluded(token)) runs.at(-1)?.push(token);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Splits "rice or pasta" and "rice with pasta" into the foods to compare. */
export function splitComparedFoods(subject: string, locale: Locale): string[] {
  const names = splitSubject(subject, locale);
  const parts = listRuns(tokenizeText(subject, locale), (token) => !hasComparisonPreposition([token]));
  return names.length > 1 ? names : parts.map(joinTokens);
}

/** Splits "fish, eggs or milk" into its three parts. */
export function splitSubject(subject: string, locale: Locale): string[] {
  return listRuns(tokenizeText(subject, locale), (token) => !isListSeparator(token))
    .map((part) => joinTokens(trimConnectors(part)))
    .filter((part) => part !== '');
}
