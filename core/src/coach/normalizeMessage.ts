import { createPhraseFinder, createSynonymReplacer } from './phraseMatching';
import { listGrammarParts } from './vocabulary/grammars';
import { removeSpans } from '../language/reader';
import type { Token } from '../language/tokenize';

const findPadding = createPhraseFinder(...listGrammarParts('padding'));

/** Turns "whats" into "what is", and "скока" into "сколько". */
export const replaceSynonyms = createSynonymReplacer(listGrammarParts('synonyms'));

/** Turns "что бы мне такого съесть" into "что съесть", so that a phrase need not list what can interrupt it. */
export function removePadding(tokens: readonly Token[]): Token[] {
  return removeSpans(tokens, findPadding(tokens));
}

/** Lets a phrase match across a comma, which people leave out or add at will. */
export function removeCommas(tokens: readonly Token[]): Token[] {
  return tokens.filter(({ text }) => text !== ',');
}
