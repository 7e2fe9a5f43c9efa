import { GRAMS_RANGE } from '@dayring/core/food/amount';
import { type Nutrients, nutrientsSchema, scaleNutrients } from '@dayring/core/food/nutrients';
import { parseDecimal } from '@dayring/core/language/parseDecimal';
import { convertLabelValue, type LabelColumn } from '@dayring/core/photo/label/convertLabelValue';
import { isEnergyConsistent } from '@dayring/core/photo/label/energyCheck';
import {
  type LabelReading,
  listShownNutrients,
  SODIUM_MILLIGRAMS_PER_SALT_GRAM,
} from '@dayring/core/photo/label/labelReading';
import { mapValues, round } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { type LabelForm, useEatenUnit } from './useLabelForm';
import { useFormat } from '../app/useFormat';
import { useNumberSchema } from '../app/useNumberSchema';

export type LabelWarning = 'missing' | 'doubtful';

/** What follows from the form as it stands. */
export interface LabelFigures {
  nutrientNames: (keyof Nutrients)[];
  isPerServing: boolean;
  servingGrams: number | null;
  /** Null until every value that it needs is valid. */
  eatenNutrients: Nutrients | null;
  /** The sodium as the salt that most packs print. */
  printedSaltGrams: number | null;
  hasEnergyMismatch: boolean;
  isBasisDoubtful: boolean;
  getText: (name: keyof Nutrients, column: LabelColumn) => string;
  getWarning: (name: keyof Nutrients | 'servingGrams') => LabelWarning | null;
}

export function useLabelFigures({ control }: LabelForm, reading: LabelReading): LabelFigures {
  const { locale, formatInput } = useFormat();
  const createNumberSchema = useNumberSchema();
  const eatenUnit = useEatenUnit(reading);
  const [basis, servingText, inputs, doubtfulNames, amountText] = useWatch({
    control,
    name: ['basis', 'servingGrams', 'nutrients', 'doubtfulNames', 'amount'],
  });

  const isPerServing = basis === 'serving';
  const servingGrams = createNumberSchema(GRAMS_RANGE).safeParse(servingText).data ?? null;
  const eatenGrams = createNumberSchema(GRAMS_RANGE, { unit: eatenUnit }).safeParse(amountText).data ?? null;
  const printedGrams = isPerServing ? servingGrams : 100;

  function getValue(name: keyof Nutrients, column: LabelColumn): number | null {
    const value = parseDecimal(inputs[name].text, locale);
    if (value === null || column === inputs[name].column) return value;
    return printedGrams === null ? null : convertLabelValue(value, inputs[name].column, column, printedGrams);
  }

  const printed = nutrientsSchema.safeParse(
    mapValues(inputs, (_input, name) => getValue(name, 'printed') ?? undefined),
  ).data;
  const sodiumMilligrams = getValue('sodiumMilligrams', 'printed');

  return {
    nutrientNames: listShownNutrients(reading),
    isPerServing,
    servingGrams,
    eatenNutrients:
      printed !== undefined && eatenGrams !== null && printedGrams !== null
        ? scaleNutrients(printed, eatenGrams / printedGrams)
        : null,
    printedSaltGrams: sodiumMilligrams === null ? null : sodiumMilligrams / SODIUM_MILLIGRAMS_PER_SALT_GRAM,
    hasEnergyMismatch: printed !== undefined && !isEnergyConsistent(printed),
    isBasisDoubtful: doubtfulNames.includes('basis'),
    getText: (name, column) => {
      if (column === inputs[name].column) return inputs[name].text;
      const value = getValue(name, column);
      return value === null
        ? ''
        : formatInput(round(value, name === 'kcal' || name === 'sodiumMilligrams' ? 0 : 1));
    },
    getWarning: (name) => {
      if (name === 'servingGrams' && !isPerServing) return null;
      const text = name === 'servingGrams' ? servingText : inputs[name].text;
      if (text === '') return name in reading.details ? null : 'missing';
      return doubtfulNames.includes(name) ? 'doubtful' : null;
    },
  };
}
