import { orderBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { intentSchema } from './intent';
import { cardSchema } from './reply';
import { mealDraftSchema } from '../meals/mealDraft';
import type { DayIndex, IndexBucket } from '../records/dayIndex';
import {
  defineRecordType,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';
import { type LocalDate, type LocalMonth, MS_PER_HOUR } from '../time/localDate';

/** After this long, "two eggs" is a new meal and no longer a correction of a draft that has eggs. */
const DRAFT_CORRECTION_WINDOW_MS = MS_PER_HOUR;

const userMessageSchema = z.object({
  role: z.literal('user'),
  text: z.string(),
  at: z.int(),
  inputMethod: z.enum(['chat', 'voice']),
});
export type UserMessage = z.infer<typeof userMessageSchema>;

const entryDraftSchema = mealDraftSchema.extend({
  status: z.enum(['open', 'logged', 'discarded', 'replaced']),
});
export type EntryDraft = z.infer<typeof entryDraftSchema>;

const coachMessageSchema = z.object({
  role: z.literal('coach'),
  /** Emphasis is marked with `**`. */
  text: z.string(),
  /** The first sentence without marks, to be spoken or shown on a watch. */
  shortText: z.string(),
  at: z.int(),
  entryDraft: entryDraftSchema.nullable(),
  // A card or an intent that a later version adds must not make a synced day unreadable.
  card: cardSchema.nullable().catch(null),
  intent: intentSchema.nullable().catch(null),
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;

export const chatMessageRecordType = defineRecordType<UserMessage | CoachMessage>(
  'chatMessage',
  z.discriminatedUnion('role', [userMessageSchema, coachMessageSchema]),
);

/** The id and the date of the user's message. */
export interface ExchangeAddress {
  id: string;
  date: LocalDate;
}

/** A message of the user with the coach's reply, which is null until one has arrived. */
export interface Exchange extends ExchangeAddress {
  question: UserMessage;
  reply: CoachMessage | null;
}

// The id follows from the question's, so a reply that arrives twice is one record.
function getReplyId(questionId: string): string {
  return `${questionId}:reply`;
}

export function putQuestion(address: ExchangeAddress, question: UserMessage): RecordChange {
  return putRecord(chatMessageRecordType, address, question);
}

export function putReply({ id, date }: ExchangeAddress, reply: CoachMessage): RecordChange {
  return putRecord(chatMessageRecordType, { id: getReplyId(id), date }, reply);
}

export function findReply(records: readonly DiaryRecord[], questionId: string): CoachMessage | null {
  const message = findRecord(records, chatMessageRecordType, getReplyId(questionId))?.data;
  return message?.role === 'coach' ? message : null;
}

/** Returns the exchanges in `records`, the latest first. */
export function selectExchanges(records: readonly DiaryRecord[]): Exchange[] {
  const messages = selectRecords(records, chatMessageRecordType);
  const messagesById = new Map(messages.map(({ id, data }) => [id, data]));
  const exchanges = messages.flatMap(({ id, date, data }) => {
    const reply = messagesById.get(getReplyId(id));
    return data.role === 'user' && date !== null
      ? [{ id, date, question: data, reply: reply?.role === 'coach' ? reply : null }]
      : [];
  });
  return orderBy(exchanges, [({ question }) => question.at], ['desc']);
}

/** Returns the exchange whose draft a message sent at `now` can correct. `exchanges` are the latest first. */
export function findCorrectableExchange(exchanges: readonly Exchange[], now: number): Exchange | null {
  const exchange = exchanges.find(({ reply }) => reply?.entryDraft);
  const isOpen =
    exchange?.reply?.entryDraft?.status === 'open' && now - exchange.reply.at < DRAFT_CORRECTION_WINDOW_MS;
  return isOpen ? exchange : null;
}

/** The number of messages on each date, in one bucket a year. */
export const chatIndex: DayIndex<number> = {
  name: 'chatMessageCounts',
  schema: z.int(),
  getValues: (records, date) => {
    const messageCount = selectRecords(records, chatMessageRecordType).length;
    return messageCount === 0 ? {} : { [date.slice(0, 4)]: messageCount };
  },
};

export function listChatBuckets(diaryMonths: readonly LocalMonth[]): string[] {
  return uniq(diaryMonths.map((month) => month.slice(0, 4)));
}

/** Lists the fewest of the latest dates that hold `messageCount` messages, the latest first. */
export function listLatestChatDates(countsByDate: IndexBucket<number>, messageCount: number): LocalDate[] {
  const dates: LocalDate[] = [];
  let listedCount = 0;
  for (const date of Object.keys(countsByDate).sort().reverse()) {
    if (listedCount >= messageCount) break;
    dates.push(date);
    listedCount += countsByDate[date] ?? 0;
  }
  return dates;
}
