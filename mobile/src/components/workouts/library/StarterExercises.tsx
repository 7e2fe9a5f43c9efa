import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseRow } from './ExerciseRow';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { ListGroup } from '../../ui/List';
import { SectionTitle } from '../../ui/SectionTitle';

const STARTER_EXERCISE_IDS = ['back-squat', 'bench-press', 'pull-up', 'plank'];

/** A few exercises to look at while there is no plan. */
export function StarterExercises(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const resolveExercise = useExerciseResolver();

  return (
    <>
      <SectionTitle
        title={t('library.starters')}
        action={{ label: t('history.seeAll'), onPress: () => navigation.navigate('ExerciseLibrary') }}
      />
      <ListGroup>
        {STARTER_EXERCISE_IDS.map((exerciseId) => (
          <ExerciseRow
            key={exerciseId}
            exercise={resolveExercise(exerciseId)}
            onPress={() => navigation.navigate('Exercise', { exerciseId })}
          />
        ))}
      </ListGroup>
    </>
  );
}
