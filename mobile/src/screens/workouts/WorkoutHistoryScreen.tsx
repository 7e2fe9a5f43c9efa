import { getMonth, type LocalDate } from '@dayring/core/time/localDate';
import { getWorkoutAddress } from '@dayring/core/workouts/workout';
import calendarArt from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/Card';
import { MonthCalendar } from '../../components/ui/MonthCalendar';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SkeletonList } from '../../components/ui/Skeleton';
import { TrainingDay } from '../../components/workouts/history/TrainingDay';
import { WorkoutList } from '../../components/workouts/history/WorkoutList';
import { WorkoutTotals } from '../../components/workouts/history/WorkoutTotals';
import { useToday } from '../../hooks/app/useClock';
import { useWorkoutSummaries } from '../../hooks/workouts/useWorkouts';

export function WorkoutHistoryScreen(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const [month, setMonth] = useState(getMonth(useToday()));
  const summaries = useWorkoutSummaries([month]);

  function renderDay(date: LocalDate): ReactNode {
    const summary = summaries?.find((candidate) => candidate.date === date);
    if (summary === undefined) return <TrainingDay date={date} status="rest" />;
    return (
      <TrainingDay
        date={date}
        status="logged"
        onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(summary))}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />}>
      <Card>
        <MonthCalendar month={month} onMonthChange={setMonth} renderDay={renderDay} />
      </Card>
      {summaries === undefined && <SkeletonList />}
      {summaries?.length === 0 && (
        <Notice art={calendarArt} title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
      )}
      {summaries !== undefined && summaries.length > 0 && (
        <>
          <WorkoutTotals summaries={summaries} />
          <SectionTitle title={t('workoutCount', { count: summaries.length })} />
          <WorkoutList summaries={summaries} />
        </>
      )}
    </Screen>
  );
}
