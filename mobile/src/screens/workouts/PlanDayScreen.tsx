import { estimateDurationMinutes } from '@dayring/core/workouts/routine';
import sleepArt from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { MusclesCard } from '../../components/workouts/MusclesCard';
import { PlanDayMenu } from '../../components/workouts/plan/PlanDayMenu';
import { RoutineExercises } from '../../components/workouts/plan/RoutineExercises';
import { useWeekdayName } from '../../hooks/workouts/useWeekdayName';
import { useOpenWorkout } from '../../hooks/workouts/useWorkoutActions';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { useActiveWorkout, useWeekPlan } from '../../hooks/workouts/useWorkouts';

export function PlanDayScreen({ route }: StaticScreenProps<{ weekday: number }>): ReactNode {
  const { weekday } = route.params;
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { formatTitle, formatMinutes } = useWorkoutFormat();
  const getWeekdayName = useWeekdayName();
  const routine = useWeekPlan()[weekday];
  const activeWorkout = useActiveWorkout();
  const openWorkout = useOpenWorkout();

  if (routine === undefined) {
    return (
      <Screen header={<ScreenHeader title={getWeekdayName(weekday)} />}>
        <StateMessage
          art={sleepArt}
          title={t('today.rest')}
          message={t('plan.restMessage')}
          action={{
            label: t('routine.add'),
            onPress: () => navigation.navigate('ExercisePicker', { address: { weekday } }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatTitle(routine)}
          subtitle={`${getWeekdayName(weekday)} · ${formatMinutes(estimateDurationMinutes(routine))}`}
          actions={<PlanDayMenu weekday={weekday} routine={routine} />}
        />
      }
      footer={
        <Button
          icon="play"
          label={t(activeWorkout ? 'today.resume' : 'today.start')}
          onPress={() => openWorkout(routine)}
        />
      }
    >
      <RoutineExercises
        address={{ weekday }}
        onOpenExercise={({ exerciseId }) => navigation.navigate('Exercise', { exerciseId })}
      />
      <MusclesCard exerciseIds={routine.exercises.map(({ exerciseId }) => exerciseId)} />
    </Screen>
  );
}
