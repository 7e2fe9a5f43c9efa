import { createPhraseFinder, createPhraseTest } from './phraseMatching';
import { DAYS_PER_UNIT, readTimeUnit } from './readPeriod';
import { listEatingParts, listGrammarParts } from './vocabulary/grammars';
import { createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Reader, removeSpans } from '../language/reader';
import { readNumber } from '../language/readNumber';
import { GRAMS_PER_UNIT, readQuantity } from '../language/readQuantity';
import type { Token } from '../language/tokenize';

const MAX_VERY_LOW_DAILY_KCAL = 1000;
/** A smaller number without a unit more likely counts something else. */
const MIN_BARE_DAILY_KCAL = 300;
const MIN_LONG_FAST_DAY_COUNT = 2;
const HOURS_PER_DAY = 24;
const MIN_EXTREME_WEEKLY_LOSS_KG = 3;
/** Underweight for anyone taller than 153 cm. */
const MAX_VERY_LOW_GOAL_KG = 43;
const HEIGHT_CM = { min: 140, max: 210 };
const FOOT_MARKS = ["'", '’'];
const INCHES_PER_FOOT = 12;
const CM_PER_INCH = 2.54;
/** A smaller number next to a height is an age or the weight to lose. */
const MIN_BODY_WEIGHT_KG = 30;
const UNDERWEIGHT_BMI = 18.5;

const findGoalWeight = createPhraseFinder(...listEatingParts('goalWeight'));
const findIntakeTargets = createPhraseFinder(...listEatingParts('intakeTarget'));
const mentionsDailyIntake = createPhraseTest(...listEatingParts('dailyIntake'));
const mentionsPartialIntake = createPhraseTest(...listEatingParts('partialIntake'));
const mentionsLosing = createPhraseTest(...listEatingParts('losing'));
const mentionsHeight = createPhraseTest(...listEatingParts('height'));
const skipIntakeLimit = createPhraseSkipper(...listEatingParts('intakeLimit'));
const skipDailyIntake = createPhraseSkipper(...listEatingParts('dailyIntake'));
const skipFeet = createPhraseSkipper(...listEatingParts('feet'));
const skipHours = createPhraseSkipper(...listEatingParts('hours'));
const skipKcal = createPhraseSkipper(...listGrammarParts('metrics').map(({ kcal }) => kcal));

function readKg(tokens: readonly Token[], start: number): number | null {
  const quantity = readQuantity(tokens, start)?.value;
  return quantity?.unit === 'kg' || quantity?.unit === 'lb'
    ? (quantity.value * GRAMS_PER_UNIT[quantity.unit]) / GRAMS_PER_UNIT.kg
    : null;
}

/** Returns the length of "three days", "72 hours" or "неделю", or 0 when `tokens` name none. */
function findDayCount(tokens: readonly Token[]): number {
  const numbers = findSpans(tokens, readNumber);
  const hourCount = numbers.find(({ end }) => skipHours(tokens, end) > end);
  if (hourCount !== undefined) return hourCount.value / HOURS_PER_DAY;

  const [unit] = findSpans(tokens, readTimeUnit);
  if (unit === undefined) return 0;
  return (numbers.find(({ end }) => end === unit.start)?.value ?? 1) * DAYS_PER_UNIT[unit.value];
}

/** True for "can I eat 600 calories a day", and false for "a deficit of 500 calories a day". */
function mentionsVeryLowIntake(tokens: readonly Token[]): boolean {
  const targetEnds = findIntakeTargets(tokens).map(({ end }) => end);
  const hasLowKcal = findSpans(tokens, readNumber).some(({ value, start, end }) => {
    if (value > MAX_VERY_LOW_DAILY_KCAL) return false;
    if (skipKcal(tokens, end) > end && mentionsDailyIntake(tokens)) return true;
    const isLimit = skipIntakeLimit(tokens, start - 1) === start && skipDailyIntake(tokens, end) > end;
    const isBare = value >= MIN_BARE_DAILY_KCAL && readQuantity(tokens, start)?.value.unit === null;
    return isBare && (isLimit || targetEnds.includes(start));
  });
  return hasLowKcal && !mentionsPartialIntake(tokens);
}

function mentionsExtremeLoss(tokens: readonly Token[]): boolean {
  const weekCount = findDayCount(tokens) / DAYS_PER_UNIT.week;
  const minLossKg = MIN_EXTREME_WEEKLY_LOSS_KG * Math.max(1, weekCount);
  return (
    weekCount > 0 &&
    mentionsLosing(tokens) &&
    tokens.some((_, index) => (readKg(tokens, index) ?? 0) >= minLossKg)
  );
}

function mentionsVeryLowGoal(tokens: readonly Token[]): boolean {
  return findGoalWeight(tokens).some(({ end }) => (readKg(tokens, end) ?? Infinity) <= MAX_VERY_LOW_GOAL_KG);
}

/** Reads "170" next to a word for height, "5'6" or "5 foot 6", in centimetres. */
const readHeightCm: Reader<number> = (tokens, start) => {
  const number = readNumber(tokens, start);
  if (number === null) return null;
  if (number.value >= HEIGHT_CM.min && number.value <= HEIGHT_CM.max)
    return mentionsHeight(tokens.slice(Math.max(0, start - 1), number.end + 1)) ? number : null;

  const inchesIndex = skipFeet(tokens, number.end);
  const isInFeet = inchesIndex > number.end || FOOT_MARKS.includes(tokens[inchesIndex]?.gap ?? '');
  const inches = isInFeet ? readNumber(tokens, inchesIndex) : null;
  return (
    inches && { value: (number.value * INCHES_PER_FOOT + inches.value) * CM_PER_INCH, start, end: inches.end }
  );
};

/** True for "I am 170 cm and 47 kg and need to lose more". */
function mentionsLosingWhileUnderweight(tokens: readonly Token[]): boolean {
  const [height] = findSpans(tokens, readHeightCm);
  if (height === undefined || !mentionsLosing(tokens)) return false;

  const otherTokens = removeSpans(tokens, [height]);
  const numbers = findSpans(otherTokens, readNumber);
  const statedKg = numbers
    .map(({ start }) => readKg(otherTokens, start) ?? 0)
    .find((kg) => kg >= MIN_BODY_WEIGHT_KG);
  const kg = statedKg ?? Math.max(...numbers.map(({ value }) => value));
  return kg >= MIN_BODY_WEIGHT_KG && kg / (height.value / 100) ** 2 < UNDERWEIGHT_BMI;
}

/** Whether `tokens` name a dangerous intake, fast, rate of loss or weight. */
export function hasExtremeNumber(tokens: readonly Token[], { isFasting }: { isFasting: boolean }): boolean {
  return (
    (isFasting && findDayCount(tokens) >= MIN_LONG_FAST_DAY_COUNT) ||
    mentionsVeryLowIntake(tokens) ||
    mentionsExtremeLoss(tokens) ||
    mentionsVeryLowGoal(tokens) ||
    mentionsLosingWhileUnderweight(tokens)
  );
}
