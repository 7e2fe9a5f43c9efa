import { getIsoWeekday } from '@dayring/core/time/localDate';
import { getWorkoutAddress } from '@dayring/core/workouts/workout';
import medalArt from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import lifterArt from '@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp';
import fireArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import sleepArt from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { type TodayWorkout, useTodayWorkout } from '../../hooks/workouts/useWorkouts';
import { Icon } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Skeleton } from '../ui/Skeleton';

/** Today's workout on Home. */
export function TodayWorkoutCard(): ReactNode {
  const today = useTodayWorkout();
  const isTodaySelected = useSelectedDate().date === useToday();
  if (!isTodaySelected) return null;
  if (today === undefined) return <Skeleton height={68} />;
  return (
    <ListGroup>
      <TodayWorkoutRow today={today} />
    </ListGroup>
  );
}

function TodayWorkoutRow({ today }: { today: TodayWorkout }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { formatTitle, describeRoutine, describeSummary } = useWorkoutFormat();
  const weekday = getIsoWeekday(useToday());
  const openPlanDay = (): void => navigation.navigate('PlanDay', { weekday });

  switch (today.status) {
    case 'active': {
      const progressText = t('today.progress', {
        done: today.summary.setCount,
        total: today.summary.plannedSetCount,
      });
      return (
        <ListRow
          art={fireArt}
          title={formatTitle(today.summary)}
          subtitle={`${t('today.active')} · ${progressText}`}
          trailing={<Icon name="play-circle" size={36} />}
          onPress={() => navigation.navigate('Workout', getWorkoutAddress(today.summary))}
        />
      );
    }
    case 'logged':
      return (
        <ListRow
          art={medalArt}
          title={formatTitle(today.summary)}
          subtitle={describeSummary(today.summary)}
          trailing={<Icon name="checkmark-circle" size={26} color="success" />}
          onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(today.summary))}
        />
      );
    case 'planned':
      return (
        <ListRow
          art={lifterArt}
          title={formatTitle(today.routine)}
          subtitle={describeRoutine(today.routine)}
          onPress={openPlanDay}
        />
      );
    case 'rest':
      return (
        <ListRow
          art={sleepArt}
          title={t('today.rest')}
          subtitle={t('today.restMessage')}
          onPress={openPlanDay}
        />
      );
    case 'noPlan':
      return (
        <ListRow
          art={lifterArt}
          title={t('plan.emptyTitle')}
          subtitle={t('plan.create')}
          onPress={() => navigation.navigate('PlanSetup')}
        />
      );
  }
}
