import type { EntryBlockKind } from '../../blocks/dayPlan';
import type { Vocabulary } from '../../language/phraseReader';
import type { ScreenName } from '../voiceCommand';

// prettier-ignore
export type CommandWord =
  | 'undo' | 'open' | 'show' | 'start' | 'check' | 'done' | 'log' | 'drank' | 'water' | 'weight' | 'iAm'
  | 'was' | 'set' | 'reps' | 'performed' | 'took' | 'times' | 'each' | 'with' | 'plus' | 'and' | 'stone'
  | 'seconds' | 'minutes' | 'question' | 'negation' | 'no' | 'filler';

/** One language's words for voice commands, in the phrase syntax of `Vocabulary`. The coach's synonyms and padding apply too. */
export interface VoiceGrammar {
  synonyms: Vocabulary<string>;
  /** Words that can split an amount, and are dropped: "two more glasses". */
  amountInterruptions: string;
  /** What joins a whole number to its decimals: "62 и 5". */
  decimalLinks: string;
  trailingHalves: string;
  /** What stands before and after a time of day, which no command uses: "at 3 pm". */
  clockPrefixes: string;
  clockSuffixes: string;
  /** These correct a slip in a command, besides the coach's, but mean other things in a message. */
  corrections: string;
  words: Required<Vocabulary<CommandWord>>;
  screens: Required<Vocabulary<ScreenName>>;
  blocks: Required<Vocabulary<EntryBlockKind>>;
  /** The short names of common exercises, by their ids. The search would find another exercise first. */
  exerciseAliases: Vocabulary<string>;
}
