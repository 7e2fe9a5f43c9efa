import type { EntryBlockKind } from '../../blocks/dayPlan';
import type { Vocabulary } from '../../language/phraseReader';
import type { ScreenName } from '../voiceCommand';

// prettier-ignore
export type CommandWord =
  | 'undo' | 'open' | 'show' | 'start' | 'check' | 'done' | 'log' | 'drank' | 'water' | 'weight' | 'iAm' | 'set'
  | 'reps' | 'performed' | 'times' | 'seconds' | 'minutes' | 'question' | 'filler';

/** One language's words for voice commands, in the phrase syntax of `Vocabulary`. The coach's synonyms and padding apply too. */
export interface VoiceGrammar {
  synonyms: Vocabulary<string>;
  /** Words that can split an amount, and are dropped: "two more glasses". */
  amountInterruptions: string;
  words: Required<Vocabulary<CommandWord>>;
  screens: Required<Vocabulary<ScreenName>>;
  blocks: Required<Vocabulary<EntryBlockKind>>;
  /** The short names of common exercises, by their ids. The search would find another exercise first. */
  exerciseAliases: Vocabulary<string>;
}
