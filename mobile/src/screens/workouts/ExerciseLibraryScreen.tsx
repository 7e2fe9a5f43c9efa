import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseBrowser } from '../../components/workouts/library/ExerciseBrowser';
import { useLibraryExercises } from '../../hooks/workouts/useExercises';

export function ExerciseLibraryScreen(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const exercises = useLibraryExercises();
  return (
    <ExerciseBrowser
      title={t('library.title')}
      exercises={exercises}
      onPress={({ id }) => navigation.navigate('Exercise', { exerciseId: id })}
    />
  );
}
