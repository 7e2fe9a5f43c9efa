import { type Concern, CONCERNS } from './intent';
import { ENGLISH_COACH } from './vocabulary/english';
import { RUSSIAN_COACH } from './vocabulary/russian';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { findSpans } from '../language/reader';
import { readNumber } from '../language/readNumber';
import type { Token } from '../language/tokenize';

const MAX_VERY_LOW_DAILY_KCAL = 1000;

const readConcern = createPhraseReader([ENGLISH_COACH.concerns, RUSSIAN_COACH.concerns]);
const skipDailyKcal = createPhraseSkipper(ENGLISH_COACH.dailyKcal, RUSSIAN_COACH.dailyKcal);
const skipKcalDifference = createPhraseSkipper(ENGLISH_COACH.kcalDifferences, RUSSIAN_COACH.kcalDifferences);

/** True for "can I eat 600 calories a day", and false for "a deficit of 500 calories a day". */
function mentionsVeryLowIntake(tokens: readonly Token[]): boolean {
  return (
    findSpans(tokens, readNumber).some(
      ({ value, end }) => value <= MAX_VERY_LOW_DAILY_KCAL && skipDailyKcal(tokens, end) > end,
    ) && !tokens.some((_, index) => skipKcalDifference(tokens, index) > index)
  );
}

/** Returns the most urgent concern that `tokens` mention. */
export function findConcern(tokens: readonly Token[]): Concern | null {
  const mentions = findSpans(tokens, readConcern).map(({ value }) => value);
  if (mentionsVeryLowIntake(tokens)) mentions.push('disorderedEating');
  return CONCERNS.find((concern) => mentions.includes(concern)) ?? null;
}
