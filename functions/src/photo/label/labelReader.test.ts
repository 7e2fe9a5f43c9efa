import path from 'node:path';

import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { loadLabelReader } from './labelReader';
import { EUROPEAN_LABEL, type LabelRow, renderLabel, RUSSIAN_LABEL } from './test/renderLabel';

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

  it('reads on to the salt under the last macro', async () => {
    const reading = await readLabel(await renderLabel(EUROPEAN_LABEL));

    expect(reading?.details.sodiumMilligrams?.value).toBe(240);
  });

  it('finds no label in a photo without text', async () => {
    expect(await readLabel(await renderLabel([]))).toBeNull();
  });
});
