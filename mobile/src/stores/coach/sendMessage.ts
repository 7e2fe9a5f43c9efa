import { answerWithFixedReply } from '@dayring/core/coach/answerOffline';
import {
  chatMessageRecordType,
  type CoachMessage,
  type Exchange,
  type ExchangeAddress,
  findCorrectableExchange,
  findReply,
  putQuestion,
  putReply,
  type UserMessage,
} from '@dayring/core/coach/chatMessage';
import { coachMessageContract } from '@dayring/core/coach/coachContract';
import { updateOpenDraft } from '@dayring/core/coach/editDraft';
import { removeEmphasis } from '@dayring/core/coach/emphasis';
import { deleteFact, putFact } from '@dayring/core/coach/fact';
import { type Intent, isConcern, MAX_MESSAGE_LENGTH } from '@dayring/core/coach/intent';
import type { Reply } from '@dayring/core/coach/reply';
import { isQuestion, tokenizeMessage } from '@dayring/core/meals/parseMeal';
import { findRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { getLocalDate } from '@dayring/core/time/localDate';
import { Mutex } from 'es-toolkit';

import { buildRequest } from './buildRequest';
import { type CoachDependencies, getUserFormatter } from './coachDependencies';
import { readRecentExchanges } from './readHistory';
import { readIntent } from './readIntent';
import { createReplyFormatter } from '../../locales/replyFormatter';
import { isDiaryCommand, parseCommand, runDiaryCommand } from '../voice/diaryCommands';

const CONTEXT_EXCHANGE_COUNT = 20;

export type OutgoingMessage = Pick<UserMessage, 'text' | 'inputMethod'> & { id: string };

export interface CoachAnswer {
  address: ExchangeAddress;
  message: CoachMessage;
  /** Not empty when the message was a command that changed the diary, such as "I drank a glass of water". */
  undoChanges: RecordChange[];
}

// Messages are answered one at a time, so that a follow-up sees the reply before it.
const answerMutex = new Mutex();

/**
 * Stores the user's message, unless one with its `id` exists. Throws a RangeError when `text` is blank
 * or longer than `MAX_MESSAGE_LENGTH`.
 */
export async function storeQuestion(
  { diary, clock }: CoachDependencies,
  { id, text, inputMethod }: OutgoingMessage,
): Promise<Exchange> {
  const { length } = text.trim();
  if (length === 0 || length > MAX_MESSAGE_LENGTH) {
    throw new RangeError(`text must have 1 to ${MAX_MESSAGE_LENGTH} characters, received ${length}`);
  }
  const storedExchange = (await readRecentExchanges(diary, CONTEXT_EXCHANGE_COUNT)).find(
    (exchange) => exchange.id === id,
  );
  if (storedExchange !== undefined) return storedExchange;

  const question: UserMessage = { role: 'user', text: text.trim(), at: clock.getNow(), inputMethod };
  const address = { id, date: getLocalDate(question.at) };
  await diary.write([putQuestion(address, question)]);
  return { ...address, question, reply: null };
}

function createTextMessage({ clock }: CoachDependencies, sentences: readonly string[]): CoachMessage {
  const shortText = removeEmphasis(sentences[0] ?? '');
  return {
    role: 'coach',
    text: sentences.join(' '),
    shortText,
    at: clock.getNow(),
    entryDraft: null,
    card: null,
    intent: null,
  };
}

function createReplyMessage(
  dependencies: CoachDependencies,
  { date }: Exchange,
  intent: Intent | null,
  reply: Reply,
): CoachMessage {
  const { formatSentence } = createReplyFormatter(getUserFormatter(dependencies), date);
  return {
    ...createTextMessage(dependencies, reply.sentences.map(formatSentence)),
    entryDraft: reply.draft === undefined ? null : { ...reply.draft, status: 'open' },
    card: reply.card ?? null,
    intent: reply.replacesDraft ? null : intent,
  };
}

async function askCoach(dependencies: CoachDependencies, exchange: Exchange): Promise<CoachAnswer> {
  const { diary, api, locale } = dependencies;
  const { text, at } = exchange.question;
  const recentExchanges = await readRecentExchanges(
    diary,
    CONTEXT_EXCHANGE_COUNT,
    (date) => date <= exchange.date,
  );
  const earlierExchanges = recentExchanges.filter(
    ({ question, reply }) => reply !== null && question.at <= at,
  );
  const draftExchange = findCorrectableExchange(earlierExchanges, at);
  const intent = await readIntent(dependencies, text, {
    today: exchange.date,
    previousIntent: earlierExchanges[0]?.reply?.intent ?? null,
  });
  // A draft is most of a request's size, and a question that has an answer does not correct it.
  const mayCorrectDraft = intent === null || !isQuestion(tokenizeMessage(text, locale));
  const openDraft = mayCorrectDraft ? (draftExchange?.reply?.entryDraft ?? null) : null;

  // A pointer to help must not depend on a connection.
  const reply =
    intent !== null && isConcern(intent.kind)
      ? answerWithFixedReply(intent.kind)
      : await api.call(
          coachMessageContract,
          await buildRequest(dependencies, { text, at, intent, openDraft }),
          { expectedUid: diary.ownerId },
        );

  const message = createReplyMessage(dependencies, exchange, intent, reply);
  const draftChanges =
    reply.replacesDraft && draftExchange !== null
      ? updateOpenDraft(await diary.readDay(draftExchange.date), draftExchange, { status: 'replaced' })
      : [];
  const changes = [
    putReply(exchange, message),
    ...draftChanges,
    ...(reply.rememberedFacts ?? []).map(putFact),
    ...(reply.forgottenFactIds ?? []).map(deleteFact),
  ];
  // The chat may have been cleared while the request was on its way.
  await diary.updateDay(exchange.date, (records) =>
    findRecord(records, chatMessageRecordType, exchange.id) === undefined ? [] : changes,
  );
  return { address: exchange, message, undoChanges: [] };
}

async function createAnswer(dependencies: CoachDependencies, exchange: Exchange): Promise<CoachAnswer> {
  const { diary } = dependencies;
  const storedReply = findReply(await diary.readDay(exchange.date), exchange.id);
  if (storedReply !== null) return { address: exchange, message: storedReply, undoChanges: [] };

  const command = await parseCommand(dependencies, exchange.question.text, exchange.date);
  if (command === null || !isDiaryCommand(command)) return askCoach(dependencies, exchange);

  const { text, undoChanges = [] } = await runDiaryCommand(dependencies, command);
  const message = createTextMessage(dependencies, [text]);
  await diary.write([putReply(exchange, message)]);
  return { address: exchange, message, undoChanges };
}

/** Gets and stores the reply to a stored message. When it has one already, that one is returned. */
export async function answerExchange(
  dependencies: CoachDependencies,
  exchange: Exchange,
): Promise<CoachAnswer> {
  await answerMutex.acquire();
  try {
    return await createAnswer(dependencies, exchange);
  } finally {
    answerMutex.release();
  }
}

/** Stores a message and its reply. Sending the same `id` again is a retry, which never doubles either. */
export async function sendCoachMessage(
  dependencies: CoachDependencies,
  outgoingMessage: OutgoingMessage,
): Promise<CoachAnswer> {
  return answerExchange(dependencies, await storeQuestion(dependencies, outgoingMessage));
}
