import { union } from 'es-toolkit';
import { z } from 'zod';

import { builtIndexesValue, INDEX_KEY_PREFIX, PARTITION_KEY_PREFIX } from './diaryValues';
import { bodyPhotosValue } from '../bodyDiary/bodyPhotos';
import { defineStoredValue, putValue, type ValueWrite } from '../storage/storedValue';
import type { Transaction } from '../storage/valueStore';
import { rewindCheckpoint, syncCheckpointValue } from '../sync/syncCheckpoint';

/** The quarantined keys that held the user's own data, until the user has dismissed the notice. */
export const unreadableKeysValue = defineStoredValue('unreadableKeys', z.array(z.string()), []);

export function isUserDataKey(key: string): boolean {
  return key.startsWith(PARTITION_KEY_PREFIX) || key === bodyPhotosValue.key;
}

/** Stores what must follow the loss of `key`: new indexes, a new download of the backup, and a notice. */
export async function scheduleRecovery(transaction: Transaction, key: string): Promise<void> {
  const isPartition = key.startsWith(PARTITION_KEY_PREFIX);
  const writes: ValueWrite[] = [];

  if (isPartition || key.startsWith(INDEX_KEY_PREFIX)) writes.push(putValue(builtIndexesValue, []));
  if (isPartition) {
    const checkpoint = await transaction.read(syncCheckpointValue);
    if (checkpoint.cursor !== null) writes.push(putValue(syncCheckpointValue, rewindCheckpoint(checkpoint)));
  }
  if (isUserDataKey(key)) {
    writes.push(putValue(unreadableKeysValue, union(await transaction.read(unreadableKeysValue), [key])));
  }
  await transaction.write(writes);
}
