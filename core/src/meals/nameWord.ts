import type { Link } from './vocabulary/mealGrammar';
import { isRussianWord } from '../language/normalizeText';
import { hasRussianAdjectiveEnding } from '../language/stemWord';
import type { Token } from '../language/tokenize';

/** A word that may be part of a food's name, with what joins it to the word before. */
export interface NameWord {
  /** The word as it was typed. It is empty for a qualifier, which is all in `linkText`. */
  text: string;
  tokens: Token[];
  link: Link | null;
  linkText: string;
}

export function listTokens(words: readonly NameWord[]): Token[] {
  return words.flatMap((word) => word.tokens);
}

export function joinWords(words: readonly NameWord[]): string {
  return words
    .flatMap(({ text, linkText }, index) => (index === 0 && text !== '' ? [text] : [linkText, text]))
    .filter((text) => text !== '')
    .join(' ')
    .replaceAll(' ,', ',');
}

export function isRussian(words: readonly NameWord[]): boolean {
  return listTokens(words).some((token) => isRussianWord(token.text));
}

export function isRussianAdjective(word: NameWord | undefined): boolean {
  return hasRussianAdjectiveEnding(word?.tokens[0]?.text ?? '');
}
