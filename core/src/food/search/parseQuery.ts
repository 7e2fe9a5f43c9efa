import { createPhrase, isStopWord, NEGATION_MARK } from './phrase';
import { isDescriptor, listRelatedStems } from './relatedWords';
import { isNumberWord, splitWords } from '../../language/normalizeText';
import { stemWord } from '../../language/stemWord';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 10;
const HEAD_TERM_WEIGHT = 1.5;

/** How well a word of a name answers a word of the query. */
export const MATCH_STRENGTHS = {
  exact: 1,
  inflected: 0.87,
  related: 0.78,
  closeSpelling: 0.75,
  distantSpelling: 0.6,
  prefix: 0.6,
};

/** While `typing`, any word may be cut short. A `finished` phrase has whole words. */
export type QueryMode = 'typing' | 'finished';

export interface QueryTerm {
  word: string;
  stem: string;
  /** The term also matches the words that start with this text. */
  prefix: string | null;
  /** The stems that the term matches, each with its value of `MATCH_STRENGTHS`. */
  strengthsByStem: ReadonlyMap<string, number>;
  /** A food that lacks an optional term still matches, with a lower score. */
  isOptional: boolean;
  weight: number;
}

export function createTerm(word: string, prefix: string | null, weight: number): QueryTerm {
  const stem = stemWord(word);
  const strengthsByStem = new Map(
    listRelatedStems(stem).map((related) => [related, MATCH_STRENGTHS.related]),
  );
  strengthsByStem.set(stem, MATCH_STRENGTHS.inflected);
  const isOptional = isDescriptor(stem) || isStopWord(word) || word.startsWith(NEGATION_MARK);
  return { word, stem, prefix, strengthsByStem, isOptional, weight };
}

export function parseQuery(query: string, mode: QueryMode): QueryTerm[] {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const { words, headIndex } = createPhrase(text);
  const unfinishedWord = mode === 'typing' && !/[\s%]$/.test(text) ? splitWords(text).at(-1) : undefined;
  // "on" may be on its way to "onion".
  if (unfinishedWord !== undefined && isStopWord(unfinishedWord)) words.push(unfinishedWord);

  function getPrefix(word: string): string | null {
    // "3%" finds "3.2%" and not "30%".
    if (isNumberWord(word) && word !== unfinishedWord) return `${word}.`;
    return mode === 'typing' ? word : null;
  }

  const terms = words
    .slice(0, MAX_TERM_COUNT)
    .map((word, index) => createTerm(word, getPrefix(word), index === headIndex ? HEAD_TERM_WEIGHT : 1));
  return terms.every((term) => term.isOptional)
    ? terms.map((term) => ({ ...term, isOptional: false }))
    : terms;
}

/** Returns a term that no longer matches the start of a longer word. */
export function requireWholeWord(term: QueryTerm): QueryTerm {
  return isNumberWord(term.word) ? term : { ...term, prefix: null };
}
