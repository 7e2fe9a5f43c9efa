import { ApiError, type ApiErrorCode } from '@dayring/core/api/apiError';
import type { Locale } from '@dayring/core/language/locale';
import { findLatestWeightKg, listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { listEntryChanges } from '@dayring/core/widgets/entryChanges';
import {
  type ActionScreen,
  type EntryAction,
  type InboxAction,
  type Outcome,
  outcomeSchema,
  parseInboxAction,
} from '@dayring/core/widgets/inboxAction';
import { Mutex, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { getI18n } from '../../locales/i18n';
import type { ActionInbox } from '../../services/surfaces/surfaces';
import type { CoachDependencies } from '../coach/coachDependencies';
import { confirmDraft, discardDraft } from '../coach/drafts';
import { sendCoachMessage } from '../coach/sendMessage';
import type { DiaryStore } from '../diary/diaryStore';
import { defineStoredValue } from '../storage/storedValue';

const MAX_OUTCOME_COUNT = 50;
const OPEN_SCREEN_TIMEOUT_MS = MS_PER_MINUTE;

/** The outcomes of the latest actions, the oldest first. */
export const outcomesValue = defineStoredValue('inboxOutcomes', z.array(outcomeSchema), []);

export interface InboxDependencies extends CoachDependencies {
  inbox: ActionInbox;
  openScreen: (screen: ActionScreen) => void;
}

const drainMutex = new Mutex();

/**
 * Applies the open diary's actions, and leaves those of other owners for their next sign-in. An item
 * is removed only after it has been stored, and applying it again changes nothing, so a crash at any
 * point neither loses nor doubles it. Rejects when storage fails.
 */
export async function drainInbox(dependencies: InboxDependencies): Promise<void> {
  await drainMutex.acquire();
  try {
    for (const action of await readActions(dependencies)) {
      const outcomes = await dependencies.diary.values.read(outcomesValue);
      const knownOutcome = outcomes.find(({ id }) => id === action.id);
      await settleItem(dependencies, knownOutcome ?? (await applyAction(dependencies, action)));
    }
  } finally {
    drainMutex.release();
  }
}

/** Settles the invalid items as failed, and returns the open diary's actions in the order to apply them. */
async function readActions(dependencies: InboxDependencies): Promise<InboxAction[]> {
  const { inbox, diary, locale } = dependencies;
  const actions: InboxAction[] = [];
  for (const { id, json } of await inbox.listItems()) {
    const action = parseInboxAction(json);
    if (action?.id !== id) {
      await settleItem(dependencies, {
        id,
        failureText: getI18n(locale).t('widgets:watch.failures.invalid'),
      });
    } else if (action.ownerId === diary.ownerId) {
      actions.push(action);
    }
  }
  // Questions wait for the network, so they come last.
  return sortBy(actions, [({ kind }) => Number(kind === 'askCoach'), 'createdAt']);
}

async function settleItem({ diary, inbox }: InboxDependencies, outcome: Outcome): Promise<void> {
  await diary.values.update(outcomesValue, (outcomes) =>
    [...outcomes.filter(({ id }) => id !== outcome.id), outcome].slice(-MAX_OUTCOME_COUNT),
  );
  await inbox.removeItem(outcome.id);
}

async function applyAction(dependencies: InboxDependencies, action: InboxAction): Promise<Outcome> {
  const { diary, clock, openScreen } = dependencies;
  switch (action.kind) {
    case 'askCoach':
      return askCoach(dependencies, action.id, action.text);
    case 'addWater':
    case 'logWeight':
      await writeEntry(diary, action);
      break;
    case 'confirmDraft':
      await confirmDraft(dependencies, { id: action.exchangeId, date: action.exchangeDate });
      break;
    case 'discardDraft':
      await discardDraft(diary, { id: action.exchangeId, date: action.exchangeDate });
      break;
    case 'openScreen':
      if (clock.getNow() - action.createdAt <= OPEN_SCREEN_TIMEOUT_MS) openScreen(action.screen);
      break;
  }
  return { id: action.id };
}

async function writeEntry(diary: DiaryStore, action: EntryAction): Promise<void> {
  const weights = await diary.readIndex(weightIndex, listWeightBuckets(action.date));
  const latestWeightKg = findLatestWeightKg(weights, action.date);
  await diary.updateDay(action.date, (records) =>
    listEntryChanges(action, { records, libraryRecords: diary.getLibraryRecords(), latestWeightKg }),
  );
}

/** A question that the server did not answer stays in the chat, where the user can retry it. */
async function askCoach(dependencies: CoachDependencies, id: string, text: string): Promise<Outcome> {
  try {
    await sendCoachMessage(dependencies, { id, text, inputMethod: 'voice' });
    return { id };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { id, failureText: describeFailure(error.code, dependencies.locale) };
  }
}

function describeFailure(code: ApiErrorCode, locale: Locale): string {
  const t = getI18n(locale).getFixedT(null, 'widgets');
  if (code === 'proRequired') return t('watch.coachStatus.locked');
  if (code === 'unauthenticated' || code === 'accountRequired') return t('watch.coachStatus.signedOut');
  return t(code === 'needsConnection' ? 'watch.failures.offline' : 'watch.failures.coach');
}
