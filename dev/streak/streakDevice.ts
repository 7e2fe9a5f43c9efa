import { putProfileFields } from '@dayring/core/profile/profile';
import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { Streak } from '@dayring/core/streak/replayStreak';
import { addDays, getLocalDate, getTimestamp, type LocalDate } from '@dayring/core/time/localDate';
import { calculateBalance } from '@dayring/core/wallet/balance';
import type { ShopItem } from '@dayring/core/wallet/shop';
import { DiaryStore } from '@dayring/mobile/src/stores/diary/diaryStore';
import { readLedger, readStreak } from '@dayring/mobile/src/stores/streak/readStreak';
import { buyItem, type PurchaseResult } from '@dayring/mobile/src/stores/wallet/buyItem';

import { createStoppedClock } from '../fakeClock';
import { createFakeStorage, type FakeStorage } from '../fakeStorage';
import { createSampleProfile } from '../sampleData/sampleProfile';
import { putWater } from '../sync/backupFixture';

export const START_DATE = '2027-01-01';
const NOON_MINUTE = 720;

/** The app's real diary on storage in memory, for tests of the streak and the wallet. */
export interface StreakDevice {
  diary: DiaryStore;
  storage: FakeStorage;
  getToday(): LocalDate;
  advanceDays(dayCount: number): void;
  /** Logs water on `dayCount` days from today, and moves to the day after them. */
  logDays(dayCount: number): Promise<void>;
  buyItem(item: ShopItem): Promise<PurchaseResult>;
  readState(): Promise<Streak & { balance: number }>;
  readAllRecords(): Promise<DiaryRecord[]>;
}

export async function openStreakDevice(): Promise<StreakDevice> {
  const storage = createFakeStorage();
  const clock = createStoppedClock(`${START_DATE}T12:00`);
  const diary = await DiaryStore.open({ storage, clock }, 'owner');
  await diary.write(putProfileFields(createSampleProfile(START_DATE)));

  const getToday = (): LocalDate => getLocalDate(clock.getNow());
  const advanceDays = (dayCount: number): void =>
    clock.setNow(getTimestamp(addDays(getToday(), dayCount), NOON_MINUTE));

  return {
    diary,
    storage,
    getToday,
    advanceDays,
    async logDays(dayCount) {
      for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
        await diary.write([putWater('glass', getToday())]);
        advanceDays(1);
      }
    },
    buyItem: (item) => buyItem(diary, item, clock.getNow()),
    readState: async () => ({
      ...(await readStreak(diary, clock.getNow())),
      balance: calculateBalance(await readLedger(diary, getToday()), diary.getLibraryRecords()),
    }),
    readAllRecords: async () => (await diary.readPartitions(await diary.listPartitionIds())).flat(),
  };
}
