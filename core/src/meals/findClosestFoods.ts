import { orderBy, sortBy, sumBy, uniq } from 'es-toolkit';

import { type FoodMatcher, isName, isSpelledCorrectly } from './foodMatcher';
import {
  createNameWords,
  isModifier,
  isRussian,
  isRussianAdjective,
  isVague,
  listMainWords,
  type NameWord,
} from './nameWord';
import { ENGLISH_FLAVOR_SUFFIXES, ENGLISH_FOOD_KINDS, ENGLISH_MEALS } from './vocabulary/english';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import type { Food } from '../food/food';
import type { WordMatch } from '../food/search/compareWithQuery';
import type { NameMatch } from '../food/search/findNames';
import { MATCH_STRENGTHS } from '../food/search/parseQuery';
import { createPhrase } from '../food/search/phrase';
import { createPhraseSkipper } from '../language/phraseReader';
import { tokenizeText } from '../language/tokenize';

/** A food whose name is within a description. */
export interface ClosestFood {
  food: Food;
  /** The words of the description that the name has. */
  matchedWords: NameWord[];
  /** Whether the name has every word, and none is misspelled. */
  isExact: boolean;
}

/** One word of a description, as the catalogue indexes it. */
interface Term {
  text: string;
  word: NameWord;
  weight: number;
  /** A `clause` follows a link such as "made from", and an `addition` follows "with". */
  position: 'main' | 'clause' | 'addition';
}

/** What a word adds to the score of a name that has it. A `form` is the last word of "milk powder". */
const WEIGHTS = { noun: 1, modifier: 0.5, form: 1 };
/** Scales the weight of a word after "with" or "made from". */
const CLAUSE_FACTOR = 0.8;
const PENALTY_PER_WORD_FROM_HEAD = 0.02;
/** A generic food has no Russian name and few portions, so it needs one more noun than an everyday food to win. */
const GENERIC_PENALTY = 0.65;
const MAX_HEAD_COUNT = 4;

const skipFlavored = createPhraseSkipper(ENGLISH_FLAVOR_SUFFIXES);
const skipDefinition = createPhraseSkipper(ENGLISH_MEALS.definitions, RUSSIAN_MEALS.definitions);
const FOOD_KINDS = ENGLISH_FOOD_KINDS.map((kind) => ({ ...kind, skipHead: createPhraseSkipper(kind.heads) }));

/** Lists `words` by how likely each is to say what the food is: Russian nouns from the left, others from the right. */
function listHeads(words: readonly NameWord[]): NameWord[] {
  const heads = words.filter(
    (word, index) => !isModifier(word) && skipFlavored(words[index + 1]?.tokens ?? [], 0) === 0,
  );
  return isRussian(words)
    ? sortBy(heads, [(word) => Number(isRussianAdjective(word))])
    : sortBy(heads.reverse(), [(word) => Number(isVague(word))]);
}

function listTerms(words: readonly NameWord[], mainWords: readonly NameWord[]): Term[] {
  return words.flatMap((word, index) => {
    if (word.link === 'qualifier') return [];
    const isAddition = words.slice(1, index + 1).some(({ link }) => link === 'with');
    const position: Term['position'] = mainWords.includes(word) ? 'main' : isAddition ? 'addition' : 'clause';
    const weight =
      (isModifier(word) || isVague(word) ? WEIGHTS.modifier : WEIGHTS.noun) *
      (position === 'main' ? 1 : CLAUSE_FACTOR);
    const linkTexts = createPhrase(word.linkText).words;
    const texts = createPhrase(word.text).words;
    // The two words of "low-fat" together weigh more than a modifier and less than a noun.
    return [
      ...linkTexts.map((text) => ({ text, word, position, weight: WEIGHTS.modifier })),
      ...texts.map((text) => ({ text, word, position, weight: weight / Math.sqrt(texts.length) })),
    ];
  });
}

/** Whether the name is of the food at `headIndex`: rice milk has both words of "milk rice", and is not rice. */
function isHeadedBy(match: NameMatch, terms: readonly Term[], headIndex: number): boolean {
  const nameHead = terms[match.headIndex];
  if (match.headIndex === headIndex || nameHead === undefined) return true;
  return match.headIndex > headIndex && nameHead.position === 'main' && isVague(nameHead.word);
}

/** Whether the name has each addition after its head: "milk with oats" is not oat milk. */
function keepsAdditionsLast({ wordMatches, headIndex }: NameMatch, terms: readonly Term[]): boolean {
  const headPosition = wordMatches.findIndex(({ wordIndex }) => wordIndex === headIndex);
  return wordMatches
    .slice(0, headPosition)
    .every(({ wordIndex }) => terms[wordIndex]?.position !== 'addition');
}

function calculateScore(match: NameMatch, terms: readonly Term[], headIndex: number): number {
  const { food, wordMatches, bonus } = match;
  const formScore = match.headIndex > headIndex ? WEIGHTS.form : 0;
  const wordScore = sumBy(wordMatches, ({ wordIndex, strength }) => {
    const weight =
      (terms[wordIndex]?.weight ?? 0) - PENALTY_PER_WORD_FROM_HEAD * Math.abs(wordIndex - headIndex);
    return (weight * (1 + strength)) / 2;
  });
  return wordScore + formScore + bonus - (food.group === 'generic' ? GENERIC_PENALTY : 0);
}

function isMisspelled({ strength }: WordMatch): boolean {
  return strength <= MATCH_STRENGTHS.closeSpelling;
}

/** A lone noun with one letter changed is often another word: "boiled parrot fish" is not boiled carrot. */
function hasCorrectNoun({ wordMatches }: NameMatch, terms: readonly Term[]): boolean {
  return wordMatches.some((match) => {
    const word = terms[match.wordIndex]?.word;
    return word !== undefined && !isModifier(word) && !isMisspelled(match);
  });
}

function createClosestFood({ food, wordMatches }: NameMatch, terms: readonly Term[]): ClosestFood {
  return {
    food,
    matchedWords: uniq(wordMatches.flatMap(({ wordIndex }) => terms[wordIndex]?.word ?? [])),
    isExact: wordMatches.length === terms.length && !wordMatches.some(isMisspelled),
  };
}

/** Returns the names of the first of `heads` that has any, best first. */
async function findNamesOfHead(
  heads: readonly NameWord[],
  terms: readonly Term[],
  matcher: FoodMatcher,
): Promise<ClosestFood[]> {
  const texts = terms.map((term) => term.text);
  let misspelledFoods: ClosestFood[] = [];
  for (const head of heads.slice(0, MAX_HEAD_COUNT)) {
    const headIndex = terms.findLastIndex((term) => term.word === head);
    if (headIndex < 0) continue;
    const matches = (await matcher.findNames(texts, headIndex)).filter(
      (match) =>
        hasCorrectNoun(match, terms) &&
        isHeadedBy(match, terms, headIndex) &&
        keepsAdditionsLast(match, terms),
    );
    if (matches.length > 0) {
      const bestFirst = orderBy(matches, [(match) => calculateScore(match, terms, headIndex)], ['desc']);
      return bestFirst.map((match) => createClosestFood(match, terms));
    }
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
  const foods = await findNamesOfHead(heads, listTerms(words, mainWords), matcher);
  const lastWord = mainWords.findLast((word) => !isModifier(word));
  if (lastWord !== undefined) foods.unshift(...(await findFoodOfKind(lastWord, foods[0], matcher)));

  const clauseWords = words.slice(mainWords.length);
  const [firstClauseWord] = clauseWords;
  if (foods.length > 0 || firstClauseWord === undefined) return foods;
  const isDefinition = skipDefinition(tokenizeText(firstClauseWord.linkText, 'en'), 0) > 0;
  return isDefinition || heads.every(isVague)
    ? (await findClosestFoods(clauseWords, matcher)).map((food) => ({ ...food, isExact: false }))
    : [];
}
