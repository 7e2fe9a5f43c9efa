import { recognizePlateContract } from '@dayring/core/photo/plate/plateContract';
import { plateCorrectionRecordType } from '@dayring/core/photo/plate/plateCorrection';
import { type PlateProposal, proposeDishes } from '@dayring/core/photo/plate/proposeDishes';
import { selectRecords } from '@dayring/core/records/diaryRecord';

import type { RecognizePhoto } from './usePhotoRecognition';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { usePersonalFoods } from '../food/usePersonalFoods';

/** Only the photo goes to the server. The user's history and corrections are applied on the phone. */
export function useRecognizePlate(): RecognizePhoto<PlateProposal> {
  const { api, catalog } = useServices();
  const diary = useDiary();
  const { personalFoods } = usePersonalFoods();

  return async (photo) => {
    const recognition = await api.call(recognizePlateContract, { photoBase64: photo.base64 });
    if (recognition.regions.length === 0) return null;
    const corrections = selectRecords(diary.getLibraryRecords(), plateCorrectionRecordType);
    return proposeDishes(recognition, { catalog, personalFoods, corrections });
  };
}
