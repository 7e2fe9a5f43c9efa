import { ENGLISH_VOICE } from './vocabulary/english';
import { RUSSIAN_VOICE } from './vocabulary/russian';
import type { CommandWord } from './vocabulary/voiceGrammar';
import type { Locale } from '../language/locale';
import { createPhraseReader } from '../language/phraseReader';
import { excludeOverlaps, findSpans, removeSpans, type Span } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import { type Quantity, readQuantity } from '../language/readQuantity';
import { type Token, tokenize } from '../language/tokenize';
import type { LocalDate } from '../time/localDate';
import type { UnitSystem } from '../units/units';
import type { LibraryExercise } from '../workouts/ownExercise';

export interface CommandContext {
  locale: Locale;
  /** Decides what a number without a unit means. */
  unitSystem: UnitSystem;
  today: LocalDate;
  findExercise: (name: string) => LibraryExercise | undefined;
  /** The titles of the user's own blocks today. */
  blockTitles: readonly string[];
}

export interface ScannedCommand {
  tokens: Token[];
  words: Span<CommandWord>[];
  quantities: Span<Quantity>[];
  date: LocalDate;
  hasWord: (...words: CommandWord[]) => boolean;
  /** Lists the tokens that are not a quantity, a time, a filler or one of `words`. */
  listOtherTokens: (...words: CommandWord[]) => Token[];
}

const readCommandWord = createPhraseReader([ENGLISH_VOICE.words, RUSSIAN_VOICE.words]);

export function scanCommand(text: string, { locale, today }: CommandContext): ScannedCommand {
  const tokens = tokenize(text, locale).filter((token) => token.kind !== 'symbol' || token.text === '×');
  const words = findSpans(tokens, readCommandWord);
  // The "can" of "can you" is no unit.
  const phrases = words.filter(({ start, end }) => end - start > 1);
  const quantities = excludeOverlaps(findSpans(tokens, readQuantity), phrases).filter(
    ({ value }) => value.notation !== 'implied' || value.unit !== null,
  );
  const { days, dayParts } = findOccasionSpans(tokens, today);

  return {
    tokens,
    words,
    quantities,
    date: days[0]?.value ?? today,
    hasWord: (...names) => words.some(({ value }) => names.includes(value)),
    listOtherTokens: (...names) =>
      removeSpans(tokens, [
        ...quantities,
        ...days,
        ...dayParts,
        ...words.filter(({ value }) => value === 'filler' || names.includes(value)),
      ]),
  };
}
