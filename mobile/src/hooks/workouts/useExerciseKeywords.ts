import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { useTranslation } from 'react-i18next';

/** Returns a function that lists an exercise's main muscles and equipment in the app's language. */
export function useExerciseKeywords(): (exercise: LibraryExercise) => string {
  const { t } = useTranslation('workouts');
  const muscleNames = t('muscles', { returnObjects: true });
  const equipmentNames = t('equipment', { returnObjects: true });
  return ({ primaryMuscles, equipment }) =>
    [
      ...primaryMuscles.map((muscle) => muscleNames[muscle]),
      ...equipment.map((item) => equipmentNames[item]),
    ].join(' ');
}
