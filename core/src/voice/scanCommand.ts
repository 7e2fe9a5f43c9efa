import { normalizeTranscript } from './normalizeTranscript';
import { listVoiceParts } from './vocabulary/grammars';
import type { CommandWord } from './vocabulary/voiceGrammar';
import { listGrammarParts } from '../coach/vocabulary/grammars';
import type { Locale } from '../language/locale';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Reader, removeSpans, type Span } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import { type Quantity, readQuantity } from '../language/readQuantity';
import type { Token } from '../language/tokenize';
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
  /** Whether the command names a day or a part of it. */
  namesTime: boolean;
  hasWord: (...words: CommandWord[]) => boolean;
  /** Lists the tokens that are not a quantity, a time, a filler or one of `words`. */
  listOtherTokens: (...words: CommandWord[]) => Token[];
}

const skipHalf = createPhraseSkipper(...listVoiceParts('trailingHalves'));
const readCommandWord = createPhraseReader<CommandWord>([
  ...listVoiceParts('words'),
  { filler: listGrammarParts('padding').join(',') },
]);
/** These can be in any command. */
const IGNORED_WORDS: readonly CommandWord[] = ['filler', 'iAm', 'was', 'and', 'with'];

/** Also reads a half after the unit: "a litre and a half". */
const readSpokenQuantity: Reader<Quantity> = (tokens, start) => {
  const span = readQuantity(tokens, start);
  if (span === null) return null;
  const end = skipHalf(tokens, span.end);
  return end === span.end ? span : { value: { ...span.value, value: span.value.value + 0.5 }, start, end };
};

export function scanCommand(text: string, { locale, today }: CommandContext): ScannedCommand {
  const tokens = normalizeTranscript(text, locale, today);
  const words = findSpans(tokens, readCommandWord);
  // The "can" of "can you" is no unit.
  const phrases = words.filter(({ start, end }) => end - start > 1);
  const readOutsidePhrases: Reader<Quantity> = (_, index) =>
    phrases.some(({ start, end }) => start <= index && index < end)
      ? null
      : readSpokenQuantity(tokens, index);
  const quantities = findSpans(tokens, readOutsidePhrases).filter(
    ({ value }) => value.notation !== 'implied' || value.unit !== null,
  );
  const { days, dayParts } = findOccasionSpans(tokens, today);

  return {
    tokens,
    words,
    quantities,
    date: days[0]?.value ?? today,
    namesTime: days.length + dayParts.length > 0,
    hasWord: (...names) => words.some(({ value }) => names.includes(value)),
    listOtherTokens: (...names) =>
      removeSpans(tokens, [
        ...quantities,
        ...days,
        ...dayParts,
        ...words.filter(({ value }) => IGNORED_WORDS.includes(value) || names.includes(value)),
      ]),
  };
}
