import { selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { putRecord, selectRecords } from '@dayring/core/records/diaryRecord';
import { GRANOLA, putTestEntry } from '@dayring/core/test/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';

import { BarcodeScreen } from './BarcodeScreen';
import { FoodEditorScreen } from './FoodEditorScreen';
import { FoodScreen } from './FoodScreen';
import { FoodSearchScreen } from './FoodSearchScreen';
import { createTestServices, flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';
import { fillField } from '../../test/userActions';

const NO_PARAMS = { params: undefined };
const PUT_GRANOLA = putRecord(ownFoodRecordType, { id: GRANOLA.id, date: null }, GRANOLA);

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

describe('search', () => {
  async function searchFor(query: string) {
    const rendered = await renderScreen(<FoodSearchScreen route={NO_PARAMS} />, { changes: [PUT_GRANOLA] });
    await fillField('Search foods and dishes', query);
    return rendered;
  }

  it.each(['"banana', 'banana*', '-banana', 'banana 🍌'])('reads %s as plain text', async (query) => {
    await searchFor(query);

    expect(screen.getAllByRole('button', { name: /^Log / })[0]).toHaveAccessibleName(/^Log Banana,/);
  });

  it('offers a new food when nothing is found', async () => {
    await searchFor('zzqxzzqx');

    expect(screen.getByRole('button', { name: 'New food' })).toBeOnTheScreen();
  });

  it('explains an amount in the query that is out of range', async () => {
    await searchFor('test granola 9000 g');

    await pressControl(/^Log Test granola/);

    expect(screen.getByText('Enter an amount that weighs 1 to 5,000 g.')).toBeOnTheScreen();
  });

  it('hides the Undo of an earlier entry when a portion sheet opens', async () => {
    await searchFor('test granola 50');
    await pressControl(/^Log Test granola/);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await pressControl(/^Test granola/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps the query and reports a write that failed', async () => {
    const { services } = await searchFor('test granola 50');
    services.storage.isFull = true;

    await pressControl(/^Log Test granola/);

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('test granola 50')).toBeOnTheScreen();
  });
});

it.each([
  [100, '1,800 kcal left'],
  [1100, '200 kcal over'],
])('shows the day’s budget after %i g as "%s"', async (grams, expectedText) => {
  await renderScreen(<FoodScreen />, { changes: [putTestEntry({ grams })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('editing an entry', () => {
  async function openEntry() {
    const rendered = await renderScreen(<FoodScreen />, { changes: [putTestEntry()] });
    await pressControl(/Test granola/);
    return rendered;
  }

  it.each(['0', '5001', 'abc'])('refuses %s grams', async (text) => {
    await openEntry();

    await fillField('Amount', text);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('stores 13,75 as 13.75 g', async () => {
    const { diary } = await openEntry();

    await fillField('Amount', '13,75');
    await pressControl('Save');

    expect(selectEntries(await diary.readDay(TODAY))).toMatchObject([{ data: { amount: { grams: 13.75 } } }]);
  });

  it('updates the figures for a portion', async () => {
    await openEntry();

    await pressControl('Spoon', 'radio');
    await pressControl('Increase');

    expect(screen.getByText('2 spoons · 30 g')).toBeOnTheScreen();
  });
});

describe('the food editor', () => {
  it('converts one serving to 100 g', async () => {
    const { diary } = await renderScreen(<FoodEditorScreen route={NO_PARAMS} />);

    await fillField('Name', 'Bar');
    await pressControl('Per serving', 'radio');
    await fillField('Serving size', '40');
    await fillField('Calories', '160');
    await pressControl('Save');

    expect(selectRecords(diary.getLibraryRecords(), ownFoodRecordType)).toMatchObject([
      { data: { per100: { kcal: 400 }, portions: [{ unit: 'serving', grams: 40 }] } },
    ]);
  });

  it('refuses macros that outweigh the food', async () => {
    await renderScreen(<FoodEditorScreen route={{ params: { food: GRANOLA } }} />);

    await fillField('Protein', '90');
    await pressControl('Save');

    expect(screen.getByText(/add up to more than the food weighs/)).toBeOnTheScreen();
  });
});

it('offers the system settings when the camera is denied', async () => {
  const services = createTestServices();
  services.permissions.setStatus('camera', 'denied');

  await renderScreen(<BarcodeScreen />, { services });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
