import {
  type BackupStore,
  INITIAL_BACKUP_STATE,
  type StoredPartition,
} from '@dayring/functions/sync/backupStore';
import { compact, Mutex, sortBy } from 'es-toolkit';

export interface MemoryBackupStore extends BackupStore {
  /** Lists the partitions of every generation that has not been deleted, ordered by id. */
  listPartitions(): StoredPartition[];
}

/** One account's server copy in memory, for tests that need no emulator. */
export function createMemoryBackupStore(): MemoryBackupStore {
  const mutex = new Mutex();
  const generations = new Map<number, Record<string, StoredPartition>>();
  let state = INITIAL_BACKUP_STATE;

  return {
    listPartitions: () => sortBy([...generations.values()].flatMap(Object.values), ['id']),
    readState: async () => state,

    async transact(operation) {
      await mutex.acquire();
      try {
        return await operation({
          readState: async () => state,
          readPartitions: async (generation, ids) =>
            compact(ids.map((id) => generations.get(generation)?.[id])),
          writeState(nextState) {
            state = nextState;
          },
          writePartition(generation, partition) {
            generations.set(generation, { ...generations.get(generation), [partition.id]: partition });
          },
        });
      } finally {
        mutex.release();
      }
    },

    async *streamPartitions(generation, revision, limit) {
      const partitions = sortBy(Object.values(generations.get(generation) ?? {}), ['revision']);
      yield* partitions.filter((partition) => partition.revision > revision).slice(0, limit);
    },

    async deleteGenerations(lastGeneration) {
      for (const generation of generations.keys()) {
        if (generation <= lastGeneration) generations.delete(generation);
      }
    },
  };
}
