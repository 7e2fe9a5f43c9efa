import { StreakTile } from '../../components/streak/StreakTile';
import { TodayWorkoutCard } from '../../components/workouts/TodayWorkoutCard';
import { PhotoTile } from '../../components/photo/PhotoTile';
import type { ReactNode } from 'react';

import { UnreadableDataNotice } from '../../components/diary/UnreadableDataNotice';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { AddFoodBar } from '../../components/food/AddFoodBar';
import { UsualFoodChips } from '../../components/food/UsualFoodChips';
import { BudgetTiles } from '../../components/home/BudgetTiles';
import { HomeHeader } from '../../components/home/HomeHeader';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { WaterTile } from '../../components/water/WaterTile';

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />}>
      <UnreadableDataNotice />
      <WeekStrip />
      <BudgetTiles />
      <AddFoodBar />
      <UsualFoodChips />
      <Row gap="sm" align="stretch">
        <PhotoTile />
        <WaterTile />
      </Row>
      <Row gap="sm" align="stretch">
        <StreakTile />
      </Row>
      <TodayWorkoutCard />
    </Screen>
  );
}
