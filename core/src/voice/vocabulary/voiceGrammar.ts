import type { EntryBlockKind } from '../../blocks/dayPlan';
import type { Vocabulary } from '../../language/phraseReader';
import type { ScreenName } from '../voiceCommand';

// prettier-ignore
export type CommandWord =
  | 'undo' | 'open' | 'startWorkout' | 'check' | 'done' | 'log' | 'drank' | 'water' | 'weight' | 'set' | 'reps'
  | 'performed' | 'times' | 'seconds' | 'minutes' | 'question' | 'filler';

/** One language's words for voice commands, in the phrase syntax of `Vocabulary`. */
export interface VoiceGrammar {
  words: Required<Vocabulary<CommandWord>>;
  screens: Required<Vocabulary<ScreenName>>;
  blocks: Required<Vocabulary<EntryBlockKind>>;
}
