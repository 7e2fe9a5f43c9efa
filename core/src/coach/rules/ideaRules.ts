import {
  countsMetric,
  hasCue,
  hasNoMetric,
  hasNutrient,
  hasOnlyCues,
  hasSlot,
  isAbout,
  isAboutFood,
  isGeneral,
  lacksCue,
  matchAny,
  matchNot,
  spansDays,
} from './conditions';
import type { Rule } from './rule';

const isAboutDesirableNutrient = isAbout('proteinGrams', 'fiberGrams');
const looksAhead = lacksCue('past', 'eaten');

/** Requests for something to eat. */
export const IDEA_RULES: Rule[] = [
  [
    'richFoods',
    'high protein foods',
    hasCue('rich'),
    isAboutDesirableNutrient,
    hasCue('ideas', 'suggest', 'whichFoods'),
    looksAhead,
  ],
  [
    'mealIdeas',
    'something low in calories',
    hasCue('light'),
    matchAny(hasCue('whichFoods', 'ideas', 'suggest', 'whichMeal'), hasSlot, hasOnlyCues),
    looksAhead,
  ],
  [
    'richFoods',
    'how do I get more fibre',
    hasCue('rich'),
    hasNutrient,
    looksAhead,
    lacksCue('whichDay', 'need', 'why', 'compare'),
    matchNot(spansDays),
  ],
  [
    'richFoods',
    'which foods have protein',
    hasCue('whichFoods'),
    isAboutDesirableNutrient,
    isGeneral,
    lacksCue('sources', 'eaten'),
  ],
  [
    'richFoods',
    'protein ideas',
    hasCue('ideas', 'suggest'),
    isAboutDesirableNutrient,
    lacksCue('target', 'howMuch'),
  ],
  [
    null,
    'how many calories should lunch be',
    hasCue('howMuch'),
    hasCue('need'),
    hasSlot,
    lacksCue('remaining'),
  ],
  ['mealIdeas', 'what should I eat', hasCue('ideas'), isAboutFood],
  [
    'mealIdeas',
    'suggest a dinner',
    hasCue('suggest'),
    matchAny(hasSlot, hasCue('eat', 'whichFoods', 'whichMeal'), hasOnlyCues),
    isAboutFood,
  ],
  [
    'mealIdeas',
    'give me a 500 calorie dinner',
    isAbout('kcal'),
    countsMetric,
    matchAny(hasSlot, hasCue('whichFoods', 'whichMeal')),
    looksAhead,
  ],
  ['mealIdeas', 'plan my dinner', hasCue('plan'), hasSlot, hasNoMetric, looksAhead],
];
