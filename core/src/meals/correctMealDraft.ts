import { createMealDraft } from './createMealDraft';
import {
  findImpliedLine,
  findNamedLine,
  findNamedPart,
  findTargetLine,
  listStems,
} from './drafting/findDraftLine';
import { type Correction, parseCorrections, readConjunction } from './drafting/parseCorrections';
import type { MealContext } from './mealContext';
import type { DraftLine, MealDraft, UnresolvedPart } from './mealDraft';
import { interpretTrailingQuantity } from './parseFoodQuery';
import { isQuestion, parseMeal, tokenizeMessage } from './parseMeal';
import { resolveAmount, resolveLineAmount } from './resolveAmount';
import type { MealItem } from './syntax/groupItems';
import { joinWords } from './syntax/nameWord';
import type { MealSlot } from '../diary/mealSlot';
import { removeSpans } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import type { Quantity } from '../language/readQuantity';
import { joinTokens, type Token } from '../language/tokenize';
import type { LocalDate } from '../time/localDate';

const MAX_CORRECTION_TOKEN_COUNT = 40;

function parseItem(text: string, { locale, today }: MealContext): MealItem | undefined {
  return parseMeal(text, locale, today)?.items[0];
}

function removePart(draft: MealDraft, part: UnresolvedPart): MealDraft {
  return { ...draft, unresolvedParts: draft.unresolvedParts.filter((other) => other !== part) };
}

function appendDraft(draft: MealDraft, { lines, unresolvedParts }: MealDraft): MealDraft {
  return {
    ...draft,
    lines: [...draft.lines, ...lines],
    unresolvedParts: [...draft.unresolvedParts, ...unresolvedParts],
  };
}

/**
 * Turns a part that lacks a usable amount into a line: by its name in "walnuts 20 g", or the first such part
 * for a bare "20 g". Returns null when `correction` gives no amount for any of them.
 */
async function fillPart(
  draft: MealDraft,
  correction: Correction,
  context: MealContext,
): Promise<MealDraft | null> {
  if (correction.kind === 'remove') return null;
  const meal = parseMeal(joinTokens(correction.tokens), context.locale, context.today);
  const [item, ...otherItems] = meal?.items ?? [];
  const quantity = item?.leadingQuantity ?? item?.trailingQuantity ?? null;
  if (meal === null || item === undefined || quantity === null || otherItems.length > 0) return null;

  const parts = draft.unresolvedParts.filter(
    ({ reason }) => reason === 'missingAmount' || reason === 'amountOutOfRange',
  );
  const target = correction.kind === 'change' ? joinTokens(correction.target ?? []) : '';
  const name = target || joinWords(item.words);
  // "Make it 150" is about a line, unless there is none.
  const isBareAmount =
    name === '' && correction.kind === 'change' && (!correction.isExplicit || draft.lines.length === 0);
  const part = isBareAmount ? parts[0] : findNamedPart(parts, name);
  const partWords = part === undefined ? [] : (parseItem(part.text, context)?.words ?? []);
  if (part === undefined || partWords.length === 0) return null;

  const amountText = joinTokens(meal.tokens.slice(quantity.start, quantity.end));
  const filledDraft = await createMealDraft(`${amountText} ${joinWords(partWords)}`, context);
  return filledDraft === null ? null : appendDraft(removePart(draft, part), filledDraft);
}

function replaceLine(draft: MealDraft, line: DraftLine, newLines: readonly DraftLine[]): MealDraft {
  return {
    ...draft,
    lines: draft.lines.flatMap((other) =>
      other === line ? newLines.map((newLine) => ({ ...line, ...newLine })) : [other],
    ),
  };
}

function changeAmount(draft: MealDraft, line: DraftLine, quantity: Quantity, text: string): MealDraft {
  const unit = interpretTrailingQuantity(quantity)?.unit ?? quantity.unit ?? line.amount.count?.unit ?? null;
  const amount = resolveLineAmount(line.food, { ...quantity, unit });
  if (amount !== null) return replaceLine(draft, line, [{ ...line, amount }]);
  return { ...draft, unresolvedParts: [...draft.unresolvedParts, { text, reason: 'amountOutOfRange' }] };
}

/** Gives `newLine` the amount of `line`: the same count of its own portion, or else the same weight. */
export function keepAmount(newLine: DraftLine, { amount }: DraftLine): DraftLine {
  if (amount.count === null) return { ...newLine, amount };
  const quantity: Quantity = {
    value: amount.count.quantity,
    unit: amount.count.unit,
    size: null,
    notation: 'digits',
  };
  return { ...newLine, amount: resolveAmount(newLine.food, quantity) ?? newLine.amount };
}

async function applyChange(
  draft: MealDraft,
  { target, tokens, isExplicit }: Extract<Correction, { kind: 'change' }>,
  context: MealContext,
): Promise<MealDraft | null> {
  const text = joinTokens(tokens);
  const items = parseMeal(text, context.locale, context.today)?.items ?? [];
  const [item] = items;
  if (item === undefined || items.length > 1) return null;
  const quantity = (item.leadingQuantity ?? item.trailingQuantity)?.value ?? null;
  const foodText = item.words.map((word) => word.text).join(' ');

  const impliedLine =
    foodText === '' ? findImpliedLine(draft.lines, quantity) : findImpliedLine(draft.lines, null);
  const line =
    target === null
      ? (findNamedLine(draft.lines, foodText) ?? impliedLine)
      : findTargetLine(draft.lines, target);
  if (line === undefined) return null;

  const lineStems = listStems(`${line.foodText} ${line.food.name.en} ${line.food.name.ru}`);
  const namesSameFood = listStems(foodText).every((stem) => lineStems.includes(stem));
  if (quantity !== null && namesSameFood) return changeAmount(draft, line, quantity, text);
  if (!isExplicit) return null;

  const replacement = await createMealDraft(text, context);
  const [newLine, ...otherLines] = replacement?.lines ?? [];
  if (replacement === null || newLine === undefined) {
    return target === null
      ? null
      : {
          ...draft,
          unresolvedParts: [
            ...draft.unresolvedParts,
            ...(replacement?.unresolvedParts ?? [{ text, reason: 'unknownFood' as const }]),
          ],
        };
  }
  const unresolvedParts = [...draft.unresolvedParts, ...replacement.unresolvedParts];
  return replaceLine({ ...draft, unresolvedParts }, line, [
    quantity === null ? keepAmount(newLine, line) : newLine,
    ...otherLines,
  ]);
}

async function applyRemoval(
  draft: MealDraft,
  target: readonly Token[],
  context: MealContext,
): Promise<MealDraft | null> {
  const part = findNamedPart(draft.unresolvedParts, joinTokens(target));
  if (part !== undefined) return removePart(draft, part);
  const line = findTargetLine(draft.lines, target);
  if (line === undefined) return null;

  // "No sugar" turns tea with sugar into tea.
  const words = parseItem(line.foodText, context)?.words ?? [];
  const additionIndex = words.findIndex(
    ({ link, tokens }) => link !== null && tokens[0]?.stem === target[0]?.stem,
  );
  if (additionIndex <= 0) return replaceLine(draft, line, []);
  const plainDraft = await createMealDraft(
    joinWords(words.filter((_, index) => index !== additionIndex)),
    context,
  );
  const [plainLine, ...otherLines] = plainDraft?.lines ?? [];
  return plainLine === undefined
    ? null
    : replaceLine(draft, line, [keepAmount(plainLine, line), ...otherLines]);
}

async function applyCorrection(
  draft: MealDraft,
  correction: Correction,
  context: MealContext,
): Promise<MealDraft | null> {
  const filledDraft = await fillPart(draft, correction, context);
  if (filledDraft !== null) return filledDraft;
  if (correction.kind === 'change') return applyChange(draft, correction, context);
  if (correction.kind === 'remove') return applyRemoval(draft, correction.target, context);
  const addition = await createMealDraft(joinTokens(correction.tokens), context);
  return addition === null ? null : appendDraft(draft, addition);
}

function moveDraft(draft: MealDraft, date: LocalDate | undefined, slot: MealSlot | undefined): MealDraft {
  const lines = draft.lines.map((line) =>
    line.occasion === undefined
      ? line
      : { ...line, occasion: { date: date ?? line.occasion.date, slot: slot ?? line.occasion.slot } },
  );
  return { ...draft, lines, date: date ?? draft.date, slot: slot ?? draft.slot };
}

/**
 * Returns `draft` with the changes that `text` asks for, or null when any part of `text` is not a correction of it.
 * Throws a RangeError when `text` is longer than `MAX_MEAL_TEXT_LENGTH`.
 */
export async function correctMealDraft(
  draft: MealDraft,
  text: string,
  context: MealContext,
): Promise<MealDraft | null> {
  const tokens = tokenizeMessage(text, context.locale);
  if (tokens.length > MAX_CORRECTION_TOKEN_COUNT || isQuestion(tokens)) return null;

  const { days, slots, dayParts } = findOccasionSpans(tokens, context.today);
  const occasions = [...days, ...slots, ...dayParts];
  const corrections = parseCorrections(removeSpans(tokens, occasions));
  if (occasions.length > 0) {
    // "Dinner, not lunch" names both, and the new one is the one that differs.
    const date = days.find(({ value }) => value !== draft.date)?.value;
    const slot = [...slots, ...dayParts].find(({ value }) => value !== draft.slot)?.value;
    // A day or a slot together with a food is another meal, and "and yesterday" is a follow-up question.
    return corrections.length > 0 || readConjunction(tokens, 0) !== null
      ? null
      : moveDraft(draft, date, slot);
  }

  let correctedDraft = corrections.length > 0 ? draft : null;
  for (const correction of corrections) {
    correctedDraft &&= await applyCorrection(correctedDraft, correction, context);
  }
  return correctedDraft;
}
