import type { WorkoutAddress } from '@dayring/core/workouts/workout';
import { summarizeWorkout } from '@dayring/core/workouts/workoutSummary';
import clipboardArt from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { CompletionCard } from '../../components/workouts/history/CompletionCard';
import { SummaryMenu } from '../../components/workouts/history/SummaryMenu';
import { WorkoutResults } from '../../components/workouts/history/WorkoutResults';
import { WorkoutTotals } from '../../components/workouts/history/WorkoutTotals';
import { WorkoutGate } from '../../components/workouts/session/WorkoutGate';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';

export function WorkoutSummaryScreen({
  route,
}: StaticScreenProps<WorkoutAddress & { isJustFinished?: boolean }>): ReactNode {
  const { isJustFinished } = route.params;
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormat();
  const { formatTitle } = useWorkoutFormat();
  const today = useToday();

  return (
    <WorkoutGate address={route.params}>
      {(workout) => (
        <Screen
          header={
            <ScreenHeader
              title={formatTitle(workout)}
              subtitle={`${formatDay(workout.date, today)} · ${formatTime(workout.minuteOfDay)}`}
              actions={<SummaryMenu workout={workout} />}
            />
          }
          footer={
            isJustFinished && (
              <Button label={t('common:done')} onPress={() => navigation.dispatch(StackActions.popToTop())} />
            )
          }
        >
          {isJustFinished && <CompletionCard />}
          <WorkoutTotals summaries={[summarizeWorkout(workout)]} />
          {workout.note !== '' && (
            <Notice art={clipboardArt} title={t('note.title')} message={workout.note} />
          )}
          <WorkoutResults workout={workout} />
        </Screen>
      )}
    </WorkoutGate>
  );
}
