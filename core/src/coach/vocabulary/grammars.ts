import type { CoachGrammar } from './coachGrammar';
import type { EatingGrammar } from './eatingGrammar';
import { ENGLISH_COACH } from './english';
import { ENGLISH_EATING } from './englishEating';
import { RUSSIAN_COACH } from './russian';
import { RUSSIAN_EATING } from './russianEating';

/** Returns one part of the grammar in every language. A message may be in any of them, whatever the app's is. */
export function listGrammarParts<Part extends keyof CoachGrammar>(part: Part): CoachGrammar[Part][] {
  return [ENGLISH_COACH[part], RUSSIAN_COACH[part]];
}

export function listEatingParts<Part extends keyof EatingGrammar>(part: Part): EatingGrammar[Part][] {
  return [ENGLISH_EATING[part], RUSSIAN_EATING[part]];
}
