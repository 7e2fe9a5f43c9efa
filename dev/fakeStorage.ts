import type { KeyValueStorage } from '@dayring/mobile/src/services/storage/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While true, every `multiSet` rejects. */
  isFull: boolean;
}

/** An AsyncStorage in memory, for tests and benchmarks. */
export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  const storage: FakeStorage = {
    items,
    isFull: false,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (pairs) => {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of pairs) items.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}
