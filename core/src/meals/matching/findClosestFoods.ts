import { orderBy, sortBy, sumBy, uniq } from 'es-toolkit';

import { isMainIngredient } from './findCategory';
import { type FoodMatcher, isName, isSpelledCorrectly } from './foodMatcher';
import { listTerms, type Term } from './listTerms';
import type { Food } from '../../food/food';
import type { WordMatch } from '../../food/search/compareWithQuery';
import type { NameMatch } from '../../food/search/findNames';
import { MATCH_STRENGTHS } from '../../food/search/parseQuery';
import { createPhraseSkipper } from '../../language/phraseReader';
import { tokenizeText } from '../../language/tokenize';
import {
  createNameWords,
  isFlavorSuffix,
  isModifier,
  isRussian,
  isRussianAdjective,
  isVague,
  listMainWords,
  listStates,
  type NameWord,
} from '../syntax/nameWord';
import { ENGLISH_FOOD_KINDS, ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

/** A food whose name is within a description. */
export interface ClosestFood {
  food: Food;
  /** The words of the description that the name has. */
  matchedWords: NameWord[];
  /** Whether the name has every word, and none is misspelled. */
  isExact: boolean;
}

/** What a name gains when it ends in a later word than the head, as "milk powder" does. */
const FORM_BONUS = 1;
const PENALTY_PER_WORD_FROM_HEAD = 0.02;
/** A generic food has no Russian name and few portions, so it needs one more noun than an everyday food to win. */
const GENERIC_PENALTY = 0.65;
/** Puts "Fish, mackerel, spanish, raw" behind mackerel for "fried Spanish mackerel". */
const WRONG_STATE_PENALTY = 1;
const MAX_HEAD_COUNT = 4;

const skipDefinition = createPhraseSkipper(ENGLISH_MEALS.definitions, RUSSIAN_MEALS.definitions);
const FOOD_KINDS = ENGLISH_FOOD_KINDS.map((kind) => ({ ...kind, skipHead: createPhraseSkipper(kind.heads) }));

/** Whether the second of `words` is the very food of the kind that the first names: "орехи кешью", but not "чай с мятой". */
function namesKind([, second]: readonly NameWord[]): boolean {
  return second?.link === null;
}

/** Lists `words` by how likely each is to say what the food is: Russian nouns from the left, others from the right. */
function listHeads(words: readonly NameWord[]): NameWord[] {
  const heads = words.filter((word, index) => !isModifier(word) && !isFlavorSuffix(words[index + 1]));
  return isRussian(words)
    ? sortBy(heads, [
        (word) => Number(isRussianAdjective(word)),
        (word) => Number(isVague(word) && word === heads[0] && namesKind(heads)),
      ])
    : sortBy(heads.reverse(), [(word) => Number(isVague(word))]);
}

/** Whether the name is of the food at `headIndex`: rice milk has both words of "milk rice", and is not rice. */
function isHeadedBy(match: NameMatch, terms: readonly Term[], headIndex: number): boolean {
  const nameHead = terms[match.headIndex];
  if (match.headIndex === headIndex || nameHead === undefined) return true;
  if (nameHead.isCategory) return false;
  return match.headIndex > headIndex && nameHead.position === 'main' && isVague(nameHead.word);
}

/** Whether the name has each addition after its head: "milk with oats" is not oat milk. */
function keepsAdditionsLast({ wordMatches, headIndex }: NameMatch, terms: readonly Term[]): boolean {
  const headPosition = wordMatches.findIndex(({ wordIndex }) => wordIndex === headIndex);
  return wordMatches
    .slice(0, headPosition)
    .every(({ wordIndex }) => terms[wordIndex]?.position !== 'addition');
}

/** Whether each category in the name stands in for its word. USDA's "Fish, cod" has both, and says no more than "cod". */
function usesCategoriesSoundly({ food, wordMatches }: NameMatch, terms: readonly Term[]): boolean {
  const matchedTerms = wordMatches.flatMap(({ wordIndex }) => terms[wordIndex] ?? []);
  const categoryWords = matchedTerms.filter((term) => term.isCategory).map((term) => term.word);
  if (food.group === 'generic') return categoryWords.length === 0;
  return !matchedTerms.some((term) => !term.isCategory && categoryWords.includes(term.word));
}

function calculateGenericPenalty({ group, name }: Food, terms: readonly Term[]): number {
  if (group !== 'generic') return 0;
  const isCooked = terms.some(({ text }) => listStates(text).includes('cooked'));
  return GENERIC_PENALTY + (isCooked && listStates(name.en).includes('raw') ? WRONG_STATE_PENALTY : 0);
}

function calculateScore(match: NameMatch, terms: readonly Term[], headIndex: number): number {
  const { food, wordMatches, bonus } = match;
  const formScore = match.headIndex > headIndex ? FORM_BONUS : 0;
  const wordScore = sumBy(wordMatches, ({ wordIndex, strength }) => {
    const termsBetween = terms.slice(Math.min(wordIndex, headIndex), Math.max(wordIndex, headIndex));
    const distance = termsBetween.filter((term) => !term.isCategory).length;
    const weight = (terms[wordIndex]?.weight ?? 0) - PENALTY_PER_WORD_FROM_HEAD * distance;
    return (weight * (1 + strength)) / 2;
  });
  return wordScore + formScore + bonus - calculateGenericPenalty(food, terms);
}

function isMisspelled({ strength }: WordMatch): boolean {
  return strength <= MATCH_STRENGTHS.closeSpelling;
}

/** A lone noun with one letter changed is often another word: "boiled parrot fish" is not boiled carrot. */
function hasCorrectNoun({ wordMatches }: NameMatch, terms: readonly Term[]): boolean {
  return wordMatches.some((match) => {
    const term = terms[match.wordIndex];
    return term?.isCategory === false && !isModifier(term.word) && !isMisspelled(match);
  });
}

function createClosestFood({ food, wordMatches }: NameMatch, terms: readonly Term[]): ClosestFood {
  return {
    food,
    matchedWords: uniq(wordMatches.flatMap(({ wordIndex }) => terms[wordIndex]?.word ?? [])),
    isExact: terms.every(
      ({ isCategory }, index) =>
        isCategory || wordMatches.some((match) => match.wordIndex === index && !isMisspelled(match)),
    ),
  };
}

/** Returns the names that `head` or its category leads, best first. */
async function findNamesOfHead(
  head: NameWord,
  terms: readonly Term[],
  matcher: FoodMatcher,
): Promise<ClosestFood[]> {
  const texts = terms.map((term) => term.text);
  const headIndexes = [
    terms.findLastIndex(({ word, isCategory }) => word === head && !isCategory),
    terms.findIndex(({ word, isCategory, text }) => word === head && isCategory && isMainIngredient(text)),
  ].filter((index) => index >= 0);
  const scoredMatches: { match: NameMatch; score: number }[] = [];
  for (const headIndex of headIndexes) {
    const matches = (await matcher.findNames(texts, headIndex)).filter(
      (match) =>
        hasCorrectNoun(match, terms) &&
        isHeadedBy(match, terms, headIndex) &&
        keepsAdditionsLast(match, terms) &&
        usesCategoriesSoundly(match, terms),
    );
    scoredMatches.push(
      ...matches.map((match) => ({ match, score: calculateScore(match, terms, headIndex) })),
    );
  }
  return orderBy(scoredMatches, ['score'], ['desc']).map(({ match }) => createClosestFood(match, terms));
}

/** Returns the names of the first of `heads` that has any, best first. */
async function findNamesOfFirstHead(
  heads: readonly NameWord[],
  terms: readonly Term[],
  matcher: FoodMatcher,
): Promise<ClosestFood[]> {
  let misspelledFoods: ClosestFood[] = [];
  for (const head of heads.slice(0, MAX_HEAD_COUNT)) {
    const foods = await findNamesOfHead(head, terms, matcher);
    if (foods.length > 0) return foods;
    // The search also repairs spacing and diminutives: "seabream", "сосисочки".
    const repairedMatches = (await matcher.matchEveryday([head])).filter(isName);
    const repairedFoods = repairedMatches.map(({ food }) => ({ food, matchedWords: [head], isExact: false }));
    if (repairedMatches.some(isSpelledCorrectly)) return repairedFoods;
    if (misspelledFoods.length === 0) misspelledFoods = repairedFoods;
  }
  return misspelledFoods;
}

/** Returns the usual food of the kind that `lastWord` names, unless `closest` is already of that kind. */
async function findFoodOfKind(
  lastWord: NameWord,
  closest: ClosestFood | undefined,
  matcher: FoodMatcher,
): Promise<ClosestFood[]> {
  const kind = FOOD_KINDS.find(({ skipHead }) => skipHead(lastWord.tokens, 0) > 0);
  if (kind === undefined || closest?.matchedWords.includes(lastWord) === true) return [];
  if (closest !== undefined && kind.arts.includes(closest.food.art)) return [];
  const match = (await matcher.matchEveryday(createNameWords(kind.name))).find(isName);
  return match === undefined ? [] : [{ food: match.food, matchedWords: [lastWord], isExact: false }];
}

/**
 * Returns the foods whose names are within `words`, closest first. What follows "with" or "made from" may refine
 * the food, and is the food only after a vague word or in a definition: "zorblax with oil" is not oil, but
 * "a dish with beans" is beans.
 */
export async function findClosestFoods(
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<ClosestFood[]> {
  const mainWords = listMainWords(words);
  const heads = listHeads(mainWords);
  const foods = await findNamesOfFirstHead(heads, await listTerms(words, matcher), matcher);
  const lastWord = mainWords.findLast((word) => !isModifier(word));
  if (lastWord !== undefined) foods.unshift(...(await findFoodOfKind(lastWord, foods[0], matcher)));

  const clauseWords = words.slice(mainWords.length);
  const linkText = clauseWords[0]?.linkText;
  if (linkText === undefined) return foods;
  // A gloss in brackets has no link.
  const isDefinition = linkText === '' || skipDefinition(tokenizeText(linkText, 'en'), 0) > 0;
  const isVagueFood = heads.every(isVague);
  const usesClause = foods.length === 0 ? isDefinition || isVagueFood : linkText === '' && isVagueFood;
  if (!usesClause) return foods;
  const clauseFoods = await findClosestFoods(clauseWords, matcher);
  return [...clauseFoods.map((food) => ({ ...food, isExact: false })), ...foods];
}
