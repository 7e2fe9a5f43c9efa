import type { LocalDate } from '@dayring/core/time/localDate';
import {
  countWorkingSets,
  getWorkoutAddress,
  selectExerciseSets,
  selectWorkouts,
} from '@dayring/core/workouts/workout';
import clipboardArt from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/tokens';
import { useToday } from '../../../hooks/app/useClock';
import { useFormat } from '../../../hooks/app/useFormat';
import { useDay } from '../../../hooks/diary/useRecords';
import { useDailyBests } from '../../../hooks/workouts/useBests';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { useBottomPadding } from '../../ui/Screen';
import { Skeleton, SkeletonList } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { LoggedSetList } from '../history/LoggedSetList';

/** Lists every date of an exercise. Only the days that scroll into view are read. */
export function ExerciseHistory({ exerciseId }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation('workouts');
  const bottomPadding = useBottomPadding();
  const dailyBests = useDailyBests(exerciseId);

  return (
    <FlashList
      data={Object.keys(dailyBests ?? {})
        .sort()
        .reverse()}
      keyExtractor={(date) => date}
      renderItem={({ item }) => <ExerciseDay date={item} exerciseId={exerciseId} />}
      ListEmptyComponent={
        dailyBests === undefined ? (
          <SkeletonList />
        ) : (
          <StateMessage
            art={clipboardArt}
            title={t('detail.emptyTitle')}
            message={t('detail.emptyMessage')}
          />
        )
      }
      contentContainerStyle={{ ...styles.list, paddingBottom: bottomPadding }}
    />
  );
}

function ExerciseDay({ date, exerciseId }: { date: LocalDate; exerciseId: string }): ReactNode {
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const { formatTitle } = useWorkoutFormat();
  const today = useToday();
  const workouts = useDay(date, (records) =>
    selectWorkouts(records, date).filter((workout) => countWorkingSets(workout, exerciseId) > 0),
  );

  return (
    <Column gap="md" style={styles.day}>
      {workouts === undefined && <Skeleton height={140} />}
      {workouts?.map((workout) => (
        <Card
          key={workout.sessionId}
          gap="sm"
          onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(workout))}
        >
          <Row gap="md">
            <Text variant="cardTitle">{formatDay(date, today)}</Text>
            <Column grow>
              <Text variant="caption" color="textSecondary" align="right" numberOfLines={1}>
                {formatTitle(workout)}
              </Text>
            </Column>
          </Row>
          <LoggedSetList sets={selectExerciseSets(workout, exerciseId)} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  day: { paddingBottom: spacing.md },
});
