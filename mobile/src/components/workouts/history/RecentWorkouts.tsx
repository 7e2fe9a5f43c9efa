import { addMonths, getMonth } from '@dayring/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkoutList } from './WorkoutList';
import { useToday } from '../../../hooks/app/useClock';
import { useWorkoutSummaries } from '../../../hooks/workouts/useWorkouts';
import { SectionTitle } from '../../ui/SectionTitle';

const SHOWN_WORKOUT_COUNT = 3;

export function RecentWorkouts(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const month = getMonth(useToday());
  const summaries = useWorkoutSummaries([addMonths(month, -1), month]) ?? [];
  if (summaries.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t('history.recent')}
        action={{ label: t('history.seeAll'), onPress: () => navigation.navigate('WorkoutHistory') }}
      />
      <WorkoutList summaries={summaries.slice(0, SHOWN_WORKOUT_COUNT)} />
    </>
  );
}
