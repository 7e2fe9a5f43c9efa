import { submitDayScoreContract } from '@dayring/core/arena/arenaContracts';
import type { ServerReward } from '@dayring/core/wallet/earnings';
import { createJournaledStorage } from '@dayring/mobile/src/services/storage/journaledStorage';
import type { KeyValueStorage } from '@dayring/mobile/src/services/storage/keyValueStorage';
import { ScoreQueue } from '@dayring/mobile/src/stores/arena/scoreQueue';
import { type DiarySession, openDiarySession } from '@dayring/mobile/src/stores/diary/diarySession';
import type { DiaryStore } from '@dayring/mobile/src/stores/diary/diaryStore';
import { createBackupClient } from '@dayring/mobile/src/stores/sync/backupClient';
import { SyncPass } from '@dayring/mobile/src/stores/sync/syncPass';

import { createFaultyStorage, type FaultyStorage } from './faultyStorage';
import { createFakeApi } from '../fakeApi';
import { createStoppedClock, type FakeClock } from '../fakeClock';
import { createFakeHealth, type FakeHealth } from '../fakeHealth';
import { createFakeMediaStore, type FakeMediaStore } from '../fakeMediaStore';
import { createFakeStorage, type FakeStorage } from '../fakeStorage';
import { createFakeSurfaces, type FakeSurfaces } from '../fakeSurfaces';
import { createInProcessBackupApi } from '../sync/inProcessBackupApi';
import { createMemoryBackupStore, type MemoryBackupStore } from '../sync/memoryBackupStore';

export const TODAY = '2027-01-07';
export const YESTERDAY = '2027-01-06';
export const UID = 'account';

/** 450 coins, which pay for the cheapest theme. */
const REWARDS: ServerReward[] = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'].map((subject) => ({
  reason: 'battleWin',
  subject,
  date: '2027-01-03',
  at: 0,
}));

/** What a restart replaces. */
interface AppProcess {
  faultyStorage: FaultyStorage;
  storage: KeyValueStorage;
  session: DiarySession;
}

/** The real stores over the iOS journal, with a disk, a server copy and platform data that outlive the app. */
export class TestPhone {
  readonly clock: FakeClock = createStoppedClock(`${TODAY}T12:00`);
  readonly disk: FakeStorage = createFakeStorage();
  readonly mediaStore: FakeMediaStore = createFakeMediaStore();
  readonly health: FakeHealth = createFakeHealth(this.clock);
  readonly surfaces: FakeSurfaces = createFakeSurfaces(this.clock);
  readonly backup: MemoryBackupStore;
  app!: AppProcess;

  private constructor(backup: MemoryBackupStore) {
    this.backup = backup;
  }

  static async start(backup = createMemoryBackupStore()): Promise<TestPhone> {
    const phone = new TestPhone(backup);
    await phone.restart();
    return phone;
  }

  get diary(): DiaryStore {
    return this.app.session.state.getState().diary;
  }

  async restart(): Promise<void> {
    const faultyStorage = createFaultyStorage(this.disk);
    const storage = createJournaledStorage(faultyStorage);
    this.app = { faultyStorage, storage, session: await openDiarySession({ storage, clock: this.clock }) };
  }

  syncDiary(): Promise<void> {
    return new SyncPass(this.diary, createBackupClient(createInProcessBackupApi(this.backup), UID)).run();
  }

  /** Submits a day score, and receives the rewards. */
  submitScore(): Promise<void> {
    const api = createFakeApi();
    api.setHandler(submitDayScoreContract, ({ rewardCursor }) => ({
      rewards: REWARDS.slice(rewardCursor),
      hasMoreRewards: false,
    }));
    const queue = new ScoreQueue({ api, clock: this.clock, diary: this.diary });
    return queue.submitSnapshot({ days: [{ date: TODAY, score: 50 }], profileScore: 10 });
  }

  /** Returns every owner's stored records, indexes, sync queue and photo list, without the records' stamps. */
  async readStoredData(): Promise<Record<string, unknown>> {
    const keys = await this.app.storage.getAllKeys();
    const dataKeys = keys.filter((key) =>
      /^dayring\/diary\/\w+\/(partition|index|syncQueue|bodyPhotos)/.test(key),
    );
    const pairs = await this.app.storage.multiGet(dataKeys);
    return Object.fromEntries(pairs.map(([key, text]) => [key, parseWithoutStamps(text ?? 'null')]));
  }
}

function parseWithoutStamps(json: string): unknown {
  return JSON.parse(json, (field, value: unknown) => (field === 'updatedAt' ? undefined : value));
}
