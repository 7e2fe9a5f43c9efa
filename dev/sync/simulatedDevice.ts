import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { Api } from '@dayring/mobile/src/services/api/api';
import type { KeyValueStorage } from '@dayring/mobile/src/services/storage/keyValueStorage';
import { DiaryStore } from '@dayring/mobile/src/stores/diary/diaryStore';
import { SyncEngine } from '@dayring/mobile/src/stores/sync/syncEngine';

import { createStoppedClock, type FakeClock } from '../fakeClock';
import { createFakeNetwork, type FakeNetwork } from '../fakeNetwork';
import { createFakeStorage, type FakeStorage } from '../fakeStorage';

export const SIMULATED_UID = 'simulated-user';

interface Timer {
  callback: () => void;
  delayMs: number;
}

/** What a restart replaces. */
interface AppProcess {
  diary: DiaryStore;
  engine: SyncEngine;
  /** The engine's pending timers. They fire only through `fireTimers`. */
  timers: Set<Timer>;
  /** Lets `writeCount` more storage writes through. The next never returns, as in a killed app. */
  killAfterWrites(writeCount: number): void;
}

/** The app's real store and sync engine on storage, a clock and a network that a test controls. */
export interface SimulatedDevice extends AppProcess {
  storage: FakeStorage;
  clock: FakeClock;
  network: FakeNetwork;
  restart(): Promise<void>;
  fireTimers(): void;
  readAllRecords(): Promise<DiaryRecord[]>;
}

export async function startSimulatedDevice(
  api: Api,
  storage = createFakeStorage(),
): Promise<SimulatedDevice> {
  // Later than the dates that tests write to, because a write to today also adds streak and coin records.
  const clock = createStoppedClock('2027-03-01T09:41');
  const network = createFakeNetwork();

  async function startProcess(): Promise<AppProcess> {
    let remainingWriteCount = Infinity;
    const processStorage: KeyValueStorage = {
      ...storage,
      multiSet(pairs) {
        remainingWriteCount -= 1;
        return remainingWriteCount < 0 ? new Promise(() => undefined) : storage.multiSet(pairs);
      },
    };
    const timers = new Set<Timer>();
    function startTimer(callback: () => void, delayMs: number): () => void {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    }

    const diary = await DiaryStore.open({ storage: processStorage, clock }, SIMULATED_UID);
    return {
      diary,
      engine: SyncEngine.start({ api, network, clock, startTimer, getRandom: () => 1 }, diary),
      timers,
      killAfterWrites(writeCount) {
        remainingWriteCount = writeCount;
      },
    };
  }

  const device: SimulatedDevice = {
    ...(await startProcess()),
    storage,
    clock,
    network,
    async restart() {
      device.killAfterWrites(0);
      device.engine.stop();
      Object.assign(device, await startProcess());
    },
    fireTimers() {
      const dueTimers = [...device.timers];
      device.timers.clear();
      dueTimers.forEach(({ callback }) => callback());
    },
    async readAllRecords() {
      return (await device.diary.readPartitions(await device.diary.listPartitionIds())).flat();
    },
  };
  return device;
}

/** Resolves when all work that waits for neither a timer nor a held reply has finished. */
export function waitForMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
