import { isWeight, type MealElement, type MealQuantity } from './mealElement';
import type { NameWord } from './nameWord';
import type { Span } from '../../language/reader';
import { readNumber } from '../../language/readNumber';
import { followsDash, joinTokens, type Token } from '../../language/tokenize';
import { interpretTrailingQuantity } from '../parseFoodQuery';
import type { Link } from '../vocabulary/mealGrammar';

/** Words with the amounts around them. Only the catalogue can tell whether they name one food or several. */
export interface MealItem {
  words: NameWord[];
  leadingQuantity: Span<MealQuantity> | null;
  trailingQuantity: Span<MealQuantity> | null;
  /** The index of the first word's token. */
  start: number;
}

interface QuantityPart {
  quantity: Span<MealQuantity>;
  link: Link | null;
}

/** The words and amounts between two separators. */
type Phrase = ({ word: NameWord; start: number } | QuantityPart)[];

/** Returns the one amount in "a slice of 30 g", "100 g serving" or "two 330 ml", or null for two amounts. */
function mergeQuantities(
  first: MealQuantity,
  second: MealQuantity,
  followsWord: boolean,
): MealQuantity | null {
  const { isPartitive } = second;
  if (isWeight(second) && !isWeight(first)) {
    const isProduct = second.isFactor || first.unit === null;
    const value = isProduct ? first.value * second.value : second.value;
    return { ...second, value, isFactor: false };
  }
  if (second.isFactor) return { ...first, value: first.value * second.value };
  const isRedundant = second.notation === 'implied' && (first.isPartitive || !followsWord);
  return isRedundant ? { ...first, isPartitive: isPartitive || first.isPartitive } : null;
}

function appendQuantity(phrase: Phrase, quantity: Span<MealQuantity>, link: Link | null): void {
  const last = phrase.at(-1);
  if (link === null && last !== undefined && 'quantity' in last) {
    const merged = mergeQuantities(
      last.quantity.value,
      quantity.value,
      phrase.length > 1 && last.link === null,
    );
    if (merged !== null) {
      last.quantity = { value: merged, start: last.quantity.start, end: quantity.end };
      return;
    }
  }
  phrase.push({ quantity, link });
}

function splitPhrases(tokens: readonly Token[], elements: readonly MealElement[]): Phrase[] {
  let phrase: Phrase = [];
  const phrases = [phrase];
  let pendingLink: Pick<NameWord, 'link' | 'linkText'> = { link: null, linkText: '' };

  function beginPhrase(): void {
    phrase = [];
    phrases.push(phrase);
  }

  for (const { value, start, end } of elements) {
    const elementTokens = tokens.slice(start, end);
    const text = joinTokens(elementTokens);
    if (
      value.kind === 'and' ||
      value.kind === 'with' ||
      value.kind === 'description' ||
      value.kind === 'comma'
    ) {
      pendingLink = { link: value.kind, linkText: text };
      continue;
    }
    if (value.kind === 'quantity') {
      // The article in "from a café" counts nothing.
      if (pendingLink.link === 'description' && value.quantity.notation === 'implied') continue;
      appendQuantity(phrase, { value: value.quantity, start, end }, pendingLink.link);
    } else if (value.kind === 'qualifier') {
      phrase.push({ word: { text: '', tokens: [], link: 'qualifier', linkText: text }, start });
    } else if (value.kind === 'word') {
      if (followsDash(tokens[start])) beginPhrase();
      const percentage = elementTokens.length > 1 ? readNumber(elementTokens, 0) : null;
      const wordText = percentage === null ? text : `${percentage.value}%`;
      phrase.push({ word: { text: wordText, tokens: elementTokens, ...pendingLink }, start });
    } else {
      if (value.kind === 'remark')
        phrases.push([{ word: { text, tokens: [], link: null, linkText: '' }, start }]);
      beginPhrase();
    }
    pendingLink = { link: null, linkText: '' };
  }
  return phrases;
}

/** Whether the amount at `index`, which follows the words of `item`, is theirs and not the next words'. */
function isTrailing(phrase: Phrase, index: number, quantity: MealQuantity, item: MealItem): boolean {
  const isWrittenAfterNames = isWeight(interpretTrailingQuantity(quantity)) || quantity.unit === 'piece';
  if ((quantity.isFactor || quantity.isTotal) && !quantity.isPartitive) return true;
  if (quantity.isPartitive || isWeight(item.leadingQuantity?.value ?? null)) return false;

  const linkIndex = phrase.findIndex(
    (part, partIndex) => partIndex > index && 'quantity' in part && part.link !== null,
  );
  const lastPart = phrase.at(linkIndex < 0 ? -1 : linkIndex - 1);
  const endsWithQuantity = lastPart !== undefined && 'quantity' in lastPart;
  if (isWrittenAfterNames)
    return endsWithQuantity || (item.leadingQuantity === null && !quantity.followsDash);
  const isCounted =
    quantity.notation === 'digits' || (quantity.notation === 'words' && quantity.unit !== null);
  return endsWithQuantity && item.leadingQuantity === null && isCounted;
}

function addWord(items: MealItem[], word: NameWord, start: number, beginsPhrase: boolean): void {
  const item = items.at(-1);
  const continuesItem = item?.trailingQuantity === null && (!beginsPhrase || item.words.length === 0);
  const describesItem = word.link === 'qualifier' || (word.link === 'description' && !beginsPhrase);
  if (item !== undefined && (continuesItem || describesItem)) item.words.push(word);
  else items.push({ words: [word], leadingQuantity: null, trailingQuantity: null, start });
}

/** Removes the dish of "салат из 2 помидоров и огурца", which is logged as its ingredients. */
function removeTitle(items: MealItem[], item: MealItem): void {
  if (isWeight(item.leadingQuantity?.value ?? null)) return;
  if (item.words.length === 1) items.pop();
  else if (item.words.at(-1)?.link === 'and') item.words.pop();
}

function addQuantity(
  items: MealItem[],
  { quantity, link }: QuantityPart,
  phrase: Phrase,
  index: number,
): void {
  const item = items.at(-1);
  const nextPart = phrase[index + 1];
  const precedesName = nextPart !== undefined && 'word' in nextPart && nextPart.word.link === null;
  if (item?.trailingQuantity === null && item.words.some((word) => word.link !== 'qualifier')) {
    if (!precedesName || (index > 0 && link === null && isTrailing(phrase, index, quantity.value, item))) {
      item.trailingQuantity = quantity;
      return;
    }
    if (index > 0 && link === 'description') removeTitle(items, item);
  }
  items.push({ words: [], leadingQuantity: quantity, trailingQuantity: null, start: quantity.start });
}

/** Gives each amount to the words before or after it. An amount that has no words is an item without any. */
export function groupItems(tokens: readonly Token[], elements: readonly MealElement[]): MealItem[] {
  const items: MealItem[] = [];
  for (const phrase of splitPhrases(tokens, elements)) {
    for (const [index, part] of phrase.entries()) {
      if ('word' in part) addWord(items, part.word, part.start, index === 0);
      else addQuantity(items, part, phrase, index);
    }
  }
  return items;
}
