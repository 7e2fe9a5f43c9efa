import type { CoachGrammar } from './coachGrammar';
import { ENGLISH_COACH } from './english';
import { RUSSIAN_COACH } from './russian';

/** Returns one part of the grammar in every language. A message may be in any of them, whatever the app's is. */
export function listGrammarParts<Part extends keyof CoachGrammar>(part: Part): CoachGrammar[Part][] {
  return [ENGLISH_COACH[part], RUSSIAN_COACH[part]];
}
