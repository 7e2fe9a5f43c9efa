import { findOfflineAnswer } from '@dayring/core/coach/answerOffline';
import { answerCorrection, answerMeal } from '@dayring/core/coach/answers/mealAnswers';
import { findCorrectableExchange } from '@dayring/core/coach/chatMessage';
import { removeEmphasis } from '@dayring/core/coach/emphasis';
import { MAX_MESSAGE_LENGTH } from '@dayring/core/coach/intent';
import { getLocalDate, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import type { VoiceCommand } from '@dayring/core/voice/voiceCommand';

import type { CommandResult } from './commandResult';
import { parseCommand, runDiaryCommand } from './diaryCommands';
import { getI18n } from '../../locales/i18n';
import { createReplyFormatter } from '../../locales/replyFormatter';
import { buildRequest } from '../coach/buildRequest';
import { type CoachDependencies, getUserFormatter } from '../coach/coachDependencies';
import { readRecentExchanges } from '../coach/readHistory';
import { readIntent } from '../coach/readIntent';
import { startTodayWorkout } from '../workouts/workoutCommands';

/** Away from the chat, the user cannot see the last question, so only a recent one is followed up. */
const FOLLOW_UP_WINDOW_MS = 5 * MS_PER_MINUTE;

export type TranscriptOutcome = ({ kind: 'done' } & CommandResult) | { kind: 'undo' } | { kind: 'forCoach' };

async function runCommand(
  dependencies: CoachDependencies,
  command: VoiceCommand,
): Promise<TranscriptOutcome> {
  const { t } = getI18n(dependencies.locale);
  switch (command.kind) {
    case 'undo':
      return { kind: 'undo' };
    case 'openScreen':
      return { kind: 'done', text: t('voice:replies.opened'), destination: command.screen };
    case 'startWorkout':
      return {
        kind: 'done',
        text: t('voice:replies.workoutStarted'),
        destination: await startTodayWorkout(dependencies),
      };
    default:
      return { kind: 'done', ...(await runDiaryCommand(dependencies, command)) };
  }
}

async function routeMessage(
  dependencies: CoachDependencies,
  text: string,
  now: number,
): Promise<TranscriptOutcome> {
  const { diary, catalog, locale } = dependencies;
  const today = getLocalDate(now);
  const exchanges = (await readRecentExchanges(diary, 1)).filter(
    ({ question }) => now - question.at < FOLLOW_UP_WINDOW_MS,
  );
  const intent = await readIntent(dependencies, text, {
    today,
    previousIntent: exchanges[0]?.reply?.intent ?? null,
  });
  if (intent?.kind === 'help') return { kind: 'done', text: getI18n(locale).t('voice:examples') };

  if (intent === null) {
    // The phone checks for a meal itself, so that noise never leads to a sign-in prompt or the paywall.
    const openDraft = findCorrectableExchange(exchanges, now)?.reply?.entryDraft ?? null;
    const request = await buildRequest(dependencies, { text, at: now, intent, openDraft });
    const mealReply = (await answerCorrection(request, catalog)) ?? (await answerMeal(request, catalog));
    return mealReply === null
      ? { kind: 'done', text: getI18n(locale).t('voice:replies.unknown') }
      : { kind: 'forCoach' };
  }

  const answerQuestion = findOfflineAnswer(intent, today);
  if (answerQuestion === null) return { kind: 'forCoach' };
  const request = await buildRequest(dependencies, { text, at: now, intent, openDraft: null });
  const { formatSentence } = createReplyFormatter(getUserFormatter(dependencies), today);
  const [firstSentence = ''] = answerQuestion({ ...request, ...intent }).sentences.map(formatSentence);
  return { kind: 'done', text: removeEmphasis(firstSentence) };
}

/** Does what is free and offline. The caller undoes the last command, or sends the text to the coach. */
export async function handleTranscript(
  dependencies: CoachDependencies,
  text: string,
): Promise<TranscriptOutcome> {
  if (text.length > MAX_MESSAGE_LENGTH) {
    const { formatNumber, locale } = getUserFormatter(dependencies);
    const lengths = { max: formatNumber(MAX_MESSAGE_LENGTH), length: formatNumber(text.length) };
    return { kind: 'done', text: getI18n(locale).t('coach:composer.tooLong', lengths) };
  }

  const now = dependencies.clock.getNow();
  const command = await parseCommand(dependencies, text, getLocalDate(now));
  return command === null ? routeMessage(dependencies, text, now) : runCommand(dependencies, command);
}
