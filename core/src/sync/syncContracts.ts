import { z } from 'zod';

import { MAX_BATCH_PARTITION_COUNT } from './syncLimits';
import { defineContract } from '../api/contract';
import { diaryRecordSchema } from '../records/diaryRecord';
import { getPartitionId } from '../records/partition';

/** How far a device has read one generation of the backup. */
export const syncCursorSchema = z.object({ generation: z.int().positive(), revision: z.int().nonnegative() });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

const changePageSchema = z.object({
  /** All records of each partition that changed after the request's cursor. */
  records: z.array(diaryRecordSchema),
  cursor: syncCursorSchema,
  hasMore: z.boolean(),
});
export type ChangePage = z.infer<typeof changePageSchema>;

/** `staleCursor`: the cursor belongs to a copy that no longer exists, so the device starts over. */
const SYNC_REFUSALS = ['backupOff', 'staleCursor'] as const;

export const syncDaysContract = defineContract({
  name: 'syncDays',
  access: 'account',
  request: z.object({
    cursor: syncCursorSchema,
    records: z
      .array(diaryRecordSchema)
      .refine((records) => new Set(records.map(getPartitionId)).size <= MAX_BATCH_PARTITION_COUNT, {
        error: `must span at most ${MAX_BATCH_PARTITION_COUNT} partitions`,
      }),
  }),
  response: changePageSchema.extend({
    /** The partitions that were not stored because they would exceed a limit. */
    refusedPartitionIds: z.array(z.string()),
  }),
  refusals: SYNC_REFUSALS,
  maxRequestBytes: 1_000_000,
  maxCallsPerMinute: 240,
});

export const restoreDaysContract = defineContract({
  name: 'restoreDays',
  access: 'account',
  /** A null cursor asks for the first page of the current generation. */
  request: z.object({ cursor: syncCursorSchema.nullable() }),
  response: changePageSchema.extend({ totalPartitionCount: z.int().nonnegative() }),
  refusals: SYNC_REFUSALS,
  maxCallsPerMinute: 240,
});

export const setBackupContract = defineContract({
  name: 'setBackup',
  access: 'account',
  request: z.object({ isOn: z.boolean() }),
  response: z.object({}),
  maxCallsPerMinute: 10,
});
