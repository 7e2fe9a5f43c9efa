import type { Vocabulary } from '../../language/phraseReader';
import type { Metric } from '../metric';
import type { CalendarPeriodName } from '../period';

/** The form of a message. A marker counts wherever it stands, also inside a cue. */
// prettier-ignore
export type Marker =
  | 'question' | 'request' | 'howMuch' | 'when' | 'why' | 'howTo' | 'status' | 'past' | 'eat' | 'drink'
  | 'need' | 'usually' | 'firstPerson' | 'otherPerson' | 'unsupported' | 'hypothetical' | 'omission'
  | 'judgement';

/** A concept that a message mentions. It does not count inside a longer one: "like" in "do not like". */
// prettier-ignore
export type Cue =
  // Targets and statistics.
  | 'remaining' | 'exceeded' | 'target' | 'met' | 'average' | 'total' | 'most' | 'least' | 'best'
  | 'worst' | 'more' | 'compare' | 'howManyDays' | 'whichDay' | 'perDay' | 'split' | 'frequency' | 'latest' | 'review' | 'streak'
  // Food.
  | 'eaten' | 'drunk' | 'diary' | 'whichFoods' | 'whichMeal' | 'sources' | 'nutrition' | 'fit'
  | 'permission' | 'acceptable' | 'ideas' | 'suggest' | 'recipe' | 'rich' | 'light'
  // Weight and training.
  | 'trend' | 'weightChange' | 'reach' | 'stall' | 'weightStall' | 'bodyMassIndex' | 'expenditure' | 'plan'
  | 'record' | 'strength'
  // Memory and small talk.
  | 'avoids' | 'dislikes' | 'allergy' | 'likes' | 'vegetarian' | 'vegan' | 'negation' | 'forget' | 'again'
  | 'everything' | 'listFacts' | 'recall' | 'greeting' | 'thanks' | 'help';

export type PeriodName =
  CalendarPeriodName | 'weekend' | 'lately' | 'allTime' | 'preceding' | 'weekBeforeLast' | 'monthBeforeLast';

export type TimeUnit = 'day' | 'week' | 'fortnight' | 'month' | 'quarter' | 'halfYear' | 'year';

/**
 * The ways to express each key. A way is a list of phrase lists, and a message expresses it when it has
 * a phrase of every list, in any order.
 */
export type Combinations<Key extends string> = Record<Key, string[][]>;

/**
 * One language's words for the coach, in the phrase syntax of `Vocabulary`. Phrases are matched after
 * `synonyms` are replaced and `padding` is removed.
 */
export interface CoachGrammar {
  /** The standard wording of contractions, slang and inflections that `stemWord` does not join. */
  synonyms: Vocabulary<string>;
  /** Words that can stand anywhere and change nothing: "please", "actually". */
  padding: string;
  /** What stands between a slip and what was meant: "protein, I mean fat". */
  corrections: string;
  /** What can open what was meant: "no wait, in pasta". */
  correctionLeadIns: string;
  /** What rules out the thing after it: "yesterday, not today". */
  rejections: string;
  markers: Required<Vocabulary<Marker>>;
  metrics: Required<Vocabulary<Metric>>;
  cues: Required<Vocabulary<Cue>>;
  namedPeriods: Required<Vocabulary<PeriodName>>;
  /** Periods without their noun, which count only at the end of a message: "а на прошлой?" */
  ellipticalPeriods: Vocabulary<PeriodName>;
  recentPrefixes: string;
  timeUnits: Vocabulary<TimeUnit>;
  monthPrefixes: string;
  since: string;
  ago: string;
  rangeStarts: string;
  rangeLinks: string;
  /** What makes the number before it a day of the month. */
  ordinalSuffixes: string;
  /** Times that would be misread as a period: "on Mondays", "the first week of". */
  periodLookalikes: string;
  /** Words of a time that are left when the periods have been read: "at Christmas". */
  unreadTimes: string;
  /** Words that make an unknown word after them the thing that is asked about: "how many", "during". */
  qualifierOpeners: string;
  /** Words that tie a nutrient to a food: "calories from pizza". */
  foodPrepositions: string;
  /** What opens an order to log a meal: "add two eggs". */
  loggingVerbs: string;
  /** What makes a meal look like a question: "can you log two eggs?" */
  loggingRequests: string;
  questionOpeners: string;
  /** What opens a remark about oneself, which asks nothing. */
  statementOpeners: string;
  followUpOpeners: string;
  /** Words between two things that are compared. */
  alternatives: string;
  comparisonPrepositions: string;
  conjunctions: string;
  /** Fillers that can stand inside the name of a food with its amount. */
  nameConnectors: string;
  /** Words for food that no food of the catalogue is named by. */
  generalFoods: string;
  /** The endings of verbs, adjectives and adverbs, separated by spaces. */
  modifierEndings: string;
  /** Function words, which say nothing by themselves. */
  fillers: string;
  /** Common words that do not change the topic. Unlike fillers, they can be part of a name: "big mac". */
  neutralWords: string;
}
