import { findCategory } from './findCategory';
import type { FoodMatcher } from './foodMatcher';
import { createPhrase } from '../../food/search/phrase';
import { isModifier, isVague, listMainWords, type NameWord } from '../syntax/nameWord';

/** One word of a description, as the catalogue indexes it. */
export interface Term {
  text: string;
  word: NameWord;
  /** What it adds to the score of a name that has it. */
  weight: number;
  /** A `clause` follows a link such as "made from", and an `addition` follows "with". */
  position: 'main' | 'clause' | 'addition';
  /** Whether `text` is the general word for `word`, as "fish" is in "battered haddock". */
  isCategory: boolean;
}

const WEIGHTS = { noun: 1, modifier: 0.5, category: 0.45 };
/** Scales the weight of a word after "with" or "made from". */
const CLAUSE_FACTOR = 0.8;

function getPosition(words: readonly NameWord[], index: number): Term['position'] {
  if (index < listMainWords(words).length) return 'main';
  return words.slice(1, index + 1).some(({ link }) => link === 'with') ? 'addition' : 'clause';
}

/** Returns the terms of `words` in their order. A category follows its word, unless an earlier word has the same. */
export async function listTerms(words: readonly NameWord[], matcher: FoodMatcher): Promise<Term[]> {
  const terms: Term[] = [];
  const wordTexts = words.flatMap((word) => createPhrase(word.text).words);
  const hasSeveralNouns = words.filter((word) => !isModifier(word)).length > 1;
  for (const [index, word] of words.entries()) {
    if (word.link === 'qualifier') continue;
    const position = getPosition(words, index);
    const factor = position === 'main' ? 1 : CLAUSE_FACTOR;
    const addTerm = (text: string, weight: number, isCategory = false): void => {
      terms.push({ text, word, position, weight, isCategory });
    };

    for (const text of createPhrase(word.linkText).words) addTerm(text, WEIGHTS.modifier);
    const texts = createPhrase(word.text).words;
    const weight = factor * (isModifier(word) || isVague(word) ? WEIGHTS.modifier : WEIGHTS.noun);
    // The two words of "low-fat" together weigh more than a modifier and less than a noun.
    for (const text of texts) addTerm(text, weight / Math.sqrt(texts.length));

    // An addition keeps its own food: a stew with chicken is not a stew with meat.
    const category = hasSeveralNouns && position !== 'addition' ? await findCategory(word, matcher) : null;
    if (category !== null && ![...wordTexts, ...terms.map(({ text }) => text)].includes(category))
      addTerm(category, factor * WEIGHTS.category, true);
  }
  return terms;
}
