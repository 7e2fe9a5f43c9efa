import type { ReactNode } from 'react';

import { HomeTimeline } from '../../components/blocks/HomeTimeline';
import { UnreadableDataNotice } from '../../components/diary/UnreadableDataNotice';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { AddFoodBar } from '../../components/food/AddFoodBar';
import { UsualFoodChips } from '../../components/food/UsualFoodChips';
import { StepsTile } from '../../components/health/StepsTile';
import { HintCard } from '../../components/hints/HintCard';
import { BudgetTiles } from '../../components/home/BudgetTiles';
import { HomeHeader } from '../../components/home/HomeHeader';
import { PhotoTile } from '../../components/photo/PhotoTile';
import { RemindersOffer } from '../../components/reminders/RemindersOffer';
import { StreakTile } from '../../components/streak/StreakTile';
import { Screen } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { WaterTile } from '../../components/water/WaterTile';
import { TodayWorkoutCard } from '../../components/workouts/TodayWorkoutCard';

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />}>
      <UnreadableDataNotice />
      <WeekStrip />
      <BudgetTiles />
      <HintCard />
      <AddFoodBar />
      <UsualFoodChips />
      <Column gap="sm">
        <Row gap="sm" align="stretch">
          <PhotoTile />
          <WaterTile />
        </Row>
        <Row gap="sm" align="stretch">
          <StepsTile />
          <StreakTile />
        </Row>
      </Column>
      <TodayWorkoutCard />
      <RemindersOffer />
      <HomeTimeline />
    </Screen>
  );
}
