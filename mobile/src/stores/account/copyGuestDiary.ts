import { getRecordKey } from '@dayring/core/records/diaryRecord';
import { isProvisional, markProvisional } from '@dayring/core/sync/provisionalRecords';
import { isEqual, unionWith } from 'es-toolkit';
import { z } from 'zod';

import type { DiaryStore } from '../diary/diaryStore';
import { INDEX_KEY_PREFIX, PARTITION_KEY_PREFIX, syncQueueValue } from '../diary/diaryValues';
import { PARTITION_BATCH_SIZE } from '../diary/partitionWrites';
import { defineStoredValue } from '../storage/storedValue';
import { QUARANTINE_KEY_PREFIX } from '../storage/valueStore';
import { dequeuePartitions, listQueuedIds, queueAllPartitions } from '../sync/syncQueue';

const DIARY_KEY_PREFIXES = [
  PARTITION_KEY_PREFIX,
  INDEX_KEY_PREFIX,
  syncQueueValue.key,
  QUARANTINE_KEY_PREFIX,
];

const anyValueSchema = z.unknown();

/** Merges everything that was stored while signed out into `accountDiary`. It can be repeated. */
export async function copyGuestDiary(guestDiary: DiaryStore, accountDiary: DiaryStore): Promise<void> {
  await copyRecords(guestDiary, accountDiary);
  await copyLocalValues(guestDiary, accountDiary);
  await guestDiary.values.copyQuarantineTo(accountDiary.values);
}

/** The guest's diary stays open meanwhile, so its sync queue tracks what is written during the copy. */
async function copyRecords(guestDiary: DiaryStore, accountDiary: DiaryStore): Promise<void> {
  // The account's own profile is still provisional if it has never reached the server.
  const accountKeys = new Set(accountDiary.getLibraryRecords().map(getRecordKey));
  await queueAllPartitions(guestDiary);

  for (;;) {
    const ids = (await listQueuedIds(guestDiary)).slice(0, PARTITION_BATCH_SIZE);
    if (ids.length === 0) return;
    const partitions = await guestDiary.readPartitions(ids);
    const records = partitions
      .flat()
      .map(markProvisional)
      .filter((record) => !(isProvisional(record) && accountKeys.has(getRecordKey(record))));
    await accountDiary.mergeRecords(records, { shouldQueue: true });
    await dequeuePartitions(
      guestDiary,
      ids.map((id, index) => ({ id, records: partitions[index] ?? [] })),
    );
  }
}

/** Copies the values that never leave the phone. Lists are joined; otherwise the account's own value wins. */
async function copyLocalValues(guestDiary: DiaryStore, accountDiary: DiaryStore): Promise<void> {
  for (const key of await guestDiary.values.listKeys()) {
    if (DIARY_KEY_PREFIXES.some((prefix) => key.startsWith(prefix))) continue;
    const storedValue = defineStoredValue(key, anyValueSchema, null);
    const guestValue = await guestDiary.values.read(storedValue);
    if (guestValue === null) continue;
    await accountDiary.values.update(storedValue, (accountValue) =>
      Array.isArray(accountValue) && Array.isArray(guestValue)
        ? unionWith(accountValue, guestValue, isEqual)
        : (accountValue ?? guestValue),
    );
  }
}
