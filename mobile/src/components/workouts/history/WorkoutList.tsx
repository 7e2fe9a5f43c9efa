import { getWorkoutAddress } from '@dayring/core/workouts/workout';
import type { WorkoutSummary } from '@dayring/core/workouts/workoutSummary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useToday } from '../../../hooks/app/useClock';
import { useFormat } from '../../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { ListGroup } from '../../ui/List';
import { WorkoutRow } from '../WorkoutRow';

export function WorkoutList({ summaries }: { summaries: readonly WorkoutSummary[] }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { formatTitle, describeSummary } = useWorkoutFormat();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();

  return (
    <ListGroup>
      {summaries.map((summary) => (
        <WorkoutRow
          key={summary.date + summary.sessionId}
          day={formatDate(summary.date, 'day')}
          month={formatDate(summary.date, 'monthShort')}
          isToday={summary.date === today}
          title={formatTitle(summary)}
          subtitle={describeSummary(summary, { hasVolume: !isNarrow })}
          onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(summary))}
        />
      ))}
    </ListGroup>
  );
}
