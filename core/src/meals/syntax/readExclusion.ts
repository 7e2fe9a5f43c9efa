import { readFunctionWord } from './mealElement';
import { isRussianWord } from '../../language/normalizeText';
import { createPhraseSkipper } from '../../language/phraseReader';
import type { Reader } from '../../language/reader';
import { readQuantity } from '../../language/readQuantity';
import { hasRussianAdjectiveEnding } from '../../language/stemWord';
import type { Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

export interface Exclusion {
  /** The first word of what is left out. */
  firstWord: string;
  /** Whether it is something that is added to a food, and so not a part of the food itself. */
  isAdditive: boolean;
}

const MAX_EXCLUDED_WORD_COUNT = 3;

const skipAdditive = createPhraseSkipper(ENGLISH_MEALS.additives, RUSSIAN_MEALS.additives);

/** Returns the index after a list such as "sugar and milk", or `start` when no additive is there. */
function skipAdditives(tokens: readonly Token[], start: number): number {
  const end = skipAdditive(tokens, start);
  const link = end > start ? readFunctionWord(tokens, end) : null;
  if (link?.value !== 'and' && link?.value !== 'description') return end;
  const listEnd = skipAdditives(tokens, link.end);
  return listEnd > link.end ? listEnd : end;
}

/** Returns the index after one name. A Russian name ends at its first noun, and an English one at the next link. */
function skipName(tokens: readonly Token[], start: number): number {
  for (let index = start; index < start + MAX_EXCLUDED_WORD_COUNT; index++) {
    const token = tokens[index];
    const isLinkOrAmount = (readFunctionWord(tokens, index) ?? readQuantity(tokens, index)) !== null;
    if (token?.kind !== 'word' || isLinkOrAmount) return index;
    if (isRussianWord(token.text) && !hasRussianAdjectiveEnding(token.text)) return index + 1;
  }
  return start + MAX_EXCLUDED_WORD_COUNT;
}

/** Reads what was not eaten: "without the skin", "no sugar or milk", "instead of white rice", "без соуса". */
export const readExclusion: Reader<Exclusion> = (tokens, start) => {
  const opening = readFunctionWord(tokens, start);
  if (opening?.value !== 'without') return null;
  const additivesEnd = skipAdditives(tokens, opening.end);
  const isAdditive = additivesEnd > opening.end;
  const end = isAdditive ? additivesEnd : skipName(tokens, opening.end);
  const firstWord = end > opening.end ? (tokens[opening.end]?.text ?? '') : '';
  return { value: { firstWord, isAdditive }, start, end };
};
