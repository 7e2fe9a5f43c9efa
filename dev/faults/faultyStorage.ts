import type { KeyValueStorage } from '@dayring/mobile/src/services/storage/keyValueStorage';

/** What happens at one write. `isApplied` selects the part of it that reaches the disk. */
export interface Fault {
  /** "kill" never returns from the write. "full" rejects it, and every later `multiSet`. */
  kind: 'kill' | 'full';
  isApplied: (keyIndex: number) => boolean;
}

/** One app process's access to a disk that, like AsyncStorage on iOS, can apply part of a write. */
export interface FaultyStorage extends KeyValueStorage {
  /** The calls of `multiSet` and `multiRemove` so far. */
  writeCount: number;
  /** Lets `skippedWriteCount` more writes through. Resolves when the fault occurs. */
  injectFault(fault: Fault, skippedWriteCount: number): Promise<void>;
  clearFault(): void;
}

export function createFaultyStorage(disk: KeyValueStorage): FaultyStorage {
  let injection: { fault: Fault; writeCount: number; onFault: () => void } | null = null;

  /** Counts a write, and returns the fault that affects it. */
  function takeFault(): Fault | null {
    storage.writeCount += 1;
    if (injection === null || storage.writeCount <= injection.writeCount) return null;
    injection.onFault();
    return injection.fault;
  }

  const storage: FaultyStorage = {
    multiGet: disk.multiGet,
    getAllKeys: disk.getAllKeys,
    writeCount: 0,
    injectFault: (fault, skippedWriteCount) =>
      new Promise((onFault) => {
        injection = { fault, writeCount: storage.writeCount + skippedWriteCount, onFault };
      }),
    clearFault() {
      injection = null;
    },
    async multiSet(pairs) {
      const fault = takeFault();
      await disk.multiSet(pairs.filter((_pair, index) => fault?.isApplied(index) ?? true));
      if (fault?.kind === 'full') throw new Error('No space left on device');
      if (fault?.kind === 'kill') await blockIndefinitely();
    },
    async multiRemove(keys) {
      const fault = takeFault();
      if (fault?.kind !== 'kill') return disk.multiRemove(keys);
      await disk.multiRemove(keys.filter((_key, index) => fault.isApplied(index)));
      await blockIndefinitely();
    },
  };
  return storage;
}

function blockIndefinitely(): Promise<never> {
  return new Promise(() => undefined);
}
