import type { Combinations } from './coachGrammar';
import type { Concern } from '../intent';

/** One language's signs that a message needs a person, in the phrase syntax of `Vocabulary`. */
export interface ConcernGrammar {
  signs: Combinations<Concern>;
  /** Phrases in which a word of a sign means something else. They are removed first. */
  harmless: string;
  /** Words that make a number of calories the intake of a whole day. */
  dailyIntake: string;
  /** Words that make it a difference or one meal instead. */
  partialIntake: string;
  /** Words that make a bare number a limit on eating: "stay under 800 a day". */
  intakeLimit: string;
  /** What is a sign when it lasts for days. */
  notEating: string;
  /** What is a sign when no food follows it. */
  quittingFood: string;
  /** What can follow `notEating` without naming a food. */
  notEatingTails: string;
  /** What is a sign when it is too fast. */
  losing: string;
  /** What is a sign when the weight after it is too low. */
  goalWeight: string;
}
