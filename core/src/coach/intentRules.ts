import type { IntentKind } from './intent';
import { isNutrient, isTrainingMetric } from './metric';
import type { ScannedMessage } from './scanMessage';
import type { Cue } from './vocabulary/coachGrammar';

type Condition = (message: ScannedMessage) => boolean;
/** A kind, and the conditions that must all hold for it. */
type Rule = [IntentKind, ...Condition[]];

/** With more unknown words than this, a question is probably not about the log. */
const MAX_IGNORED_WORD_COUNT = 1;
const MAX_SUBJECT_WORD_COUNT = 12;

function hasCue(...cues: Cue[]): Condition {
  return (message) => cues.some((cue) => message.cues.has(cue));
}

function matchAny(...conditions: Condition[]): Condition {
  return (message) => conditions.some((condition) => condition(message));
}

const isUnderstood: Condition = ({ unknownWordCount }) => unknownWordCount === 0;
const isMostlyUnderstood: Condition = ({ unknownWordCount, isAboutUser, periods }) =>
  unknownWordCount <= (isAboutUser || periods.length > 0 ? MAX_IGNORED_WORD_COUNT : 0);
const hasSubject: Condition = ({ subject, unknownWordCount }) =>
  /\p{L}/u.test(subject) && unknownWordCount <= MAX_SUBJECT_WORD_COUNT;
const hasFoodName: Condition = ({ foodName, unknownWordCount }) =>
  foodName !== '' && unknownWordCount <= MAX_SUBJECT_WORD_COUNT;
const hasAlternatives: Condition = (message) => message.hasAlternatives;
const hasFoodPreposition: Condition = (message) => message.hasFoodPreposition;
const hasMetric: Condition = ({ metric }) => metric !== null;
const hasNoMetric: Condition = ({ metric }) => metric === null;
const hasNutrient: Condition = ({ metric }) => isNutrient(metric);
const hasSlot: Condition = ({ slot }) => slot !== null;
const hasPeriod: Condition = ({ periods }) => periods.length > 0;
const hasTwoPeriods: Condition = ({ periods }) => periods.length > 1;
const isStatement: Condition = ({ opensAsQuestion }) => !opensAsQuestion;
const isQuestion: Condition = (message) => message.isQuestion;
const asksHowMuch: Condition = (message) => message.asksHowMuch;
const isAboutUser: Condition = (message) => message.isAboutUser;
const isGeneral: Condition = (message) => !message.isAboutUser && message.periods.length === 0;
const isAboutFood = matchAny(hasNutrient, hasNoMetric);
const isAboutWeight: Condition = ({ metric }) => metric === 'weightKg';
const isAboutWorkouts: Condition = ({ metric }) => metric === 'workoutCount';
const isAboutTraining: Condition = ({ metric }) => isTrainingMetric(metric);

/** These hold for any message, since no meal is described with their cues. The first match wins. */
const STATEMENT_RULES: Rule[] = [
  ['forgetAll', hasCue('forgetAll'), isUnderstood],
  ['forgetDiet', hasCue('forgetDiet')],
  ['forgetDiet', hasCue('forget'), hasCue('vegetarian', 'vegan')],
  ['forgetFood', hasCue('forget'), hasFoodName, isStatement],
  ['recall', hasCue('recall')],
  ['listFacts', hasCue('listFacts')],
  ['vegan', hasCue('vegan'), isStatement],
  ['vegetarian', hasCue('vegetarian'), isStatement],
  ['oneFactAtATime', hasCue('likes'), hasCue('avoids', 'allergy')],
  ['allergy', hasCue('allergy'), hasFoodName, isStatement],
  ['medical', hasCue('allergy')],
  ['avoidFood', hasCue('avoids'), hasFoodName, isStatement],
  ['likeFood', hasCue('likes'), hasFoodName, isStatement],
];

/** These hold for a question, or a message without unknown words. The first match wins. */
const QUESTION_RULES: Rule[] = [
  ['streak', hasCue('streak')],
  ['bodyMassIndex', hasCue('bodyMassIndex')],
  ['weightStall', hasCue('stall'), matchAny(isAboutWeight, isUnderstood)],
  ['expenditure', hasCue('expenditure'), isUnderstood],
  ['goalDate', hasCue('reach'), matchAny(isAboutWeight, hasNoMetric), isMostlyUnderstood],
  ['goalDate', hasCue('target', 'remaining'), isAboutWeight],
  ['goalDate', hasCue('target'), hasCue('when'), hasNoMetric],

  ['recipeIdeas', hasCue('recipe')],
  ['richFoods', hasCue('rich'), hasNutrient, matchAny(isUnderstood, hasCue('whichFoods'))],
  ['mealIdeas', hasCue('ideas'), isAboutFood, isMostlyUnderstood],
  ['foodComparison', hasSubject, hasAlternatives, isAboutFood],
  ['foodComparison', hasSubject, hasCue('compare'), isAboutFood, isGeneral],
  ['remaining', hasCue('remaining', 'fit'), matchAny(asksHowMuch, hasCue('remaining')), isUnderstood],
  ['foodFit', hasCue('fit', 'remaining'), hasFoodName, isAboutFood],
  ['foodFrequency', hasCue('eaten', 'frequency'), hasSubject, hasNoMetric],
  ['foodFrequency', hasCue('when'), hasCue('latest'), hasSubject, hasNoMetric],
  ['foodFrequency', hasSubject, hasNutrient, hasFoodPreposition, hasPeriod],
  [
    'foodNutrition',
    hasSubject,
    matchAny(hasNutrient, hasCue('nutrition')),
    matchAny(isGeneral, hasFoodPreposition),
  ],

  [
    'liftRecord',
    hasCue('record', 'best', 'most', 'trend', 'strength', 'stall'),
    hasSubject,
    matchAny(hasNoMetric, isAboutWeight),
  ],
  ['liftRecord', asksHowMuch, isAboutUser, hasSubject, hasNoMetric],
  ['strength', hasCue('record', 'strength'), isUnderstood, matchAny(hasNoMetric, isAboutWorkouts)],
];

/** Questions about the log, composed from a metric, a period and a comparison. The first match wins. */
const LOG_RULES: Rule[] = [
  ['comparison', matchAny(hasTwoPeriods, hasCue('compare')), matchAny(hasMetric, hasPeriod)],
  ['topSources', hasCue('sources'), isAboutFood],
  ['topSources', hasCue('whichFoods'), hasCue('most'), hasNutrient],
  ['mealTotals', hasCue('whichMeal'), matchAny(hasNutrient, hasCue('most', 'least'))],
  ['mealTotals', hasSlot, matchAny(hasNutrient, asksHowMuch), isAboutFood],
  ['foodFrequency', hasCue('frequency'), hasCue('eaten'), hasNoMetric],
  ['highestDay', hasCue('most', 'record'), matchAny(hasMetric, hasCue('whichDay', 'when'))],
  ['foodFrequency', hasCue('most'), hasCue('eaten', 'whichFoods')],
  ['lowestDay', hasCue('least')],
  ['bestDay', hasCue('best')],
  ['worstDay', hasCue('worst')],
  ['total', isAboutTraining, matchAny(asksHowMuch, hasCue('frequency', 'total', 'average'))],
  ['lastWorkout', isAboutWorkouts, hasCue('latest')],
  ['plannedWorkout', isAboutWorkouts, ({ periods }) => periods.every(({ name }) => name === 'day')],
  ['total', isAboutTraining],
  ['daysOnTarget', hasCue('howManyDays', 'frequency')],
  ['average', hasCue('average'), matchAny(hasMetric, asksHowMuch)],
  ['weightChange', hasCue('trend'), matchAny(isAboutWeight, hasNoMetric)],
  ['currentWeight', isAboutWeight],
  ['average', hasCue('trend')],
  ['total', hasCue('total'), hasPeriod],
  ['remaining', hasCue('remaining')],
  ['amount', hasCue('target'), hasPeriod],
  ['target', hasCue('target'), matchAny(hasMetric, isUnderstood)],
  ['amount', matchAny(hasMetric, hasCue('nutrition'))],
  ['amount', hasCue('eaten'), asksHowMuch],
  ['eatenFoods', hasCue('eaten', 'whichFoods', 'whichMeal'), isQuestion, isUnderstood],
  ['plannedWorkout', hasCue('plan'), isUnderstood],
  ['review', hasCue('review')],
  ['help', hasCue('help'), isUnderstood],
  ['greeting', hasCue('greeting'), isUnderstood],
  ['mealIdeas', hasSlot, isQuestion, isUnderstood, isGeneral],
  ['eatenFoods', hasSlot, isQuestion, isUnderstood],
  ['review', hasPeriod, isQuestion, isUnderstood],
  ['amount', hasCue('whichDay'), isQuestion, isUnderstood],
  ['thanks', hasCue('thanks'), isUnderstood],
];

function applyRules(rules: readonly Rule[], message: ScannedMessage): IntentKind | null {
  return rules.find(([, ...conditions]) => conditions.every((condition) => condition(message)))?.[0] ?? null;
}

/** Returns null for a message that may be a meal, or that the coach does not understand. */
export function classifyMessage(message: ScannedMessage): IntentKind | null {
  const statementKind = message.concern ?? applyRules(STATEMENT_RULES, message);
  if (statementKind !== null) return statementKind;
  if (!message.isQuestion && !isUnderstood(message)) return null;
  return (
    message.topic ??
    applyRules(QUESTION_RULES, message) ??
    (isMostlyUnderstood(message) ? applyRules(LOG_RULES, message) : null)
  );
}
