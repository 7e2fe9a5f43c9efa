import { copyGuestDiary } from './copyGuestDiary';
import type { Auth } from '../../services/auth/auth';
import type { MediaStore } from '../../services/mediaStore/mediaStore';
import { removeBodyPhotoFiles } from '../bodyDiary/bodyPhotos';
import { type DiarySession, GUEST_OWNER_ID } from '../diary/diarySession';

/**
 * Shows the diary of `uid`, and moves into it everything that was stored while signed out. The guest's
 * diary is erased last, so an interrupted call loses nothing and can be repeated.
 */
export async function enterAccount(session: DiarySession, uid: string): Promise<void> {
  const { diary } = session.state.getState();
  const accountDiary = await session.openDiary(uid);
  if (diary.ownerId !== GUEST_OWNER_ID) return session.activateDiary(accountDiary);

  await copyGuestDiary(diary, accountDiary);
  await session.replaceDiary(accountDiary);
}

/** Signs out. The account's diary stays on the phone, hidden until its next sign-in. */
export async function leaveAccount(session: DiarySession, auth: Auth): Promise<void> {
  await auth.signOut();
  await session.activateDiary(await session.openDiary(GUEST_OWNER_ID));
}

/** Signs out and removes the account's diary and body photos from the phone. */
export async function eraseAccount(session: DiarySession, auth: Auth, mediaStore: MediaStore): Promise<void> {
  await removeBodyPhotoFiles({ diary: session.state.getState().diary, mediaStore });
  await auth.signOut();
  await session.replaceDiary(await session.openDiary(GUEST_OWNER_ID));
}
