import { putWeight } from '@dayring/core/profile/weightLog';
import { putTestEntry } from '@dayring/core/test/fixtures';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { HomeScreen } from './HomeScreen';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { MealCard } from '../../components/food/MealCard';
import { UsualFoodChips } from '../../components/food/UsualFoodChips';
import { BudgetTiles } from '../../components/home/BudgetTiles';
import { WaterTile } from '../../components/water/WaterTile';
import { createTestServices, flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

it('shows the calories over the target', async () => {
  await renderScreen(<HomeScreen />, { changes: [putTestEntry({ grams: 1100 })] });

  expect(screen.getByRole('button', { name: /^200 kcal over/ })).toBeOnTheScreen();
});

it('rolls over at midnight while it is open', async () => {
  const { services } = await renderScreen(<HomeScreen />, { changes: [putTestEntry()] });

  act(() => services.clock.advance(MS_PER_DAY));
  await flushUpdates();

  expect(screen.getByRole('button', { name: /^2,000 kcal left/ })).toBeOnTheScreen();
});

it('bases the water target on the latest weight', async () => {
  await renderScreen(<HomeScreen />, { changes: [putWeight('2026-03-01', { kg: 80, loggedAt: 0 })] });

  expect(screen.getByRole('button', { name: 'Water: 0 of 2,800 ml' })).toBeOnTheScreen();
});

it('reports a day that could not be read', async () => {
  const services = createTestServices();
  services.storage.items.set(`dayring/diary/guest/partition/${TODAY}`, '{');

  await renderScreen(<HomeScreen />, { services });

  expect(screen.getByText(/It belongs to 7 January 2027/)).toBeOnTheScreen();
});

it('re-renders nothing about food when water is logged', async () => {
  const onRender = jest.fn();
  const { user } = await renderScreen(
    <>
      <Profiler id="food" onRender={onRender}>
        <WeekStrip />
        <BudgetTiles />
        <UsualFoodChips />
        <MealCard date={TODAY} slot="breakfast" />
      </Profiler>
      <WaterTile />
    </>,
    { changes: [putTestEntry()] },
  );
  await flushUpdates();
  onRender.mockClear();

  await user.press(screen.getByRole('button', { name: 'Add 250 ml of water' }));
  await screen.findByRole('button', { name: /^Water: 250/ });

  expect(onRender).not.toHaveBeenCalled();
});
