import path from 'node:path';

import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { loadLabelReader } from './labelReader';
import { EUROPEAN_LABEL, type LabelRow, renderLabel } from './test/renderLabel';

const RUSSIAN_LABEL = [
  ['Пищевая ценность на 100 г продукта:'],
  ['белки – 8,4 г; жиры – 12 г; углеводы –'],
  ['61,5 г, в т.ч. сахара – 17 г. Энергетическая'],
  ['ценность: 1630 кДж / 388 ккал.'],
];
const EXPECTED_VALUES = { kcal: 388, proteinGrams: 8.4, fatGrams: 12, carbsGrams: 61.5 };

const readLabel = await loadLabelReader(path.join(import.meta.dirname, '../../../models'));

async function readValues(rows: LabelRow[], degrees: number) {
  const reading = await readLabel(await renderLabel(rows, degrees));
  return mapValues(reading!.fields, (field) => field?.value);
}

describe('label reader', () => {
  it.each([-8, 35, 90, 180])('reads an English table turned by %i degrees', async (degrees) => {
    expect(await readValues(EUROPEAN_LABEL, degrees)).toEqual(EXPECTED_VALUES);
  });

  it.each([3, 270])('reads a Russian sentence turned by %i degrees', async (degrees) => {
    expect(await readValues(RUSSIAN_LABEL, degrees)).toEqual(EXPECTED_VALUES);
  });

  it('finds no label in a photo without text', async () => {
    expect(await readLabel(await renderLabel([]))).toBeNull();
  });
});
