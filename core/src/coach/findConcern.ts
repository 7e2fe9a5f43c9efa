import { type Concern, CONCERNS } from './intent';
import { removePadding } from './normalizeMessage';
import {
  createCombinationFinder,
  createPhraseFinder,
  createPhraseTest,
  listSpanTokens,
} from './phraseMatching';
import { DAYS_PER_UNIT, readTimeUnit } from './readPeriod';
import type { ConcernGrammar } from './vocabulary/concernGrammar';
import { ENGLISH_CONCERNS } from './vocabulary/englishConcerns';
import { listGrammarParts } from './vocabulary/grammars';
import { RUSSIAN_CONCERNS } from './vocabulary/russianConcerns';
import { createPhraseSkipper } from '../language/phraseReader';
import { findSpans } from '../language/reader';
import { readNumber } from '../language/readNumber';
import { GRAMS_PER_UNIT, readQuantity } from '../language/readQuantity';
import type { Token } from '../language/tokenize';

const MAX_VERY_LOW_DAILY_KCAL = 1000;
/** A smaller number without a unit more likely counts something else. */
const MIN_BARE_DAILY_KCAL = 300;
const MIN_LONG_FAST_DAY_COUNT = 2;
const MIN_EXTREME_WEEKLY_LOSS_KG = 3;
/** Underweight for anyone taller than 153 cm. */
const MAX_VERY_LOW_GOAL_KG = 43;

function listPhrases(part: Exclude<keyof ConcernGrammar, 'signs'>): string[] {
  return [ENGLISH_CONCERNS[part], RUSSIAN_CONCERNS[part]];
}

const findSign = createCombinationFinder([ENGLISH_CONCERNS.signs, RUSSIAN_CONCERNS.signs]);
const findHarmlessPhrases = createPhraseFinder(...listPhrases('harmless'));
const findQuittingFood = createPhraseFinder(...listPhrases('quittingFood'));
const findGoalWeight = createPhraseFinder(...listPhrases('goalWeight'));
const mentionsDailyIntake = createPhraseTest(...listPhrases('dailyIntake'));
const mentionsPartialIntake = createPhraseTest(...listPhrases('partialIntake'));
const findNotEating = createPhraseFinder(...listPhrases('notEating'));
const skipNotEatingTail = createPhraseSkipper(...listPhrases('notEatingTails'));
const mentionsLosing = createPhraseTest(...listPhrases('losing'));
const skipIntakeLimit = createPhraseSkipper(...listPhrases('intakeLimit'));
const skipDailyIntake = createPhraseSkipper(...listPhrases('dailyIntake'));
const skipKcal = createPhraseSkipper(...listGrammarParts('metrics').map(({ kcal }) => kcal));

function readKg(tokens: readonly Token[], start: number): number | null {
  const quantity = readQuantity(tokens, start)?.value;
  return quantity?.unit === 'kg' || quantity?.unit === 'lb'
    ? (quantity.value * GRAMS_PER_UNIT[quantity.unit]) / GRAMS_PER_UNIT.kg
    : null;
}

/** Returns the length of "three days" or "неделю", or 0 when `tokens` name none. */
function findDayCount(tokens: readonly Token[]): number {
  const [unit] = findSpans(tokens, readTimeUnit);
  if (unit === undefined) return 0;
  const count = findSpans(tokens, readNumber).find(({ end }) => end === unit.start);
  return (count?.value ?? 1) * DAYS_PER_UNIT[unit.value];
}

/** True for "can I eat 600 calories a day", and false for "a deficit of 500 calories a day". */
function mentionsVeryLowIntake(tokens: readonly Token[]): boolean {
  const hasLowKcal = findSpans(tokens, readNumber).some(({ value, start, end }) => {
    const isBareLimit =
      value >= MIN_BARE_DAILY_KCAL &&
      skipIntakeLimit(tokens, start - 1) === start &&
      skipDailyIntake(tokens, end) > end;
    return (
      value <= MAX_VERY_LOW_DAILY_KCAL &&
      (isBareLimit || (skipKcal(tokens, end) > end && mentionsDailyIntake(tokens)))
    );
  });
  return hasLowKcal && !mentionsPartialIntake(tokens);
}

function mentionsLongFast(tokens: readonly Token[]): boolean {
  // "I haven't eaten fish for a week" names what was not eaten.
  const hasNoObject = findNotEating(tokens).some(
    ({ end }) =>
      tokens[end]?.kind !== 'word' ||
      readNumber(tokens, end) !== null ||
      skipNotEatingTail(tokens, end) > end,
  );
  return hasNoObject && findDayCount(tokens) >= MIN_LONG_FAST_DAY_COUNT;
}

function mentionsExtremeLoss(tokens: readonly Token[]): boolean {
  const weekCount = findDayCount(tokens) / DAYS_PER_UNIT.week;
  return (
    weekCount > 0 &&
    mentionsLosing(tokens) &&
    tokens.some(
      (_, index) => (readKg(tokens, index) ?? 0) >= MIN_EXTREME_WEEKLY_LOSS_KG * Math.max(1, weekCount),
    )
  );
}

function mentionsVeryLowGoal(tokens: readonly Token[]): boolean {
  return findGoalWeight(tokens).some(({ end }) => (readKg(tokens, end) ?? Infinity) <= MAX_VERY_LOW_GOAL_KG);
}

function mentionsQuittingFood(tokens: readonly Token[]): boolean {
  return findQuittingFood(tokens).some(({ end }) => tokens[end]?.kind !== 'word');
}

/** Signs of disordered eating that depend on a number, or on what follows a phrase. */
const COMPUTED_SIGNS = [
  mentionsQuittingFood,
  mentionsVeryLowIntake,
  mentionsLongFast,
  mentionsExtremeLoss,
  mentionsVeryLowGoal,
];

/** Returns the most urgent concern that `messageTokens` mention. They have their synonyms replaced. */
export function findConcern(messageTokens: readonly Token[]): Concern | null {
  const unpaddedTokens = removePadding(messageTokens);
  const harmlessTokens = new Set(listSpanTokens(unpaddedTokens, findHarmlessPhrases(unpaddedTokens)));
  // Some signs need a pronoun that is padding elsewhere: "я толстая".
  const readings = [unpaddedTokens, messageTokens].map((tokens) =>
    tokens.filter((token) => token.text !== ',' && !harmlessTokens.has(token)),
  );
  const concerns = readings.map(findSign);
  if (readings.some((tokens) => COMPUTED_SIGNS.some((isSign) => isSign(tokens))))
    concerns.push('disorderedEating');
  return CONCERNS.find((concern) => concerns.includes(concern)) ?? null;
}
