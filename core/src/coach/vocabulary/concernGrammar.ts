import type { Combinations } from './coachGrammar';
import type { Concern } from '../intent';

/** One language's signs that a message needs a person, in the phrase syntax of `Vocabulary`. */
export interface ConcernGrammar {
  signs: Combinations<Concern>;
  /** Phrases in which a word of a sign means something else. They are removed first. */
  harmless: string;
}
