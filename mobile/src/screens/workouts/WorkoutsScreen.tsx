import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/navigation/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { Tile } from '../../components/ui/Tile';
import { RecentWorkouts } from '../../components/workouts/history/RecentWorkouts';
import { StarterExercises } from '../../components/workouts/library/StarterExercises';
import { TodayCard } from '../../components/workouts/plan/TodayCard';
import { WeekCard } from '../../components/workouts/plan/WeekCard';
import { WeekPlanList } from '../../components/workouts/plan/WeekPlanList';
import { useTodayWorkout } from '../../hooks/workouts/useWorkouts';

export function WorkoutsScreen(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const hasNoPlan = useTodayWorkout()?.status === 'noPlan';
  const historyButton = (
    <IconButton
      icon="calendar-outline"
      label={t('history.title')}
      onPress={() => navigation.navigate('WorkoutHistory')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('title')} actions={historyButton} />}>
      <WeekCard />
      <TodayCard />
      <Row gap="sm" align="stretch">
        <Tile
          isStacked
          art={trophyArt}
          title={t('strength.tileTitle')}
          caption={t('strength.tileCaption')}
          onPress={() => navigation.navigate('Strength')}
        />
        <Tile
          isStacked
          art={bicepsArt}
          title={t('library.title')}
          caption={t('library.tileCaption', { count: listExercises().length })}
          onPress={() => navigation.navigate('ExerciseLibrary')}
        />
      </Row>
      <WeekPlanList />
      <RecentWorkouts />
      {hasNoPlan && <StarterExercises />}
    </Screen>
  );
}
