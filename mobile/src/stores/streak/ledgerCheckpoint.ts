import { ledgerCheckpointSchema, ledgerIndex } from '@dayring/core/streak/ledger';
import { z } from 'zod';

import { INDEX_KEY_PREFIX } from '../diary/diaryValues';
import type { BucketChange } from '../diary/indexBuckets';
import { defineStoredValue, putValue, type ValueWrite } from '../storage/storedValue';
import type { Transaction } from '../storage/valueStore';

/** Stored among the indexes, so that rebuilding them resets it to `{}`. */
export const ledgerCheckpointValue = defineStoredValue(
  `${INDEX_KEY_PREFIX}ledgerCheckpoint`,
  z.object({ checkpoint: ledgerCheckpointSchema.optional() }),
  {},
);

/** Lists the write that discards the checkpoint when one of `changes` alters a day that it includes. */
export async function invalidateLedgerCheckpoint(
  transaction: Transaction,
  changes: readonly BucketChange[],
): Promise<ValueWrite[]> {
  const ledgerChanges = changes.filter(({ index }) => index === ledgerIndex);
  if (ledgerChanges.length === 0) return [];

  const { checkpoint } = await transaction.read(ledgerCheckpointValue);
  const isStale = checkpoint !== undefined && ledgerChanges.some(({ date }) => date <= checkpoint.date);
  return isStale ? [putValue(ledgerCheckpointValue, {})] : [];
}
