import { joinSpokenNumbers } from './spokenNumber';
import { listVoiceParts } from './vocabulary/grammars';
import { replaceSynonyms } from '../coach/normalizeMessage';
import { createPhraseFinder, createSynonymReplacer } from '../coach/phraseMatching';
import { applyCorrection, removeRejected } from '../coach/selfCorrection';
import { listGrammarParts } from '../coach/vocabulary/grammars';
import type { Locale } from '../language/locale';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { findSpans, type Reader, removeSpans } from '../language/reader';
import { readNumber } from '../language/readNumber';
import { createDayReader } from '../language/readOccasion';
import { type Quantity, readQuantity } from '../language/readQuantity';
import { type Token, tokenizeText } from '../language/tokenize';
import type { LocalDate } from '../time/localDate';

const replaceVoiceSynonyms = createSynonymReplacer(listVoiceParts('synonyms'));
const findAmountInterruptions = createPhraseFinder(...listVoiceParts('amountInterruptions'));
const findCorrectionMarkers = createPhraseFinder(
  ...listGrammarParts('corrections'),
  ...listVoiceParts('corrections'),
);
const skipClockPrefix = createPhraseSkipper(...listVoiceParts('clockPrefixes'));
const skipClockSuffix = createPhraseSkipper(...listVoiceParts('clockSuffixes'));
export const readScreen = createPhraseReader(listVoiceParts('screens'));
export const readBlockKind = createPhraseReader(listVoiceParts('blocks'));

const readMeasure: Reader<Quantity> = (tokens, start) => {
  const quantity = readQuantity(tokens, start);
  if (quantity === null || quantity.value.unit === null) return null;
  // "Of" stays where it is, before the name of the drink.
  return { ...quantity, end: quantity.end - Number(tokens[quantity.end - 1]?.text === 'of') };
};

/** Reads "at 3 pm", "at 7:30 am" or "в 10 утра". */
const readClockTime: Reader<null> = (tokens, start) => {
  const hourIndex = skipClockPrefix(tokens, start);
  const hour = hourIndex > start ? readNumber(tokens, hourIndex) : null;
  if (hour === null) return null;
  const suffixIndex = tokens[hour.end]?.text === ':' ? hour.end + 2 : hour.end;
  const end = skipClockSuffix(tokens, suffixIndex);
  return end > suffixIndex ? { value: null, start, end } : null;
};

/** Returns the tokens of what the speaker meant: in standard words, with whole numbers, and with a slip corrected. */
export function normalizeTranscript(text: string, locale: Locale, today: LocalDate): Token[] {
  const spokenTokens = replaceVoiceSynonyms(replaceSynonyms(tokenizeText(text, locale)));
  const asides = [...findAmountInterruptions(spokenTokens), ...findSpans(spokenTokens, readClockTime)];
  const tokens = joinSpokenNumbers(removeSpans(spokenTokens, asides));
  const readers = [readMeasure, readNumber, createDayReader(today), readBlockKind, readScreen];
  const correctedTokens = applyCorrection(tokens, findCorrectionMarkers(tokens), readers);
  return removeRejected(correctedTokens, readers).filter(
    ({ kind, text }) => kind !== 'symbol' || text === '×',
  );
}
