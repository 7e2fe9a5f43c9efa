import { getIsoWeekday, getMonth, listWeekDates, type LocalDate } from '@dayring/core/time/localDate';
import { countTrainingDays } from '@dayring/core/workouts/planDay';
import { getWorkoutAddress } from '@dayring/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/tokens';
import { useToday } from '../../../hooks/app/useClock';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useWeekPlan, useWorkoutSummaries } from '../../../hooks/workouts/useWorkouts';
import { WEEK_WIDTH_STYLE } from '../../diary/DayRing';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TrainingDay } from '../history/TrainingDay';

/** This week's days. A logged one opens its workout, and any other its day of the plan. */
export function WeekCard(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  // On a narrow screen, seven touch targets are wider than a card.
  const isNarrow = useIsNarrowScreen();
  const Container = isNarrow ? Column : Card;
  const plan = useWeekPlan();
  const dates = listWeekDates(useToday());
  const summaries = (useWorkoutSummaries(uniq(dates.map(getMonth))) ?? []).filter(({ date }) =>
    dates.includes(date),
  );
  const counts = { done: summaries.length, total: countTrainingDays(plan) };

  function renderDay(date: LocalDate): ReactNode {
    const weekday = getIsoWeekday(date);
    const summary = summaries.find((candidate) => candidate.date === date);
    return summary ? (
      <TrainingDay
        hasWeekday
        date={date}
        status="logged"
        onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(summary))}
      />
    ) : (
      <TrainingDay
        hasWeekday
        date={date}
        status={plan[weekday] ? 'planned' : 'rest'}
        onPress={() => navigation.navigate('PlanDay', { weekday })}
      />
    );
  }

  return (
    <Container gap="md" style={!isNarrow && styles.card}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="cardTitle">
          {t('week.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {counts.total > 0 && counts.done <= counts.total
            ? t('week.progress', counts)
            : t('workoutCount', { count: counts.done })}
        </Text>
      </Row>
      <Row style={isNarrow ? WEEK_WIDTH_STYLE : styles.days}>
        {dates.map((date) => (
          <Column key={date} grow>
            {renderDay(date)}
          </Column>
        ))}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  days: { marginHorizontal: -spacing.sm },
});
