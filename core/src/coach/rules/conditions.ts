import { sumBy } from 'es-toolkit';

import type { Token } from '../../language/tokenize';
import { isVocabularyWord } from '../correctSpelling';
import type { AdviceTopic } from '../intent';
import { isNutrient, isTrainingMetric, type Metric } from '../metric';
import type { ScannedMessage } from '../scanMessage';
import { splitSubject } from '../subject';
import type { Cue, Marker } from '../vocabulary/coachGrammar';
import { listGrammarParts } from '../vocabulary/grammars';

export type Condition = (message: ScannedMessage) => boolean;

const MAX_UNKNOWN_NAME_WORD_COUNT = 4;

/** An unknown noun usually changes the topic of a message. A verb, an adjective, an adverb or a word of some other phrase seldom does. */
const MODIFIER_WEIGHT = 0.5;
const MODIFIER_ENDINGS = listGrammarParts('modifierEndings').flatMap((endings) => endings.split(' '));

function isModifier(word: Token): boolean {
  return isVocabularyWord(word) || MODIFIER_ENDINGS.some((ending) => word.text.endsWith(ending));
}

function weighUnknownWords({ subject }: ScannedMessage): number {
  return sumBy(subject.unknownWords, (word) => (isModifier(word) ? MODIFIER_WEIGHT : 1));
}

export function hasCue(...cues: (Cue | Marker)[]): Condition {
  return (message) => cues.some((cue) => message.cues.has(cue));
}

export function lacksCue(...cues: (Cue | Marker)[]): Condition {
  return matchNot(hasCue(...cues));
}

export function isAbout(...metrics: (Metric | null)[]): Condition {
  return ({ metric }) => metrics.includes(metric);
}

export function matchAny(...conditions: Condition[]): Condition {
  return (message) => conditions.some((condition) => condition(message));
}

export function matchAll(...conditions: Condition[]): Condition {
  return (message) => conditions.every((condition) => condition(message));
}

export function matchNot(condition: Condition): Condition {
  return (message) => !condition(message);
}

export const hasNoMetric = isAbout(null);
export const hasMetric = matchNot(hasNoMetric);
export const hasNutrient: Condition = ({ metric }) => isNutrient(metric);
export const isAboutFood = matchAny(hasNutrient, hasNoMetric);
export const isAboutTraining: Condition = ({ metric }) => isTrainingMetric(metric);
export const hasSlot: Condition = ({ slot }) => slot !== null;
export const hasPeriod: Condition = ({ periods }) => periods.length > 0;
export const hasTwoPeriods: Condition = ({ periods }) => periods.length > 1;
export const spansDays: Condition = ({ periods }) => periods.some(({ name }) => name !== 'day');
export const hasAlternatives: Condition = (message) => message.hasAlternatives;
export const hasFoodPreposition: Condition = (message) => message.hasFoodPreposition;
export const countsMetric: Condition = ({ metricAmount }) => metricAmount !== null;
export const hasQuestionForm: Condition = (message) => message.hasQuestionForm;
export const hasAmount: Condition = ({ subject }) => subject.amountCount > 0;
export const hasSeveralAmounts: Condition = ({ subject }) => subject.amountCount > 1;

export const namesFood: Condition = ({ subject }) => subject.type === 'food';
export const namesSeveralFoods = matchAll(
  namesFood,
  ({ subject }) => splitSubject(subject.text, 'en').length > 1,
);
export const namesExercise: Condition = ({ subject }) => subject.type === 'exercise';
/** Also holds for a few unknown words, which may be a brand or a rare dish. */
export const mayNameFood = matchAny(
  namesFood,
  ({ subject }) => subject.text !== '' && subject.tokens.length <= MAX_UNKNOWN_NAME_WORD_COUNT,
);
export const hasOnlyKnownWords: Condition = ({ subject }) => subject.text === '';
export const hasNoSubject: Condition = (message) =>
  message.subject.type === null && weighUnknownWords(message) <= MODIFIER_WEIGHT;

export const isQuestion = matchAny(
  hasQuestionForm,
  hasCue('question', 'request', 'howMuch', 'when', 'why', 'howTo', 'permission'),
);
/** Also holds for a polite order, such as "can you stop suggesting fish?" */
export const isStatement = matchAll(
  matchAny((message) => !message.opensAsQuestion, hasCue('request')),
  lacksCue('howMuch', 'why', 'howTo', 'need', 'permission', 'otherPerson'),
);
/** "I walked to work" asks nothing, whatever metric it names. */
export const isRemark = matchAll((message) => message.opensAsStatement, matchNot(isQuestion));
/** Whether the message is about the user's own days, and not about people or things at large. */
export const isPersonal = matchAny(hasCue('firstPerson', 'past'), hasPeriod);

// prettier-ignore
const isOnTopic = matchAny(hasMetric, hasSlot, namesFood, hasCue(
  'eaten', 'drunk', 'whichFoods', 'whichMeal', 'nutrition', 'ideas', 'streak', 'bodyMassIndex', 'weightStall',
));

/** Whether few enough words are unknown. The surer the topic, the more can be ignored. */
export const isUnderstood: Condition = (message) =>
  message.unknownQualifiers.every(isModifier) &&
  weighUnknownWords(message) <= (isOnTopic(message) ? 1 + Number(isPersonal(message)) : MODIFIER_WEIGHT);

export const isAboutWeight = isAbout('weightKg');
export const isAboutWorkouts = isAbout('workoutCount');
export const isGeneral = matchNot(isPersonal);
/** Whether the message is made of cues alone. */
export const hasOnlyCues = matchAll(hasOnlyKnownWords, hasNoMetric);
export const asksNutrition = matchAny(hasNutrient, hasCue('nutrition'));
export const namesSeveralSlots: Condition = (message) => message.namesSeveralSlots;
/** Sugar and salt are read as metrics, but are also foods. */
export const namesFoodOrAdditive = matchAny(
  namesFood,
  matchAll(hasOnlyKnownWords, isAbout('sugarGrams', 'sodiumMilligrams')),
);

export function hasTopic(...topics: AdviceTopic[]): Condition {
  return (message) => topics.some((topic) => topic === message.topic);
}
