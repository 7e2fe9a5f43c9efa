import { selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { putRecord } from '@dayring/core/records/diaryRecord';
import { GRANOLA, putTestEntry } from '@dayring/core/test/fixtures';
import { createWaterLog, sumWaterMl, waterLogRecordType } from '@dayring/core/water/waterLog';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';
import { UsualFoodChips } from '../food/UsualFoodChips';
import { WaterLogList } from '../water/WaterLogList';
import { WaterTile } from '../water/WaterTile';

const DOUBLE_TAP_INTERVAL_MS = 150;

/** Each tap goes to the first button that then has `name`, as two taps on one spot do. */
async function tapTwice(name: string | RegExp, intervalMs = DOUBLE_TAP_INTERVAL_MS) {
  const pressTarget = () => act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]!));
  await pressTarget();
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  await pressTarget();
  await flushUpdates();
}

it('ignores a press while the earlier one is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  await renderScreen(<Button label="Save" onPress={onPress} />);

  await tapTwice('Save', 1000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('takes both taps when the handler saves nothing', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Increase" onPress={onPress} />);

  await tapTwice('Increase');

  expect(onPress).toHaveBeenCalledTimes(2);
});

it.each([
  [DOUBLE_TAP_INTERVAL_MS, 250],
  [500, 500],
])('logs two taps on a glass that are %i ms apart as %i ml', async (intervalMs, expectedMl) => {
  const { diary } = await renderScreen(<WaterTile />);

  await tapTwice(/^Add 250\sml/, intervalMs);

  expect(sumWaterMl(await diary.readDay(TODAY))).toBe(expectedMl);
});

it('does not delete the row that moves under a double tap', async () => {
  const { diary } = await renderScreen(<WaterLogList date={TODAY} />, {
    changes: ['first', 'second'].map((id) =>
      putRecord(waterLogRecordType, { id, date: TODAY }, createWaterLog(250, 0)),
    ),
  });

  await tapTwice(/^Delete/);

  expect(sumWaterMl(await diary.readDay(TODAY))).toBe(250);
});

it('does not log the suggestion that moves under a double tap', async () => {
  const changes = [GRANOLA, { ...GRANOLA, id: 'muesli' }].flatMap((food) => [
    putRecord(ownFoodRecordType, { id: food.id, date: null }, food),
    putTestEntry({ id: food.id, date: '2027-01-06', food }),
  ]);
  const { diary } = await renderScreen(<UsualFoodChips />, { changes });
  await flushUpdates();

  await tapTwice(/^Log /);

  expect(selectEntries(await diary.readDay(TODAY))).toHaveLength(1);
});
