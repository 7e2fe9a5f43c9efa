import { syncCursorSchema } from '@dayring/core/sync/syncContracts';
import { z } from 'zod';

import { defineStoredValue } from '../storage/storedValue';

const syncCheckpointSchema = z.object({
  /** The server's switch, as last seen. */
  isBackupOn: z.boolean(),
  /** Null until this device has joined the current generation. */
  cursor: syncCursorSchema.nullable(),
  /** Partition counts of the download of the whole copy, or null once it is complete. */
  restore: z.object({ receivedCount: z.int(), totalCount: z.int() }).nullable(),
  /** When a sync pass last ran to its end. */
  syncedAt: z.int().nullable(),
});

/** How far this device has come with the server copy. A restart resumes from it. */
export type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;

export const RESTORE_START = { receivedCount: 0, totalCount: 0 };

export const syncCheckpointValue = defineStoredValue('syncCheckpoint', syncCheckpointSchema, {
  isBackupOn: true,
  cursor: null,
  restore: RESTORE_START,
  syncedAt: null,
});

/** Returns the checkpoint from which the same generation is downloaded again. */
export function rewindCheckpoint(checkpoint: SyncCheckpoint): SyncCheckpoint {
  const cursor = checkpoint.cursor && { ...checkpoint.cursor, revision: 0 };
  return { ...checkpoint, cursor, restore: RESTORE_START };
}
