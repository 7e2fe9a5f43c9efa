import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DiaryStore, getDiaryNamespace } from './diaryStore';
import { defineStoredValue, putValue } from '../storage/storedValue';
import { type StoreDependencies, ValueStore } from '../storage/valueStore';

/** The owner of the diary that is kept while nobody is signed in. */
export const GUEST_OWNER_ID = 'guest';

const activeOwnerValue = defineStoredValue('activeOwner', z.string(), GUEST_OWNER_ID);

/** The owner whose diary has been replaced and is not yet erased. */
const replacedOwnerValue = defineStoredValue('replacedOwner', z.string().nullable(), null);

/** Tracks whose diary is open. The owner is stored on the phone, so an expired token hides nothing. */
export interface DiarySession {
  /** Values that belong to the installation, whoever is signed in. */
  deviceValues: ValueStore;
  state: StoreApi<{ diary: DiaryStore }>;
  /** Opens a diary without showing it. */
  openDiary(ownerId: string): Promise<DiaryStore>;
  /** Shows `diary`, now and after a restart. */
  activateDiary(diary: DiaryStore): Promise<void>;
  /** Like `activateDiary`, and erases the diary that was shown. The next start completes an interrupted erasure. */
  replaceDiary(diary: DiaryStore): Promise<void>;
}

export async function openDiarySession(dependencies: StoreDependencies): Promise<DiarySession> {
  const deviceValues = new ValueStore(dependencies, 'device');

  async function eraseValues(values: ValueStore): Promise<void> {
    await values.erase();
    await deviceValues.write(replacedOwnerValue, null);
  }

  async function resumeErasure(): Promise<void> {
    const ownerId = await deviceValues.read(replacedOwnerValue);
    if (ownerId !== null) await eraseValues(new ValueStore(dependencies, getDiaryNamespace(ownerId)));
  }

  await resumeErasure().catch(logErasureFailure);
  const initialDiary = await DiaryStore.open(dependencies, await deviceValues.read(activeOwnerValue));
  const state = createStore(() => ({ diary: initialDiary }));

  return {
    deviceValues,
    state,
    async openDiary(ownerId) {
      const { diary } = state.getState();
      if (diary.ownerId === ownerId) return diary;
      // A later erasure would also take what is written to the diary from now on.
      await resumeErasure();
      return DiaryStore.open(dependencies, ownerId);
    },
    async activateDiary(diary) {
      await deviceValues.write(activeOwnerValue, diary.ownerId);
      state.setState({ diary });
    },
    async replaceDiary(diary) {
      const replacedDiary = state.getState().diary;
      if (diary === replacedDiary) return;
      await deviceValues.transact((transaction) =>
        transaction.write([
          putValue(activeOwnerValue, diary.ownerId),
          putValue(replacedOwnerValue, replacedDiary.ownerId),
        ]),
      );
      state.setState({ diary });
      await eraseValues(replacedDiary.values).catch(logErasureFailure);
    },
  };
}

function logErasureFailure(error: unknown): void {
  console.warn('Erasing the replaced diary failed, and is repeated at the next start', error);
}
