import { getWorkoutAddress, type Workout } from '@dayring/core/workouts/workout';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestTimerBar } from './RestTimerBar';
import { sizes } from '../../../constants/tokens';
import { useIsWorkoutActive } from '../../../hooks/workouts/useWorkouts';
import { type Action, Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import type { PressHandler } from '../../ui/Touchable';

interface WorkoutFooterProps {
  workout: Workout;
  exerciseIndex: number;
  onFinish: PressHandler;
}

export function WorkoutFooter({ workout, exerciseIndex, onFinish }: WorkoutFooterProps): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const isActive = useIsWorkoutActive(workout);
  const isLastExercise = exerciseIndex === workout.exercises.length - 1;
  const showExercise = (index: number): void =>
    navigation.dispatch(CommonActions.setParams({ exerciseIndex: index }));

  function getMainAction(): Action {
    if (!isLastExercise) return { label: t('session.next'), onPress: () => showExercise(exerciseIndex + 1) };
    return isActive
      ? { label: t('session.finish'), onPress: onFinish }
      : { label: t('common:done'), onPress: () => navigation.goBack() };
  }

  return (
    <>
      {isActive && <RestTimerBar />}
      <Row gap="sm">
        {exerciseIndex > 0 && (
          <IconButton
            icon="arrow-back"
            size={sizes.control}
            label={t('session.previous')}
            onPress={() => showExercise(exerciseIndex - 1)}
          />
        )}
        <Column grow>
          <Button {...getMainAction()} />
        </Column>
        {isLastExercise && (
          <IconButton
            icon="add"
            size={sizes.control}
            label={t('routine.add')}
            onPress={() => navigation.navigate('ExercisePicker', { address: getWorkoutAddress(workout) })}
          />
        )}
      </Row>
    </>
  );
}
