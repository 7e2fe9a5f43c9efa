import { chunk, orderBy } from 'es-toolkit';

import { type TermKind, TERMS } from './vocabulary';

/** `start` is inclusive and `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TermMatch extends TextRange {
  kind: TermKind;
}

const LETTERS_PER_ALLOWED_EDIT = 5;
/** A shorter term occurs inside unrelated words, as "fat" does in "sulfate". */
const MIN_INFIX_TERM_LENGTH = 4;
const EDIT_PENALTY = 2.5;

const TERM_ENTRIES = Object.entries(TERMS).flatMap(([kind, phrases]) =>
  phrases.map((phrase) => {
    const term = phrase.replaceAll(' ', '');
    const maxEditCount = Math.floor(term.length / LETTERS_PER_ALLOWED_EDIT);
    // With more pieces than edits, a match leaves one piece intact, which is quick to search for.
    const pieces = chunk([...term], Math.ceil(term.length / (maxEditCount + 1))).map((piece) =>
      piece.join(''),
    );
    return { kind: kind as TermKind, term, maxEditCount, pieces };
  }),
);

/** Returns, for each index of `text`, the least edit distance from `term` to a substring that ends there. */
function calculateSubstringDistances(text: string, term: string): number[] {
  let distances = new Array<number>(text.length + 1).fill(0);
  for (let termIndex = 0; termIndex < term.length; termIndex++) {
    const nextDistances = [termIndex + 1];
    for (let index = 0; index < text.length; index++) {
      const substitution = (distances[index] ?? 0) + (text[index] === term[termIndex] ? 0 : 1);
      nextDistances.push(
        Math.min(substitution, (distances[index + 1] ?? 0) + 1, (nextDistances[index] ?? 0) + 1),
      );
    }
    distances = nextDistances;
  }
  return distances.slice(1);
}

function isWordStart(text: string, index: number): boolean {
  return !/\p{L}/u.test(text.charAt(index - 1));
}

/** Finds the vocabulary in lower-case `text`, in order, despite misread letters and lost spaces. */
export function findTerms(text: string): TermMatch[] {
  const matches: (TermMatch & { score: number })[] = [];
  for (const phrase of text.matchAll(/\D+/g)) {
    const letterMatches = [...phrase[0].matchAll(/\p{L}/gu)];
    const letters = letterMatches.join('');
    const getTextIndex = (letterIndex: number): number =>
      phrase.index + (letterMatches[letterIndex]?.index ?? 0);

    for (const { kind, term, maxEditCount, pieces } of TERM_ENTRIES) {
      if (!pieces.some((piece) => letters.includes(piece))) continue;
      calculateSubstringDistances(letters, term).forEach((editCount, lastIndex) => {
        if (editCount > maxEditCount) return;
        const start = getTextIndex(lastIndex + 1 - term.length + editCount);
        if (term.length < MIN_INFIX_TERM_LENGTH && !isWordStart(text, start)) return;
        matches.push({
          kind,
          start,
          end: getTextIndex(lastIndex) + 1,
          score: term.length - EDIT_PENALTY * editCount,
        });
      });
    }
  }

  const selectedMatches: TermMatch[] = [];
  for (const { score, ...match } of orderBy(matches, ['score'], ['desc'])) {
    if (selectedMatches.every(({ start, end }) => match.end <= start || match.start >= end))
      selectedMatches.push(match);
  }
  return orderBy(selectedMatches, ['start'], ['asc']);
}
