import type { EntryDraft, ExchangeAddress } from '@dayring/core/coach/chatMessage';
import { logOpenDraft, updateOpenDraft } from '@dayring/core/coach/editDraft';
import type { RecordChange } from '@dayring/core/records/diaryRecord';

import type { CoachDependencies } from './coachDependencies';
import type { DiaryStore } from '../diary/diaryStore';

// Each function returns the changes that undo it, and changes nothing unless the draft is open.

export function updateDraft(
  diary: DiaryStore,
  address: ExchangeAddress,
  fields: Partial<EntryDraft>,
): Promise<RecordChange[]> {
  return diary.updateDay(address.date, (records) => updateOpenDraft(records, address, fields));
}

export function discardDraft(diary: DiaryStore, address: ExchangeAddress): Promise<RecordChange[]> {
  return updateDraft(diary, address, { status: 'discarded' });
}

export function confirmDraft(
  { diary, clock }: Pick<CoachDependencies, 'diary' | 'clock'>,
  address: ExchangeAddress,
): Promise<RecordChange[]> {
  return diary.updateDay(address.date, (records) => logOpenDraft(records, address, clock.getNow()));
}
