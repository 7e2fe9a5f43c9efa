import { MS_PER_SECOND } from '@dayring/core/time/localDate';
import { getWorkoutAddress, type Workout } from '@dayring/core/workouts/workout';
import { summarizeWorkout } from '@dayring/core/workouts/workoutSummary';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/tokens';
import { useSecondsValue } from '../../../hooks/workouts/useSecondsValue';
import { useWorkoutExits } from '../../../hooks/workouts/useWorkoutActions';
import { formatClock, useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { useIsWorkoutActive } from '../../../hooks/workouts/useWorkouts';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScreenHeader } from '../../ui/ScreenHeader';
import type { PressHandler } from '../../ui/Touchable';
import { type MenuItem, MenuSheet } from '../MenuSheet';

interface WorkoutHeaderProps {
  workout: Workout;
  exerciseIndex: number;
  onFinish: PressHandler;
}

export function WorkoutHeader({ workout, exerciseIndex, onFinish }: WorkoutHeaderProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatTitle } = useWorkoutFormat();
  const isActive = useIsWorkoutActive(workout);
  const elapsedSeconds = useSecondsValue((now) =>
    isActive ? Math.max(0, Math.floor((now - workout.startedAt) / MS_PER_SECOND)) : 0,
  );
  const { setCount, plannedSetCount } = summarizeWorkout(workout);
  const total = workout.exercises.length;
  const subtitle = compact([
    total > 0 && t('session.position', { position: exerciseIndex + 1, total }),
    isActive && formatClock(elapsedSeconds),
  ]).join(' · ');

  return (
    <>
      <ScreenHeader
        title={formatTitle(workout)}
        subtitle={subtitle}
        actions={<WorkoutMenu workout={workout} onFinish={onFinish} />}
      />
      <View style={styles.progress}>
        <ProgressBar
          height={4}
          progress={setCount / Math.max(1, plannedSetCount)}
          label={t('today.progress', { done: setCount, total: plannedSetCount })}
        />
      </View>
    </>
  );
}

function WorkoutMenu({ workout, onFinish }: Omit<WorkoutHeaderProps, 'exerciseIndex'>): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { discardWorkout } = useWorkoutExits(workout);
  const isActive = useIsWorkoutActive(workout);
  const [isOpen, setIsOpen] = useState(false);
  const address = getWorkoutAddress(workout);
  const items = compact<MenuItem | false>([
    {
      icon: 'list',
      title: t('session.allExercises'),
      onPress: () => navigation.navigate('WorkoutExercises', address),
    },
    {
      icon: 'add',
      title: t('routine.add'),
      onPress: () => navigation.navigate('ExercisePicker', { address }),
    },
    isActive && { icon: 'flag-outline', title: t('session.finish'), onPress: onFinish },
    isActive && {
      icon: 'trash-outline',
      title: t('session.discard'),
      isDestructive: true,
      onPress: discardWorkout,
    },
  ]);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('session.options')} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={t('session.options')} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
