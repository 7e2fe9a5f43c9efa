import { selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import type { LabelReading } from '@dayring/core/photo/label/labelReading';
import { selectRecords } from '@dayring/core/records/diaryRecord';
import { fireEvent, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';

import { LabelResult } from './LabelResult';
import { flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

const PHOTO = { base64: '', width: 1200, height: 1600 };
const FIELDS = mapValues({ kcal: 200, proteinGrams: 5, carbsGrams: 27, fatGrams: 8 }, (value) => ({
  value,
  isDoubtful: false,
}));
const READING: LabelReading = {
  basis: '100g',
  isBasisDoubtful: false,
  fields: FIELDS,
  details: { fiberGrams: null, sugarGrams: null, sodiumMilligrams: null },
  servingGrams: null,
  isLiquid: false,
};
const PER_SERVING = { basis: 'serving', servingGrams: { value: 50, isDoubtful: false } } as const;
const WITH_DETAILS = {
  details: {
    fiberGrams: null,
    sugarGrams: { value: 12, isDoubtful: false },
    sodiumMilligrams: { value: 240, isDoubtful: true },
  },
};
const DOUBTFUL_FAT = { fields: { ...FIELDS, fatGrams: { value: 8, isDoubtful: true } } };

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function renderResult(overrides: Partial<LabelReading> = {}, barcode?: string) {
  const { user, diary } = await renderScreen(
    <LabelResult
      photo={PHOTO}
      result={{ ...READING, ...overrides }}
      barcode={barcode}
      onRetake={jest.fn()}
    />,
  );

  async function saveFood() {
    await enterText('Name', 'Oat bar');
    await user.press(screen.getByRole('button', { name: 'Add to breakfast' }));
    await flushUpdates();
    return {
      food: selectRecords(diary.getLibraryRecords(), ownFoodRecordType)[0]?.data,
      entry: selectEntries(await diary.readDay(TODAY))[0]?.data,
    };
  }

  return { user, saveFood };
}

it('logs the typed grams with the edited values', async () => {
  const { saveFood } = await renderResult();
  await enterText('Protein, Per 100 g', '5,5');
  await enterText('How much did you have?', '200');

  const { entry } = await saveFood();

  expect(entry).toMatchObject({ createdVia: 'label', nutrients: { kcal: 400, proteinGrams: 11 } });
});

it('adds the food to My foods with the scanned barcode', async () => {
  const { saveFood } = await renderResult({}, '4006381333931');

  const { food } = await saveFood();

  expect(food).toMatchObject({ name: { en: 'Oat bar' }, source: 'label', barcode: '4006381333931' });
});

it('converts a serving to 100 g and keeps it as a portion', async () => {
  const { saveFood } = await renderResult(PER_SERVING);

  const { food } = await saveFood();

  expect(food).toMatchObject({
    per100: { kcal: 400, fatGrams: 16 },
    portions: [{ unit: 'serving', grams: 50 }],
  });
});

it('saves the details that were read, and leaves the others unknown', async () => {
  const { saveFood } = await renderResult({ ...PER_SERVING, ...WITH_DETAILS });

  const { food } = await saveFood();

  expect(food?.per100).toMatchObject({ sugarGrams: 24, sodiumMilligrams: 480 });
  expect(food?.per100).not.toHaveProperty('fiberGrams');
});

it('saves without a detail that the user cleared', async () => {
  const { saveFood } = await renderResult(WITH_DETAILS);
  await enterText('Sodium, Per 100 g', '');

  const { food } = await saveFood();

  expect(food?.per100).toEqual({ kcal: 200, proteinGrams: 5, carbsGrams: 27, fatGrams: 8, sugarGrams: 12 });
});

it('updates the serving column when the 100 g column is edited', async () => {
  await renderResult(PER_SERVING);

  await enterText('Fat, Per 100 g', '15');

  expect(screen.getByLabelText('Fat, Per serving')).toHaveDisplayValue('7.5');
});

it('does not save a serving of unknown weight', async () => {
  const { saveFood } = await renderResult({ basis: 'serving' });

  const { food } = await saveFood();

  expect(food).toBeUndefined();
  expect(screen.getByText('How many grams is one serving?')).toBeOnTheScreen();
});

it('treats the values as a serving once the user corrects the basis', async () => {
  const { user } = await renderResult({ isBasisDoubtful: true });

  await user.press(screen.getByRole('radio', { name: 'Per serving' }));
  await enterText('Serving size', '80');

  expect(screen.getByLabelText('Calories, Per 100 g')).toHaveDisplayValue('250');
});

it('highlights a doubtful value until it is edited', async () => {
  await renderResult(DOUBTFUL_FAT);
  expect(screen.getByHintText('Check this')).toHaveDisplayValue('8');

  await enterText('Fat, Per 100 g', '8.1');

  expect(screen.queryByText('Check this')).not.toBeOnTheScreen();
});

it('does not save a missing value as zero', async () => {
  const { saveFood } = await renderResult({ fields: { ...FIELDS, proteinGrams: null } });

  const { food } = await saveFood();

  expect(food).toBeUndefined();
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

it('warns when an edit makes the energy disagree with the macros', async () => {
  await renderResult();

  await enterText('Calories, Per 100 g', '837');

  expect(screen.getByText(/calories don’t match/)).toBeOnTheScreen();
});

it('refuses macros that weigh more than the serving', async () => {
  const { saveFood } = await renderResult(PER_SERVING);
  await enterText('Serving size', '5');

  const { food } = await saveFood();

  expect(food).toBeUndefined();
  expect(screen.getByText(/more than the food weighs/)).toBeOnTheScreen();
});
