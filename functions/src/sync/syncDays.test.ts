import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import { MAX_BACKUP_PARTITION_COUNT } from '@dayring/core/sync/syncLimits';
import { createMemoryBackupStore } from '@dayring/dev/sync/memoryBackupStore';
import { describe, expect, it } from 'vitest';

import { INITIAL_BACKUP_STATE } from './backupStore';
import { restoreDays } from './restoreDays';
import { setBackup } from './setBackup';
import { syncDays } from './syncDays';

const START_CURSOR = { generation: 1, revision: 0 };

function createNote(date: string, text = 'text'): DiaryRecord {
  return { type: 'note', id: 'note', date, updatedAt: 100, data: { text } };
}

async function createStoreWith(records: DiaryRecord[]) {
  const store = createMemoryBackupStore();
  await syncDays(store, { cursor: START_CURSOR, records });
  return store;
}

describe('syncDays', () => {
  it('does not send an upload back to its sender', async () => {
    const store = createMemoryBackupStore();

    const reply = await syncDays(store, { cursor: START_CURSOR, records: [createNote('2027-01-07')] });

    expect(reply).toMatchObject({ records: [], cursor: { revision: 1 }, hasMore: false });
  });

  it('returns only the partitions written after the cursor', async () => {
    const store = await createStoreWith([createNote('2027-01-06'), createNote('2027-01-07')]);

    const reply = await syncDays(store, { cursor: { generation: 1, revision: 1 }, records: [] });

    expect(reply.records).toEqual([createNote('2027-01-07')]);
  });

  it('writes nothing for a repeated request', async () => {
    const store = await createStoreWith([createNote('2027-01-07')]);

    await syncDays(store, { cursor: START_CURSOR, records: [createNote('2027-01-07')] });

    expect(await store.readState()).toMatchObject({ revision: 1, partitionCount: 1 });
  });

  it('measures a partition in UTF-8 bytes', async () => {
    const records = [createNote('2027-01-07', 'я'.repeat(460_000))];

    const reply = await syncDays(createMemoryBackupStore(), { cursor: START_CURSOR, records });

    expect(reply.refusedPartitionIds).toEqual(['2027-01-07']);
  });

  it('refuses a new partition when the backup is full', async () => {
    const store = createMemoryBackupStore();
    await store.transact(async (transaction) =>
      transaction.writeState({ ...INITIAL_BACKUP_STATE, partitionCount: MAX_BACKUP_PARTITION_COUNT }),
    );

    const reply = await syncDays(store, { cursor: START_CURSOR, records: [createNote('2027-01-07')] });

    expect(reply.refusedPartitionIds).toEqual(['2027-01-07']);
  });

  it('refuses a cursor of an earlier generation', async () => {
    const store = createMemoryBackupStore();
    await setBackup(store, false);
    await setBackup(store, true);

    await expect(syncDays(store, { cursor: START_CURSOR, records: [] })).rejects.toMatchObject({
      refusal: 'staleCursor',
    });
  });

  it('refuses a cursor that is ahead of the backup', async () => {
    const request = { cursor: { generation: 1, revision: 5 }, records: [] };

    await expect(syncDays(createMemoryBackupStore(), request)).rejects.toMatchObject({
      refusal: 'staleCursor',
    });
  });
});

describe('restoreDays', () => {
  it('ends a page at its byte limit', async () => {
    const dates = ['2027-01-05', '2027-01-06', '2027-01-07'];
    const store = await createStoreWith(dates.map((date) => createNote(date, 'x'.repeat(200_000))));

    const page = await restoreDays(store, { cursor: null });

    expect(page).toMatchObject({ cursor: { revision: 2 }, hasMore: true, totalPartitionCount: 3 });
  });

  it('returns a partition that alone exceeds the byte limit of a page', async () => {
    const store = await createStoreWith([createNote('2027-01-07', 'x'.repeat(800_000))]);

    const page = await restoreDays(store, { cursor: null });

    expect(page.records).toHaveLength(1);
  });

  it('completes an interrupted deletion', async () => {
    const store = await createStoreWith([createNote('2027-01-07')]);
    await setBackup({ ...store, deleteGenerations: async () => undefined }, false);

    await expect(restoreDays(store, { cursor: null })).rejects.toMatchObject({ refusal: 'backupOff' });

    expect(store.listPartitions()).toEqual([]);
  });
});

describe('setBackup', () => {
  it('keeps the copy when backup is already on', async () => {
    const store = await createStoreWith([createNote('2027-01-07')]);

    await setBackup(store, true);

    expect(store.listPartitions()).toHaveLength(1);
  });
});
