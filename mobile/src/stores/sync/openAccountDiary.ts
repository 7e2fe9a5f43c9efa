import { getRecordKey } from '@dayring/core/records/diaryRecord';
import { isProvisional, markProvisional } from '@dayring/core/sync/provisionalRecords';

import { type DiarySession, GUEST_OWNER_ID } from '../diary/diarySession';
import type { DiaryStore } from '../diary/diaryStore';

/**
 * Shows the diary of `uid`. The records of an open signed-out diary move into it, and that diary is
 * erased last, so an interrupted call loses nothing and can be repeated.
 */
export async function openAccountDiary(session: DiarySession, uid: string): Promise<void> {
  const previousDiary = session.state.getState().diary;
  const accountDiary = await session.openDiary(uid);
  if (previousDiary.ownerId !== GUEST_OWNER_ID) {
    await session.activateDiary(accountDiary);
    return;
  }

  await copyGuestRecords(previousDiary, accountDiary);
  await previousDiary.values.copyQuarantineTo(accountDiary.values);
  await session.activateDiary(accountDiary);
  await previousDiary.values.erase();
}

async function copyGuestRecords(guestDiary: DiaryStore, accountDiary: DiaryStore): Promise<void> {
  // The account's own profile is still provisional if it has never reached the server.
  const accountKeys = new Set(accountDiary.getLibraryRecords().map(getRecordKey));
  await guestDiary.scanRecords((guestRecords) => {
    const records = guestRecords
      .map(markProvisional)
      .filter((record) => !(isProvisional(record) && accountKeys.has(getRecordKey(record))));
    return accountDiary.mergeRecords(records, { shouldQueue: true });
  });
}
