import { putDayTargets, readDayTargets } from '@dayring/core/diary/dayTargets';
import { putTestEntry } from '@dayring/core/test/fixtures';
import { addDays, MS_PER_DAY } from '@dayring/core/time/localDate';
import { act } from '@testing-library/react-native';

import { DayTargetsTask } from './DayTargetsTask';
import { flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

const TOMORROW = addDays(TODAY, 1);

it("replaces the targets that a signed-out diary brought to today with the profile's", async () => {
  const { diary } = await renderScreen(<DayTargetsTask />);
  const guestTargets = putDayTargets(TODAY, { kcal: 1200, proteinGrams: 98, fatGrams: 40, carbsGrams: 112 });

  await act(() => diary.mergeRecords([{ ...guestTargets, updatedAt: 0 }], { shouldQueue: true }));
  await flushUpdates();

  expect(readDayTargets(await diary.readDay(TODAY))?.kcal).toBe(2000);
});

it('stores the targets of a day that was planned ahead when it begins', async () => {
  const { diary, services } = await renderScreen(<DayTargetsTask />, {
    changes: [putTestEntry({ date: TOMORROW })],
  });

  act(() => services.clock.advance(MS_PER_DAY));
  await flushUpdates();

  expect(readDayTargets(await diary.readDay(TOMORROW))?.kcal).toBe(2000);
});

it('leaves an empty day empty', async () => {
  const { diary } = await renderScreen(<DayTargetsTask />);

  expect(await diary.readDay(TODAY)).toEqual([]);
});
