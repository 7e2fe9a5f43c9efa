import { getLocalDate, type LocalDate, localDateSchema } from '@dayring/core/time/localDate';
import { difference } from 'es-toolkit';
import { z } from 'zod';

import type { MediaFile, MediaStore } from '../../services/mediaStore/mediaStore';
import type { DiaryStore } from '../diary/diaryStore';
import { defineStoredValue, putValue, type StoredValue, type ValueWrite } from '../storage/storedValue';

const bodyPhotoSchema = z.object({
  /** The file's id in `MediaStore`. */
  id: z.string(),
  date: localDateSchema,
  takenAt: z.int(),
});
export type BodyPhoto = z.infer<typeof bodyPhotoSchema>;

/** No backup holds the list, and a file names neither its owner nor its date. */
const replicaValue = defineStoredValue('replica/bodyPhotos', z.array(bodyPhotoSchema).nullable(), null);

/** A phone-only value and not a record, so neither sync nor the export ever sees it. */
export const bodyPhotosValue: StoredValue<BodyPhoto[]> = {
  ...defineStoredValue('bodyPhotos', z.array(bodyPhotoSchema), []),
  itemSchema: bodyPhotoSchema,
  replica: replicaValue,
};

/** The files of photos that are being added. A file that no list names could never be deleted. */
const pendingFileIdsValue = defineStoredValue('pendingBodyPhotoIds', z.array(z.string()), []);

interface BodyPhotoDependencies {
  diary: DiaryStore;
  mediaStore: MediaStore;
}

/** Also removes the file that an interrupted earlier call left. */
export async function addBodyPhoto(
  { diary, mediaStore, createId }: BodyPhotoDependencies & { createId: () => string },
  file: MediaFile,
  now: number,
): Promise<void> {
  const photo = { id: createId(), date: getLocalDate(now), takenAt: now };
  await removePendingFiles({ diary, mediaStore });
  await diary.values.write(pendingFileIdsValue, [photo.id]);
  try {
    await mediaStore.put(photo.id, file);
    await diary.values.transact(async (transaction) => {
      const photos = await transaction.read(bodyPhotosValue);
      await transaction.write([...putPhotos([...photos, photo]), putValue(pendingFileIdsValue, [])]);
    });
  } catch (error) {
    await mediaStore.remove(photo.id);
    throw error;
  }
}

export function setBodyPhotoDate(diary: DiaryStore, id: string, date: LocalDate): Promise<void> {
  return updatePhotos(diary, (photos) =>
    photos.map((photo) => (photo.id === id ? { ...photo, date } : photo)),
  );
}

export async function removeBodyPhoto(
  { diary, mediaStore }: BodyPhotoDependencies,
  id: string,
): Promise<void> {
  await mediaStore.remove(id);
  await updatePhotos(diary, (photos) => photos.filter((photo) => photo.id !== id));
}

export async function removeBodyPhotoFiles({ diary, mediaStore }: BodyPhotoDependencies): Promise<void> {
  await removePendingFiles({ diary, mediaStore });
  for (const { id } of await diary.values.read(bodyPhotosValue)) await mediaStore.remove(id);
}

function putPhotos(photos: BodyPhoto[]): ValueWrite[] {
  return [putValue(bodyPhotosValue, photos), putValue(replicaValue, photos)];
}

function updatePhotos(diary: DiaryStore, getNext: (photos: BodyPhoto[]) => BodyPhoto[]): Promise<void> {
  return diary.values.transact(async (transaction) =>
    transaction.write(putPhotos(getNext(await transaction.read(bodyPhotosValue)))),
  );
}

async function removePendingFiles({ diary, mediaStore }: BodyPhotoDependencies): Promise<void> {
  const listedIds = (await diary.values.read(bodyPhotosValue)).map(({ id }) => id);
  const pendingIds = await diary.values.read(pendingFileIdsValue);
  for (const id of difference(pendingIds, listedIds)) await mediaStore.remove(id);
}
