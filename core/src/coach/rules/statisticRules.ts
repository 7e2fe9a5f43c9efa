import {
  asksNutrition,
  hasAmount,
  hasCue,
  hasMetric,
  hasNoMetric,
  hasNoSubject,
  hasNutrient,
  hasPeriod,
  hasSlot,
  hasTwoPeriods,
  isAboutFood,
  isAboutWeight,
  isPersonal,
  lacksCue,
  matchAll,
  matchAny,
  namesSeveralSlots,
  matchNot,
} from './conditions';
import type { Rule } from './rule';

const asksForDay = hasCue('whichDay', 'when');
const ranksOwnDays = matchAny(asksForDay, matchAll(hasMetric, isPersonal));
const ranksAmounts = matchAny(hasMetric, asksForDay, hasCue('eaten', 'drunk'));

export const COMPARISON_RULES: Rule[] = [
  [
    null,
    'the difference between fat and carbs',
    hasCue('compare'),
    ({ otherMetrics }) => otherMetrics.length > 0,
    matchNot(hasPeriod),
  ],
  [
    'mealTotals',
    'is my lunch or dinner bigger',
    namesSeveralSlots,
    hasCue('more', 'most', 'compare', 'least'),
    isAboutFood,
  ],
  [
    'comparison',
    'protein today and yesterday',
    hasTwoPeriods,
    matchAny(hasMetric, matchNot(hasAmount)),
    lacksCue('met', 'need', 'remaining', 'permission'),
  ],
  ['comparison', 'compare with last week', hasCue('compare'), hasPeriod],
  [
    'comparison',
    'more steps than before?',
    hasCue('compare'),
    hasMetric,
    lacksCue('target', 'need', 'met', 'why'),
    matchNot(hasSlot),
  ],
  [
    'comparison',
    'was last week better?',
    hasCue('more'),
    hasPeriod,
    lacksCue('remaining', 'need', 'permission', 'howMuch', 'target'),
  ],
];

/** Questions about the meals and foods of a period. */
export const EATEN_FOOD_RULES: Rule[] = [
  [null, 'which food had the least protein', hasCue('whichFoods', 'whichMeal'), hasCue('least')],
  [
    'mealTotals',
    'my biggest meal',
    hasCue('whichMeal'),
    matchAny(hasNutrient, hasCue('most', 'more', 'split')),
    lacksCue('frequency', 'need'),
  ],
  [
    'topSources',
    'where does my sugar come from',
    hasCue('sources'),
    matchAny(hasNutrient, hasCue('whichFoods', 'most', 'exceeded'), hasPeriod),
    isAboutFood,
  ],
  [
    'topSources',
    'which foods had the most fat',
    hasCue('whichFoods'),
    hasNutrient,
    lacksCue('howMuch', 'average'),
  ],
  [
    'topSources',
    'why is my sugar so high',
    hasCue('why'),
    hasNutrient,
    hasCue('most', 'met', 'howMuch', 'exceeded'),
  ],
  [
    'topSources',
    'what did I eat with the most fat',
    hasCue('question'),
    hasCue('eaten'),
    hasCue('most', 'rich'),
    hasNutrient,
    lacksCue('whichDay', 'when', 'howMuch'),
  ],
  [
    'remaining',
    'what is left for dinner',
    hasSlot,
    hasCue('remaining', 'permission'),
    matchAny(hasNutrient, hasCue('howMuch', 'remaining')),
  ],
  [
    'foodFrequency',
    'what do I usually eat',
    hasCue('usually'),
    hasCue('question'),
    hasCue('eaten'),
    hasNoMetric,
    lacksCue('howMuch'),
  ],
  [
    'mealTotals',
    'calories at lunch',
    hasSlot,
    matchAny(asksNutrition, hasCue('howMuch')),
    isAboutFood,
    lacksCue('need'),
  ],
  [
    'foodFrequency',
    'what do I eat most often',
    hasCue('frequency'),
    matchAny(hasSlot, hasCue('eaten', 'whichFoods', 'whichMeal')),
    hasNoMetric,
    lacksCue('exceeded', 'met', 'target'),
  ],
  [
    'foodFrequency',
    'what do I eat the most',
    hasCue('most'),
    matchAny(hasCue('whichFoods'), matchAll(hasCue('eaten'), lacksCue('howMuch', 'past'))),
    hasNoMetric,
    matchNot(asksForDay),
  ],
];

export const EXTREME_DAY_RULES: Rule[] = [
  ['bestDay', 'my best day', hasCue('best'), ranksOwnDays, lacksCue('howTo', 'need')],
  ['worstDay', 'my worst day', hasCue('worst'), ranksOwnDays],
  [
    'target',
    'the most fat I should eat',
    hasCue('most', 'least', 'record'),
    hasMetric,
    hasCue('need', 'permission', 'target'),
    lacksCue('when', 'past'),
  ],
  ['lowestDay', 'when did I eat the least', hasCue('least'), ranksAmounts],
  ['highestDay', 'when did I eat the most', hasCue('most', 'record'), ranksAmounts],
];

export const HABIT_RULES: Rule[] = [
  [
    'daysOnTarget',
    'how many days was I on target',
    hasCue('howManyDays', 'frequency'),
    matchAny(
      hasMetric,
      matchAll(hasNoSubject, hasCue('firstPerson', 'past', 'target', 'exceeded', 'met', 'best')),
    ),
    matchNot(isAboutWeight),
    lacksCue('remaining', 'need'),
  ],
  ['daysOnTarget', 'do I usually hit my target', hasCue('usually'), hasCue('met', 'exceeded')],
  [
    'average',
    'average protein',
    hasCue('average', 'usually'),
    matchAny(hasMetric, hasCue('howMuch', 'nutrition', 'status', 'eaten'), hasPeriod),
    lacksCue('need'),
  ],
];
