import { splitWords } from './normalizeText';
import { stemWord } from './stemWord';

/** Returns a test for texts that have every word of `query`, as a prefix or in another inflection. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const terms = splitWords(query).map((prefix) => ({ prefix, stem: stemWord(prefix) }));
  if (terms.length === 0) return () => true;

  return (text) => {
    const words = splitWords(text);
    return terms.every(({ prefix, stem }) =>
      words.some((word) => word.startsWith(prefix) || (word[0] === prefix[0] && stemWord(word) === stem)),
    );
  };
}
