import type { WorkoutAddress } from '@dayring/core/workouts/workout';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RoutineExercises } from '../../components/workouts/plan/RoutineExercises';

export function WorkoutExercisesScreen({ route }: StaticScreenProps<WorkoutAddress>): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('session.allExercises')} />}>
      <RoutineExercises
        address={route.params}
        onOpenExercise={(_, exerciseIndex) =>
          navigation.dispatch(StackActions.popTo('Workout', { ...route.params, exerciseIndex }))
        }
      />
    </Screen>
  );
}
