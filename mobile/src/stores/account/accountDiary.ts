import { isEqual, unionWith } from 'es-toolkit';
import { z } from 'zod';

import type { Auth } from '../../services/auth/auth';
import type { MediaStore } from '../../services/mediaStore/mediaStore';
import { removeBodyPhotoFiles } from '../bodyDiary/bodyPhotos';
import { type DiarySession, GUEST_OWNER_ID } from '../diary/diarySession';
import type { DiaryStore } from '../diary/diaryStore';
import {
  INDEX_KEY_PREFIX,
  PARTITION_KEY_PREFIX,
  syncQueueValue,
  unfinishedWriteValue,
} from '../diary/diaryValues';
import { defineStoredValue } from '../storage/storedValue';
import { QUARANTINE_KEY_PREFIX } from '../storage/valueStore';
import { openAccountDiary } from '../sync/openAccountDiary';

const DIARY_KEY_PREFIXES = [
  PARTITION_KEY_PREFIX,
  INDEX_KEY_PREFIX,
  syncQueueValue.key,
  unfinishedWriteValue.key,
  QUARANTINE_KEY_PREFIX,
];

/** Shows the diary of `uid`, and moves into it everything that was stored while signed out. */
export async function enterAccount(session: DiarySession, uid: string): Promise<void> {
  const { diary } = session.state.getState();
  if (diary.ownerId === GUEST_OWNER_ID) await copyLocalValues(diary, await session.openDiary(uid));
  await openAccountDiary(session, uid);
}

/** Signs out. The account's diary stays on the phone, hidden until its next sign-in. */
export async function leaveAccount(session: DiarySession, auth: Auth): Promise<void> {
  await auth.signOut();
  await session.activateDiary(await session.openDiary(GUEST_OWNER_ID));
}

/** Signs out and removes the account's diary and body photos from the phone. */
export async function eraseAccount(session: DiarySession, auth: Auth, mediaStore: MediaStore): Promise<void> {
  const { diary } = session.state.getState();
  await leaveAccount(session, auth);
  await removeBodyPhotoFiles({ diary, mediaStore });
  await diary.values.erase();
}

/** Copies the values that never leave the phone. Lists are joined; otherwise the account's own value wins. */
async function copyLocalValues(guestDiary: DiaryStore, accountDiary: DiaryStore): Promise<void> {
  for (const key of await guestDiary.values.listKeys()) {
    if (DIARY_KEY_PREFIXES.some((prefix) => key.startsWith(prefix))) continue;
    const storedValue = defineStoredValue(key, z.unknown(), null);
    const guestValue = await guestDiary.values.read(storedValue);
    await accountDiary.values.update(storedValue, (accountValue) =>
      Array.isArray(accountValue) && Array.isArray(guestValue)
        ? unionWith(accountValue, guestValue, isEqual)
        : (accountValue ?? guestValue),
    );
  }
}
