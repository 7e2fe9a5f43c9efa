import { putProfileFields } from '@dayring/core/profile/profile';
import type { DiaryRecord, RecordChange } from '@dayring/core/records/diaryRecord';
import { getLocalDate, type LocalDate } from '@dayring/core/time/localDate';
import { openDiarySession } from '@dayring/mobile/src/stores/diary/diarySession';
import type { DiaryStore } from '@dayring/mobile/src/stores/diary/diaryStore';
import { delay } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DevServices } from './devServices';
import { persistStandIns } from './persistStandIns';
import { writeSampleDiary } from './sampleData/sampleDiary';
import { createSampleProfile } from './sampleData/sampleProfile';

/** What the dev panel and the end-to-end tests can do from outside the app. */
export interface DevControls<ServiceSet extends DevServices = DevServices> {
  services: ServiceSet;
  state: StoreApi<{ isAppRunning: boolean }>;
  startApp(): Promise<void>;
  /** Unmounts the app, runs `updateDiary` on the current diary, and mounts the app again. */
  restartApp(updateDiary?: (diary: DiaryStore) => Promise<unknown>): Promise<void>;
  skipOnboarding(): Promise<void>;
  loadSampleDiary(dayCount?: number): Promise<void>;
  writeRecords(changes: RecordChange[]): Promise<void>;
  readDay(date: LocalDate): Promise<DiaryRecord[]>;
  /** Removes everything that the app stored, as a reinstall would. */
  reinstallApp(): Promise<void>;
}

const UNMOUNT_DELAY_MS = 50;

export function createDevControls<ServiceSet extends DevServices>(
  services: ServiceSet,
  onSampleDiaryWritten?: (services: ServiceSet) => Promise<void>,
): DevControls<ServiceSet> {
  const { clock, storage } = services;
  const state = createStore(() => ({ isAppRunning: false }));
  const openDiary = async (): Promise<DiaryStore> =>
    (await openDiarySession(services)).state.getState().diary;

  async function restartApp(updateDiary?: (diary: DiaryStore) => Promise<unknown>): Promise<void> {
    const { isAppRunning } = state.getState();
    state.setState({ isAppRunning: false });
    await delay(UNMOUNT_DELAY_MS);
    if (updateDiary) await updateDiary(await openDiary());
    state.setState({ isAppRunning });
  }

  return {
    services,
    state,
    restartApp,
    async startApp() {
      await persistStandIns(services);
      state.setState({ isAppRunning: true });
    },
    skipOnboarding: () =>
      restartApp((diary) => diary.write(putProfileFields(createSampleProfile(getLocalDate(clock.getNow()))))),
    loadSampleDiary: (dayCount = 90) =>
      restartApp(async ({ ownerId }) => {
        await writeSampleDiary(services, ownerId, dayCount);
        await onSampleDiaryWritten?.(services);
      }),
    writeRecords: (changes) => restartApp((diary) => diary.write(changes)),
    readDay: async (date) => (await openDiary()).readDay(date),
    reinstallApp: () =>
      restartApp(async () => {
        await services.auth.signOut();
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith('dayring/')));
      }),
  };
}
