import { assignTokenRoles, findVocabulary, readMetric } from './findVocabulary';
import { createPhraseFinder, listSpanTokens } from './phraseMatching';
import { createPeriodReader } from './readPeriod';
import { applyCorrection, removeRejected } from './selfCorrection';
import { listGrammarParts } from './vocabulary/grammars';
import type { Reader } from '../language/reader';
import type { Token } from '../language/tokenize';
import type { LocalDate } from '../time/localDate';

const findCorrectionMarkers = createPhraseFinder(...listGrammarParts('corrections'));

/** Returns a reader of consecutive words that pass `isIncluded`. */
function createRunReader(isIncluded: (token: Token) => boolean): Reader<null> {
  const continuesRun = (token: Token | undefined): boolean => token?.kind === 'word' && isIncluded(token);
  return (tokens, start) => {
    let end = start;
    while (continuesRun(tokens[end])) end++;
    return end > start ? { value: null, start, end } : null;
  };
}

/** Leaves only the metric, period, meal or name that the user meant: "protein, I mean fat", "yesterday, not today". */
export function correctMessage(tokens: readonly Token[], today: LocalDate): Token[] {
  const spans = findVocabulary(tokens, today);
  const slotTokens = new Set(listSpanTokens(tokens, spans.slots));
  const readers = [readMetric, createPeriodReader(today), createRunReader((token) => slotTokens.has(token))];
  const readName = createRunReader(assignTokenRoles(tokens, spans).isUnlisted);
  return removeRejected(
    applyCorrection(tokens, findCorrectionMarkers(tokens), [...readers, readName]),
    readers,
  );
}
