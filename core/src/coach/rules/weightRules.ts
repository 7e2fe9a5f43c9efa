import {
  hasCue,
  hasNoMetric,
  hasNoSubject,
  hasOnlyCues,
  hasOnlyKnownWords,
  hasPeriod,
  isAbout,
  isAboutWeight,
  isPersonal,
  isQuestion,
  lacksCue,
  matchAll,
  matchAny,
  matchNot,
  spansDays,
} from './conditions';
import type { Rule } from './rule';

const mayBeAboutWeight = isAbout('weightKg', null);

/** Questions about the body and the goal, which have no period. */
export const BODY_RULES: Rule[] = [
  ['bodyMassIndex', 'what is my BMI', hasCue('bodyMassIndex')],
  [
    'weightStall',
    'why am I not losing',
    hasCue('weightStall'),
    isAbout('weightKg', 'fatGrams', 'kcal', null),
  ],
  [
    'weightStall',
    'my weight is stuck',
    hasCue('stall'),
    matchAny(isAboutWeight, matchAll(hasOnlyCues, lacksCue('strength'))),
  ],
  ['weightStall', 'why is my weight going up', hasCue('why'), hasCue('trend', 'weightChange'), isAboutWeight],
  [
    'expenditure',
    'how many calories do I burn',
    hasCue('expenditure'),
    isAbout('kcal', 'weightKg', null),
    hasNoSubject,
  ],
  [null, 'how many calories do dancers burn', hasCue('expenditure')],
  [
    'goalDate',
    'when will I reach my goal',
    hasCue('when'),
    hasCue('reach', 'target'),
    mayBeAboutWeight,
    lacksCue('latest', 'met', 'exceeded', 'best', 'worst'),
  ],
  [
    'goalDate',
    'will I get there by summer',
    hasCue('reach'),
    isQuestion,
    hasOnlyCues,
    lacksCue('remaining', 'eat', 'met', 'howManyDays', 'frequency', 'past', 'permission', 'help'),
  ],
  [
    'goalDate',
    'how many weeks to go',
    hasCue('reach'),
    hasNoMetric,
    hasCue('target', 'howMuch'),
    lacksCue('eat', 'howManyDays', 'frequency', 'exceeded'),
    matchNot(hasPeriod),
  ],
  ['goalDate', 'how many kilos to go', isAboutWeight, hasCue('reach', 'target', 'remaining')],
];

export const WEIGHT_RULES: Rule[] = [
  [
    'weightChange',
    'how much have I lost',
    hasCue('weightChange'),
    mayBeAboutWeight,
    lacksCue('howTo', 'need'),
  ],
  ['weightChange', 'weight trend', isAboutWeight, hasCue('trend', 'more'), lacksCue('howTo', 'need')],
  ['weightChange', 'any progress?', hasCue('trend'), hasOnlyCues, lacksCue('diary', 'howTo', 'review')],
  ['weightChange', 'my weight this month', isAboutWeight, spansDays],
  [
    'currentWeight',
    'what do I weigh',
    isAboutWeight,
    matchAny(hasOnlyKnownWords, matchAll(hasNoSubject, isPersonal)),
    lacksCue('howTo', 'why', 'need', 'frequency', 'eat', 'negation'),
  ],
  [null, 'how much does an elephant weigh', isAboutWeight],
];
