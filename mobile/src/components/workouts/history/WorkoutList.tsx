import { getWorkoutAddress } from '@dayring/core/workouts/workout';
import type { WorkoutSummary } from '@dayring/core/workouts/workoutSummary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useToday } from '../../../hooks/app/useClock';
import { useFormat } from '../../../hooks/app/useFormat';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { ListGroup, ListRow } from '../../ui/List';

export function WorkoutList({ summaries }: { summaries: readonly WorkoutSummary[] }): ReactNode {
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const { formatTitle, describeSummary } = useWorkoutFormat();
  const today = useToday();

  return (
    <ListGroup>
      {summaries.map((summary) => (
        <ListRow
          key={summary.date + summary.sessionId}
          title={`${formatTitle(summary)} · ${formatDay(summary.date, today)}`}
          subtitle={describeSummary(summary)}
          onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(summary))}
        />
      ))}
    </ListGroup>
  );
}
