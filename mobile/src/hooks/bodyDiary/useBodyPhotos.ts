import { findLatestWeightKg, weightIndex } from '@dayring/core/profile/weightLog';
import { addDays, listDates, listMonths, type LocalDate } from '@dayring/core/time/localDate';
import { pick, sortBy } from 'es-toolkit';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import type { PhotoSource } from '../../services/photoPicker/photoPicker';
import {
  addBodyPhoto,
  type BodyPhoto,
  bodyPhotosValue,
  removeBodyPhoto,
  setBodyPhotoDate,
} from '../../stores/bodyDiary/bodyPhotos';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useLocalValue } from '../app/useStoredValue';
import { useIndex } from '../diary/useRecords';
import { usePickPhoto } from '../photo/usePickPhoto';

export type { BodyPhoto };

const MAX_SIDE_PIXELS = 2000;

/** Returns the photos, latest first, or undefined while they load. */
export function useBodyPhotos(): BodyPhoto[] | undefined {
  const photos = useLocalValue(bodyPhotosValue);
  return photos && sortBy(photos, ['date', 'takenAt']).reverse();
}

/** Returns the latest weight of the week up to the photo's date, if any. */
export function usePhotoWeightKg({ date }: BodyPhoto): number | undefined {
  const startDate = addDays(date, -6);
  return useIndex(
    weightIndex,
    listMonths(startDate, date),
    (weights) => findLatestWeightKg(pick(weights, listDates(startDate, date)), date) ?? undefined,
  );
}

/** Each action shows its own failure. */
interface BodyPhotoActions {
  addPhoto: (source: PhotoSource) => Promise<void>;
  changeDate: (photo: BodyPhoto, date: LocalDate) => Promise<void>;
  removePhoto: (photo: BodyPhoto) => Promise<void>;
}

export function useBodyPhotoActions(): BodyPhotoActions {
  const showSaveFailure = useShowSaveFailure();
  const { clock, createId, mediaStore } = useServices();
  const diary = useDiary();
  const pickPhoto = usePickPhoto(MAX_SIDE_PIXELS);

  return {
    addPhoto: async (source) => {
      const photo = await pickPhoto(source);
      if (photo)
        await addBodyPhoto({ diary, mediaStore, createId }, photo, clock.getNow()).catch(showSaveFailure);
    },
    changeDate: ({ id }, date) => setBodyPhotoDate(diary, id, date).catch(showSaveFailure),
    removePhoto: ({ id }) => removeBodyPhoto({ diary, mediaStore }, id).catch(showSaveFailure),
  };
}
