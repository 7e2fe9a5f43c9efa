import { isNumberWord, isRussianWord, splitWords } from '../../language/normalizeText';
import { hasRussianAdjectiveEnding, stemWord } from '../../language/stemWord';

const ARTICLES = new Set(['a', 'an', 'the']);
const CONJUNCTIONS = new Set(['and', 'n', 'or', 'of', 'и', 'или']);
const PREPOSITIONS = new Set([
  'with',
  'in',
  'on',
  'from',
  'for',
  'с',
  'со',
  'из',
  'в',
  'во',
  'на',
  'по',
  'для',
  'под',
]);
const NEGATIONS = new Set(['without', 'no', 'без']);
/** A comma that is not a decimal separator, or an opening parenthesis. */
const CLAUSE_SEPARATOR = /,(?!\d)|\(/;

/** Marks the word after a negation, so that "sugar" does not find "tea without sugar". */
export const NEGATION_MARK = '_';

/** A name, an alias or a query, reduced to the words that carry meaning. */
export interface Phrase {
  words: string[];
  stems: string[];
  /** The index of the word that says what the food is: "milk" in "chocolate milk, low fat". */
  headIndex: number;
  /** Whether it is another name of the food, which the results do not show. */
  isAlias?: boolean;
}

export function isStopWord(word: string): boolean {
  return PREPOSITIONS.has(word) || CONJUNCTIONS.has(word) || ARTICLES.has(word) || NEGATIONS.has(word);
}

/** The head is the first noun of a Russian clause and the last word of an English one. */
function findHeadIndex(clauseWords: string[]): number {
  const nounIndex = clauseWords.findIndex((word) => isRussianWord(word) && !hasRussianAdjectiveEnding(word));
  return nounIndex >= 0 ? nounIndex : clauseWords.findLastIndex((word) => !isNumberWord(word));
}

export function createPhrase(text: string): Phrase {
  const separatorIndex = text.search(CLAUSE_SEPARATOR);
  const clauses = separatorIndex < 0 ? [text] : [text.slice(0, separatorIndex), text.slice(separatorIndex)];
  const words: string[] = [];
  let firstClauseLength = 0;
  for (const clause of clauses) {
    let isNegated = false;
    for (const word of splitWords(clause)) {
      if (!isStopWord(word)) words.push(isNegated ? NEGATION_MARK + word : word);
      isNegated = NEGATIONS.has(word);
      if (isNegated || PREPOSITIONS.has(word)) firstClauseLength ||= words.length;
    }
    firstClauseLength ||= words.length;
  }
  return { words, stems: words.map(stemWord), headIndex: findHeadIndex(words.slice(0, firstClauseLength)) };
}

/** Returns a phrase for each of `names`, and with a `brand` also one that has the brand in front. */
export function createFoodPhrases(names: readonly string[], brand: string | undefined): Phrase[] {
  const namePhrases = names.map(createPhrase);
  if (brand === undefined) return namePhrases;
  const brandPhrase = createPhrase(brand);
  const brandedPhrases = namePhrases.map(({ words, stems, headIndex }) => ({
    words: brandPhrase.words.concat(words),
    stems: brandPhrase.stems.concat(stems),
    headIndex: brandPhrase.words.length + headIndex,
  }));
  return namePhrases.concat(brandedPhrases);
}

/** Returns the distinct words and stems of `phrases`, which are what the full-text index holds. */
export function listIndexTerms(phrases: readonly Phrase[]): string[] {
  return [...new Set(phrases.flatMap(({ words, stems }) => words.concat(stems)))];
}

/** Returns a key that phrases share when they differ only in word order and endings. */
export function createUnorderedKey(stems: readonly string[]): string {
  return [...stems].sort().join(' ');
}

/** Returns a key that "corn flakes" and "cornflakes" share. */
export function createCompoundKey(words: readonly string[]): string {
  return stemWord(words.join(''));
}
