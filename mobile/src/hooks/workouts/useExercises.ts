import { getExercise, listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { selectRecords } from '@dayring/core/records/diaryRecord';
import {
  convertOwnExercise,
  type LibraryExercise,
  type OwnExercise,
  ownExerciseRecordType,
  selectOwnExercises,
} from '@dayring/core/workouts/ownExercise';
import { useTranslation } from 'react-i18next';

import { useLibrary } from '../diary/useRecords';

/** Returns the user's own exercises and the catalogue's. */
export function useLibraryExercises(): LibraryExercise[] {
  return [...useLibrary(selectOwnExercises), ...listExercises()];
}

/** An id that has not synced yet, or that a later version added, resolves to a placeholder. */
export function useExerciseResolver(): (exerciseId: string) => LibraryExercise {
  const { t } = useTranslation('workouts');
  const ownRecords = useLibrary((records) => selectRecords(records, ownExerciseRecordType));
  const placeholder: OwnExercise = {
    name: t('own.unknown'),
    muscle: 'chest',
    equipment: [],
    measure: 'weightReps',
    isArchived: true,
  };

  return (exerciseId) =>
    getExercise(exerciseId) ??
    convertOwnExercise(exerciseId, ownRecords.find(({ id }) => id === exerciseId)?.data ?? placeholder);
}

export function useExercise(exerciseId: string): LibraryExercise {
  return useExerciseResolver()(exerciseId);
}
