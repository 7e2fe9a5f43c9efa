import { intersection, isSubset, maxBy } from 'es-toolkit';

import { readNumber } from '../../language/readNumber';
import type { Quantity } from '../../language/readQuantity';
import { joinTokens, type Token, tokenizeText } from '../../language/tokenize';
import type { DraftLine, UnresolvedPart } from '../mealDraft';
import { interpretTrailingQuantity } from '../parseFoodQuery';
import { isWeight } from '../syntax/mealElement';

export function listStems(text: string): string[] {
  return tokenizeText(text, 'en').flatMap(({ kind, stem }) => (kind === 'word' ? [stem] : []));
}

/** Returns the line that shares the most words with `text`, and among equals the one with the fewest others. */
export function findNamedLine(lines: readonly DraftLine[], text: string): DraftLine | undefined {
  const stems = listStems(text);
  const countShared = ({ foodText, food }: DraftLine): number =>
    intersection(stems, listStems(`${foodText} ${food.name.en} ${food.name.ru}`)).length;
  return maxBy(
    lines.filter((line) => countShared(line) > 0),
    (line) => countShared(line) + 1 / (1 + listStems(line.foodText).length),
  );
}

/** Returns the line that "it" means: the last one that is weighed, or counted, as `quantity` is. */
export function findImpliedLine(
  lines: readonly DraftLine[],
  quantity: Quantity | null,
): DraftLine | undefined {
  if (quantity === null) return lines.length === 1 ? lines[0] : undefined;
  const isWeighed = isWeight(interpretTrailingQuantity(quantity));
  return (
    lines.findLast(({ amount }) =>
      isWeighed ? amount.count === null : (amount.count?.quantity ?? 1) !== 1,
    ) ?? lines.at(-1)
  );
}

/** Finds a line by its food, or by its amount as in "150, not 200". */
export function findTargetLine(lines: readonly DraftLine[], target: readonly Token[]): DraftLine | undefined {
  const value = readNumber(target, 0)?.value ?? null;
  return (
    findNamedLine(lines, joinTokens(target)) ??
    lines.find(({ amount }) => amount.grams === value || amount.count?.quantity === value)
  );
}

/** Returns the unresolved part that has every word of `text`. */
export function findNamedPart(parts: readonly UnresolvedPart[], text: string): UnresolvedPart | undefined {
  const stems = listStems(text);
  return parts.find((part) => stems.length > 0 && isSubset(listStems(part.text), stems));
}
