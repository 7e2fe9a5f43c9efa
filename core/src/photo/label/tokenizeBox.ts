import { median, sortBy, windowed } from 'es-toolkit';

import type { Bounds } from './bounds';
import { findQuantities, type QuantityMatch } from './findQuantities';
import { findTerms, type TermMatch, type TextRange } from './findTerms';
import type { RecognizedCharacter, TextBox } from './textBox';

export interface Term extends TermMatch, Bounds {}

export interface Quantity extends QuantityMatch, Bounds {
  kind: 'quantity';
  value: number;
  /** The confidence of the least certain character. */
  confidence: number;
  /** The nearest term before it in the same box. */
  precedingTerm: TermMatch | undefined;
}

export type Token = Term | Quantity;

/** The tokens of one text box, in reading order. */
export interface Segment extends Bounds {
  tokens: Token[];
}

/** Digits further apart than this many times the usual pitch belong to different table cells. */
const CELL_GAP_PITCH_RATIO = 1.9;

export function isQuantity(token: Token): token is Quantity {
  return token.kind === 'quantity';
}

export function hasEnergyUnit({ unit }: Quantity): boolean {
  return unit === 'kcal' || unit === 'kj';
}

function restoreCellGaps(characters: readonly RecognizedCharacter[]): RecognizedCharacter[] {
  const pitch = median(windowed(characters, 2).map(([first, second]) => (second?.x ?? 0) - (first?.x ?? 0)));
  return characters.flatMap((character, index) => {
    const next = characters[index + 1];
    const isCellEnd =
      next !== undefined &&
      /\d\d/.test(character.text + next.text) &&
      next.x - character.x > CELL_GAP_PITCH_RATIO * pitch;
    return isCellEnd ? [character, { ...character, text: ' ' }] : [character];
  });
}

/** Turns the "fat" of "saturated fat" and "fat, saturated", and the "calories" of "calories from fat", into parts. */
function markFatParts(terms: readonly TermMatch[], text: string): TermMatch[] {
  const isQualifiedBy = (term: TermMatch, neighbor: TermMatch | undefined): boolean =>
    neighbor?.kind === 'fatPart' &&
    /^\D{0,6}$/.test(text.slice(Math.min(term.end, neighbor.end), Math.max(term.start, neighbor.start)));
  return terms.map((term, index) => {
    const isPart =
      (term.kind === 'fat' && isQualifiedBy(term, terms[index - 1])) ||
      ((term.kind === 'fat' || term.kind === 'energy') && isQualifiedBy(term, terms[index + 1]));
    return isPart ? { ...term, kind: 'fatPart' } : term;
  });
}

/** Blanks out `ranges`, so that the "Og" of "FatOg" starts a word. */
function maskRanges(text: string, ranges: readonly TextRange[]): string {
  return ranges.reduce(
    (masked, { start, end }) => masked.slice(0, start) + '_'.repeat(end - start) + masked.slice(end),
    text,
  );
}

/** In a right-aligned column, "12 g" stands under the unit of "388 kcal" and not under its digits. */
function extendOverEnergyUnit({ start, end }: TextRange, text: string): TextRange {
  return { start, end: end + (/^\s?[kк]\p{L}{0,2}/u.exec(text.slice(end))?.[0].length ?? 0) };
}

export function tokenizeBox(box: TextBox): Segment {
  const { left, right, y, height } = box;
  const characters = restoreCellGaps(box.characters);
  const text = characters.map((character) => character.text.toLowerCase()).join('');
  const characterWidth = Math.min((right - left) / characters.length, height);
  const getBounds = ({ start, end }: TextRange): Bounds => ({
    left: (characters[start]?.x ?? left) - characterWidth / 2,
    right: (characters[end - 1]?.x ?? right) + characterWidth,
    y,
    height,
  });

  const terms = markFatParts(findTerms(text), text).map((term): Term => ({ ...term, ...getBounds(term) }));
  const maskedText = maskRanges(text, terms);
  const quantities = findQuantities(maskedText).map((match): Quantity => ({
    ...match,
    ...getBounds(extendOverEnergyUnit(match, maskedText)),
    kind: 'quantity',
    value: Number(match.digits),
    confidence: Math.min(
      ...characters
        .slice(match.end - match.digits.length, match.end)
        .map((character) => character.confidence),
    ),
    precedingTerm: terms.findLast((term) => term.end <= match.start),
  }));
  return { left, right, y, height, tokens: sortBy([...terms, ...quantities], ['start']) };
}
