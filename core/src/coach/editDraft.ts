import { type EntryDraft, type ExchangeAddress, findReply, putReply, selectExchanges } from './chatMessage';
import { createFoodEntry, entryRecordType } from '../diary/entry';
import type { Food } from '../food/food';
import { keepAmount } from '../meals/correctMealDraft';
import type { DraftLine } from '../meals/mealDraft';
import { type DiaryRecord, putRecord, type RecordChange } from '../records/diaryRecord';

/** Lists the change that sets `fields` of the draft at `address`, or none unless that draft is open. */
export function updateOpenDraft(
  records: readonly DiaryRecord[],
  address: ExchangeAddress,
  fields: Partial<EntryDraft>,
): RecordChange[] {
  const reply = findReply(records, address.id);
  if (reply?.entryDraft?.status !== 'open') return [];

  const draft = { ...reply.entryDraft, ...fields };
  // The alternatives are most of a draft's size, and only an open draft offers them.
  const lines =
    draft.status === 'open' ? draft.lines : draft.lines.map((line) => ({ ...line, alternatives: [] }));
  return [putReply(address, { ...reply, entryDraft: { ...draft, lines } })];
}

/** Lists the changes that log the draft at `address`, or none unless that draft is open. */
export function logOpenDraft(
  records: readonly DiaryRecord[],
  address: ExchangeAddress,
  now: number,
): RecordChange[] {
  const exchange = selectExchanges(records).find(({ id }) => id === address.id);
  const draft = exchange?.reply?.entryDraft;
  if (exchange === undefined || draft?.status !== 'open' || draft.lines.length === 0) return [];

  const entries = draft.lines.map(({ food, amount, occasion }, index) => {
    const { date, slot } = occasion ?? draft;
    // Adding `index` to the time keeps the entries in the draft's order.
    const entry = createFoodEntry(
      { food, amount, slot, createdVia: exchange.question.inputMethod },
      now + index,
    );
    // The id follows from the message, so a draft that is confirmed on two devices is logged once.
    return putRecord(entryRecordType, { id: `${address.id}:${index}`, date }, entry);
  });
  return [...entries, ...updateOpenDraft(records, address, { status: 'logged' })];
}

/** Puts `food` in place of the line's own, which becomes an alternative. */
export function swapLineFood(line: DraftLine, food: Food): DraftLine {
  const alternatives = [line.food, ...line.alternatives].filter(({ id }) => id !== food.id);
  return keepAmount({ ...line, food, alternatives, isApproximate: false }, line);
}
