import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DiaryStore } from './diaryStore';
import { defineStoredValue } from '../storage/storedValue';
import { type StoreDependencies, ValueStore } from '../storage/valueStore';

/** The owner of the diary that is kept while nobody is signed in. */
export const GUEST_OWNER_ID = 'guest';

const activeOwnerValue = defineStoredValue('activeOwner', z.string(), GUEST_OWNER_ID);

/** Tracks whose diary is open. The owner is stored on the phone, so an expired token hides nothing. */
export interface DiarySession {
  /** Values that belong to the installation, whoever is signed in. */
  deviceValues: ValueStore;
  state: StoreApi<{ diary: DiaryStore }>;
  /** Opens a diary without showing it. */
  openDiary(ownerId: string): Promise<DiaryStore>;
  /** Shows `diary`, now and after a restart. */
  activateDiary(diary: DiaryStore): Promise<void>;
}

export async function openDiarySession(dependencies: StoreDependencies): Promise<DiarySession> {
  const deviceValues = new ValueStore(dependencies, 'device');
  const initialDiary = await DiaryStore.open(dependencies, await deviceValues.read(activeOwnerValue));
  const state = createStore(() => ({ diary: initialDiary }));

  return {
    deviceValues,
    state,
    async openDiary(ownerId) {
      const { diary } = state.getState();
      return diary.ownerId === ownerId ? diary : DiaryStore.open(dependencies, ownerId);
    },
    async activateDiary(diary) {
      await deviceValues.write(activeOwnerValue, diary.ownerId);
      state.setState({ diary });
    },
  };
}
