import { type Exclusion, readExclusion } from './readExclusion';
import { isRussianWord } from '../../language/normalizeText';
import { createPhraseReader, createPhraseSkipper } from '../../language/phraseReader';
import { findSpans } from '../../language/reader';
import { hasRussianAdjectiveEnding } from '../../language/stemWord';
import { type Token, tokenizeText } from '../../language/tokenize';
import { ENGLISH_FLAVOR_SUFFIXES, ENGLISH_MEALS, ENGLISH_VAGUE_HEADS } from '../vocabulary/english';
import type { FoodState, Link } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS, RUSSIAN_VAGUE_HEADS } from '../vocabulary/russian';

/** A word that may be part of a food's name, with what joins it to the word before. */
export interface NameWord {
  /** The word as it was typed. It is empty for a qualifier, which is all in `linkText`. */
  text: string;
  tokens: Token[];
  link: Link | null;
  linkText: string;
}

/** "Linseed" and "манная" do not match. */
const PARTICIPLE = /^.{2,}([^e]ed|less|[ае]нн(ый|ая|ое|ые))$/;

const readState = createPhraseReader([ENGLISH_MEALS.states, RUSSIAN_MEALS.states]);
const skipVagueHead = createPhraseSkipper(ENGLISH_VAGUE_HEADS, RUSSIAN_VAGUE_HEADS);
const skipAlternative = createPhraseSkipper(ENGLISH_MEALS.alternatives, RUSSIAN_MEALS.alternatives);
const skipCookedDish = createPhraseSkipper(ENGLISH_MEALS.cookedDishes, RUSSIAN_MEALS.cookedDishes);
const skipReduction = createPhraseSkipper(ENGLISH_MEALS.reductions, RUSSIAN_MEALS.reductions);
const skipFlavorSuffix = createPhraseSkipper(ENGLISH_FLAVOR_SUFFIXES);
const skipModifier = createPhraseSkipper(ENGLISH_MEALS.modifiers, RUSSIAN_MEALS.modifiers);

/** Whether `word` says how a food is, and not what it is: "boiled", "low-fat" or "2%". */
export function isModifier({ tokens }: NameWord): boolean {
  return tokens.length !== 1 || tokens[0]?.kind !== 'word' || skipModifier(tokens, 0) > 0;
}

/** Whether `word` says what was done to a food, by its ending: "braised" or "тушённая". */
export function isParticiple({ tokens }: NameWord): boolean {
  return PARTICIPLE.test(tokens[0]?.text ?? '');
}

export function listStates(text: string): FoodState[] {
  return findSpans(tokenizeText(text, 'en'), readState).map((span) => span.value);
}

/** Returns what `word` leaves out, or null when it is not a qualifier such as "without sugar". */
export function getExclusion({ link, linkText }: NameWord): Exclusion | null {
  return link === 'qualifier' ? (readExclusion(tokenizeText(linkText, 'en'), 0)?.value ?? null) : null;
}

export function createNameWords(name: string): NameWord[] {
  return tokenizeText(name, 'en').map((token) => ({
    text: token.source,
    tokens: [token],
    link: null,
    linkText: '',
  }));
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

export function isVague(word: NameWord): boolean {
  return skipVagueHead(word.tokens, 0) > 0;
}

/** Whether `word` says that a food has less energy than usual: "sugar-free" or "diet". */
export function isReduction(word: NameWord): boolean {
  return skipReduction(word.tokens, 0) > 0;
}

/** Whether the word before `word` is only a flavour: "cheese flavored snacks" are not cheese. */
export function isFlavorSuffix(word: NameWord | undefined): boolean {
  return skipFlavorSuffix(word?.tokens ?? [], 0) > 0;
}

export function isCookedDish(word: NameWord): boolean {
  return skipCookedDish(word.tokens, 0) > 0;
}

/** Returns the words before the first clause, such as "made from maize" or "with butter". */
export function listMainWords(words: readonly NameWord[]): NameWord[] {
  const clauseIndex = words.findIndex(
    ({ link, linkText }, index) =>
      index > 0 &&
      (link === 'with' || link === 'description') &&
      skipAlternative(tokenizeText(linkText, 'en'), 0) === 0,
  );
  return words.slice(0, clauseIndex < 0 ? words.length : clauseIndex);
}

export function isRussian(words: readonly NameWord[]): boolean {
  return listTokens(words).some((token) => isRussianWord(token.text));
}

export function isRussianAdjective(word: NameWord | undefined): boolean {
  return hasRussianAdjectiveEnding(word?.tokens[0]?.text ?? '');
}
