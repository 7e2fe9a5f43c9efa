import { getLocalDate, type LocalDate, localDateSchema } from '@dayring/core/time/localDate';
import { z } from 'zod';

import type { MediaFile, MediaStore } from '../../services/mediaStore/mediaStore';
import type { DiaryStore } from '../diary/diaryStore';
import { defineStoredValue } from '../storage/storedValue';

const bodyPhotoSchema = z.object({
  /** The file's id in `MediaStore`. */
  id: z.string(),
  date: localDateSchema,
  takenAt: z.int(),
});
export type BodyPhoto = z.infer<typeof bodyPhotoSchema>;

/** A phone-only value and not a record, so neither sync nor the export ever sees it. */
export const bodyPhotosValue = defineStoredValue('bodyPhotos', z.array(bodyPhotoSchema), []);

interface BodyPhotoDependencies {
  diary: DiaryStore;
  mediaStore: MediaStore;
}

export async function addBodyPhoto(
  { diary, mediaStore }: BodyPhotoDependencies,
  file: MediaFile,
  now: number,
): Promise<void> {
  const photo = { id: await mediaStore.put(file), date: getLocalDate(now), takenAt: now };
  try {
    await diary.values.update(bodyPhotosValue, (photos) => [...photos, photo]);
  } catch (error) {
    // A file that no list names could never be seen or deleted.
    await mediaStore.remove(photo.id);
    throw error;
  }
}

export function setBodyPhotoDate(diary: DiaryStore, id: string, date: LocalDate): Promise<void> {
  return diary.values.update(bodyPhotosValue, (photos) =>
    photos.map((photo) => (photo.id === id ? { ...photo, date } : photo)),
  );
}

export async function removeBodyPhoto(
  { diary, mediaStore }: BodyPhotoDependencies,
  id: string,
): Promise<void> {
  await mediaStore.remove(id);
  await diary.values.update(bodyPhotosValue, (photos) => photos.filter((photo) => photo.id !== id));
}

export async function removeBodyPhotoFiles({ diary, mediaStore }: BodyPhotoDependencies): Promise<void> {
  for (const { id } of await diary.values.read(bodyPhotosValue)) await mediaStore.remove(id);
}
