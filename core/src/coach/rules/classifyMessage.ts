import { FALLBACK_RULES, TARGET_RULES } from './amountRules';
import {
  hasCue,
  hasFoodPreposition,
  hasMetric,
  hasNoMetric,
  hasNoSubject,
  hasNutrient,
  hasSlot,
  hasTopic,
  isAbout,
  isGeneral,
  isRemark,
  isUnderstood,
  lacksCue,
  matchAll,
  matchAny,
  namesFood,
  namesFoodOrAdditive,
  matchNot,
} from './conditions';
import { IDEA_RULES } from './ideaRules';
import { listsMeal, mayBeMeal } from './mealConditions';
import { MEMORY_RULES } from './memoryRules';
import type { Rule } from './rule';
import { COMPARISON_RULES, EATEN_FOOD_RULES, EXTREME_DAY_RULES, HABIT_RULES } from './statisticRules';
import { SUBJECT_RULES } from './subjectRules';
import { STRENGTH_RULES, WORKOUT_RULES } from './trainingRules';
import { BODY_RULES, WEIGHT_RULES } from './weightRules';
import type { IntentKind } from '../intent';
import type { ScannedMessage } from '../scanMessage';

/** Questions without a subject, composed from a metric, a period and cues. */
const LOG_RULES: Rule[] = [
  [
    'help',
    'what can you do',
    hasCue('help'),
    hasNoSubject,
    hasNoMetric,
    matchNot(hasSlot),
    lacksCue('thanks', 'ideas', 'suggest', 'eat'),
  ],
  ['streak', 'my streak', hasCue('streak')],
  [
    null,
    'how many days did I not train',
    hasCue('omission'),
    lacksCue('weightStall', 'stall', 'remaining', 'ideas', 'suggest', 'met', 'plan', 'latest'),
  ],
  [null, 'is too much protein bad', hasCue('judgement'), hasMetric, isGeneral],
  [
    null,
    'I walked to work',
    isRemark,
    lacksCue(
      'weightStall',
      'stall',
      'ideas',
      'suggest',
      'rich',
      'light',
      'review',
      'plan',
      'thanks',
      'recipe',
    ),
    lacksCue('need', 'total', 'help'),
  ],
  ...BODY_RULES,
  ...IDEA_RULES,
  ...STRENGTH_RULES,
  ...COMPARISON_RULES,
  ...EATEN_FOOD_RULES,
  ...EXTREME_DAY_RULES,
  ...WORKOUT_RULES,
  ...HABIT_RULES,
  ...WEIGHT_RULES,
  ...TARGET_RULES,
  ...FALLBACK_RULES,
];

export const ALL_RULES: readonly Rule[] = [...MEMORY_RULES, ...SUBJECT_RULES, ...LOG_RULES];

/** These have a topic's words, but ask for a figure from the diary. */
const asksForFigure = matchAny(
  hasCue('weightStall'),
  // "How many sets did I do?"
  matchAll(hasCue('howMuch', 'frequency', 'when'), hasCue('past')),
  // "What did I eat before the gym?"
  matchAll(hasTopic('workoutMeals'), hasCue('past'), hasCue('eaten'), lacksCue('need', 'permission')),
  // "How often do I drink alcohol?"
  matchAll(hasCue('frequency'), hasCue('eaten', 'drunk')),
  // "When did I overeat the most?"
  matchAll(hasCue('whichDay', 'when'), hasCue('most', 'least', 'worst')),
  // "How much protein do I need to build muscle?"
  matchAll(
    hasTopic('loseWeight', 'buildMuscle'),
    hasCue('howMuch'),
    hasCue('need', 'target'),
    isAbout('kcal', 'proteinGrams', 'waterMl'),
    lacksCue('howTo'),
  ),
  // "How many calories are in alcohol?"
  matchAll(namesFood, hasNutrient, hasFoodPreposition, hasCue('howMuch')),
);

/** "A banana after cardio" is a meal, and "I keep craving chocolate" is not. */
const isMealWithTopicWord = matchAll(
  mayBeMeal,
  matchAny(namesFood, hasCue('eaten', 'drunk')),
  matchNot(hasTopic('cravings', 'overeating')),
);

function findRule(rules: readonly Rule[], message: ScannedMessage): Rule | undefined {
  return rules.find(([, , ...conditions]) => conditions.every((condition) => condition(message)));
}

/** Returns null for a message that may be a meal, or that the coach does not understand. The first matching rule wins. */
export function classifyMessage(message: ScannedMessage): IntentKind | null {
  if (listsMeal(message) || (message.opensWithLoggingVerb && namesFoodOrAdditive(message))) return null;
  const memoryRule = findRule(MEMORY_RULES, message);
  if (memoryRule !== undefined) return memoryRule[0];

  if (message.topic !== null && !asksForFigure(message) && !isMealWithTopicWord(message))
    return message.topic;
  if (mayBeMeal(message) || hasCue('unsupported', 'otherPerson')(message)) return null;

  const rules = isUnderstood(message) ? [...SUBJECT_RULES, ...LOG_RULES] : SUBJECT_RULES;
  return findRule(rules, message)?.[0] ?? null;
}
