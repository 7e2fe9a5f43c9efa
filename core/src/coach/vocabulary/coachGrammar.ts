import type { Vocabulary } from '../../language/phraseReader';
import type { AdviceTopic, Concern } from '../intent';
import type { Metric } from '../metric';
import type { CalendarPeriodName } from '../period';

/** Words that say what is asked about a metric, a food or an exercise. `intentRules.ts` combines them. */
// prettier-ignore
export type Cue =
  | 'remaining' | 'target' | 'average' | 'total' | 'most' | 'least' | 'best' | 'worst' | 'compare' | 'howManyDays'
  | 'review' | 'streak' | 'eaten' | 'whichFoods' | 'whichMeal' | 'whichDay' | 'sources' | 'frequency' | 'when'
  | 'trend' | 'reach' | 'stall' | 'bodyMassIndex' | 'expenditure' | 'plan' | 'latest' | 'record' | 'strength'
  | 'nutrition' | 'fit' | 'ideas' | 'recipe' | 'rich'
  | 'avoids' | 'allergy' | 'likes' | 'vegetarian' | 'vegan' | 'forget' | 'forgetDiet' | 'forgetAll'
  | 'listFacts' | 'recall' | 'greeting' | 'thanks' | 'help';

/** One language's words for the coach, in the phrase syntax of `Vocabulary`. */
export interface CoachGrammar {
  metrics: Required<Vocabulary<Metric>>;
  cues: Required<Vocabulary<Cue>>;
  topics: Required<Vocabulary<AdviceTopic>>;
  /** "harmless" has the longer phrases in which a word of a concern means something else. */
  concerns: Required<Vocabulary<Concern | 'harmless'>>;
  /** What follows the number in "600 calories a day". */
  dailyKcal: string;
  /** Words that make such a number a difference, and not the day's whole intake. */
  kcalDifferences: string;
  calendarPeriods: Required<Vocabulary<CalendarPeriodName>>;
  recentPrefixes: string;
  timeUnits: Vocabulary<'day' | 'week' | 'month' | 'halfYear' | 'year'>;
  monthPrefixes: string;
  howMuch: string;
  /** Words that tie a nutrient to a food: "calories from pizza". */
  foodPrepositions: string;
  /** What makes a meal look like a question: "can you log two eggs?" */
  loggingRequests: string;
  /** Words that make a question of a message that neither opens as one nor has a question mark. */
  questionMarkers: string;
  firstPerson: string;
  followUpOpeners: string;
  /** Words between two things that are compared. */
  alternatives: string;
  conjunctions: string;
  /** Words that are cut from both ends of a subject. */
  fillers: string;
}
