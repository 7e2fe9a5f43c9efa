import { ENGLISH_VOICE } from './vocabulary/english';
import { RUSSIAN_VOICE } from './vocabulary/russian';
import type { CommandWord } from './vocabulary/voiceGrammar';
import { replaceSynonyms } from '../coach/normalizeMessage';
import { createPhraseFinder, createSynonymReplacer } from '../coach/phraseMatching';
import { listGrammarParts } from '../coach/vocabulary/grammars';
import type { Locale } from '../language/locale';
import { createPhraseReader } from '../language/phraseReader';
import { findSpans, type Reader, removeSpans, type Span } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import { type Quantity, readQuantity } from '../language/readQuantity';
import { type Token, tokenizeText } from '../language/tokenize';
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

const replaceVoiceSynonyms = createSynonymReplacer([ENGLISH_VOICE.synonyms, RUSSIAN_VOICE.synonyms]);
const findAmountInterruptions = createPhraseFinder(
  ENGLISH_VOICE.amountInterruptions,
  RUSSIAN_VOICE.amountInterruptions,
);
const readCommandWord = createPhraseReader<CommandWord>([
  ENGLISH_VOICE.words,
  RUSSIAN_VOICE.words,
  { filler: listGrammarParts('padding').join(',') },
]);
/** These can be in any command. */
const IGNORED_WORDS: readonly CommandWord[] = ['filler', 'iAm'];

export function scanCommand(text: string, { locale, today }: CommandContext): ScannedCommand {
  const allTokens = replaceVoiceSynonyms(replaceSynonyms(tokenizeText(text, locale)));
  const tokens = removeSpans(allTokens, findAmountInterruptions(allTokens)).filter(
    (token) => token.kind !== 'symbol' || token.text === '×',
  );
  const words = findSpans(tokens, readCommandWord);
  // The "can" of "can you" is no unit.
  const phrases = words.filter(({ start, end }) => end - start > 1);
  const readOutsidePhrases: Reader<Quantity> = (_, index) =>
    phrases.some(({ start, end }) => start <= index && index < end) ? null : readQuantity(tokens, index);
  const quantities = findSpans(tokens, readOutsidePhrases).filter(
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
        ...words.filter(({ value }) => IGNORED_WORDS.includes(value) || names.includes(value)),
      ]),
  };
}
