import { readFunctionWord } from './mealElement';
import { createPhraseSkipper } from '../../language/phraseReader';
import { skipArticle } from '../../language/readNumber';
import { skipPercent } from '../../language/readQuantity';
import { type Token, tokenizeText } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

const skipRemarkWord = createPhraseSkipper(
  ENGLISH_MEALS.remarkWords,
  ENGLISH_MEALS.modifiers,
  RUSSIAN_MEALS.remarkWords,
);

function skipPercentage(tokens: readonly Token[], start: number): number {
  const end = skipPercent(tokens, start + 1);
  return tokens[start]?.kind === 'number' && end > start + 1 ? end : start;
}

/** Whether `text` has no amount, and only words that are known not to be food: "seasoned", "to complement the meal". */
export function isRemark(text: string): boolean {
  const tokens = tokenizeText(text, 'en');
  let start = 0;
  while (start < tokens.length) {
    const end = Math.max(
      skipRemarkWord(tokens, start),
      skipArticle(tokens, start),
      skipPercentage(tokens, start),
      readFunctionWord(tokens, start)?.end ?? start,
    );
    if (end === start) return false;
    start = end;
  }
  return true;
}
