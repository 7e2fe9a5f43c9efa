import { GRAMS_RANGE } from '@dayring/core/food/amount';
import { type Nutrients, scaleNutrients } from '@dayring/core/food/nutrients';
import { parseDecimal } from '@dayring/core/language/parseDecimal';
import { convertLabelValue, type LabelColumn } from '@dayring/core/photo/label/convertLabelValue';
import { isEnergyConsistent } from '@dayring/core/photo/label/energyCheck';
import {
  LABEL_FIELD_NAMES,
  type LabelFieldName,
  type LabelReading,
} from '@dayring/core/photo/label/labelReading';
import { mapValues, round } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { type LabelForm, useEatenUnit } from './useLabelForm';
import { useFormat } from '../app/useFormat';
import { useNumberSchema } from '../app/useNumberSchema';

export type LabelWarning = 'missing' | 'doubtful';

/** What follows from the form as it stands. */
export interface LabelFigures {
  isPerServing: boolean;
  servingGrams: number | null;
  /** Null until every value that it needs is valid. */
  eatenNutrients: Nutrients | null;
  hasEnergyMismatch: boolean;
  isBasisDoubtful: boolean;
  getText: (name: LabelFieldName, column: LabelColumn) => string;
  getWarning: (name: LabelFieldName | 'servingGrams') => LabelWarning | null;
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

  function getValue(name: LabelFieldName, column: LabelColumn): number | null {
    const value = parseDecimal(inputs[name].text, locale);
    if (value === null || column === inputs[name].column) return value;
    return printedGrams === null ? null : convertLabelValue(value, inputs[name].column, column, printedGrams);
  }

  const isComplete = LABEL_FIELD_NAMES.every((name) => getValue(name, 'printed') !== null);
  const printed = mapValues(inputs, (_input, name) => getValue(name, 'printed') ?? 0);

  return {
    isPerServing,
    servingGrams,
    eatenNutrients:
      isComplete && eatenGrams !== null && printedGrams !== null
        ? scaleNutrients(printed, eatenGrams / printedGrams)
        : null,
    hasEnergyMismatch: isComplete && !isEnergyConsistent({ ...printed, fiberGrams: reading.fiberGrams ?? 0 }),
    isBasisDoubtful: doubtfulNames.includes('basis'),
    getText: (name, column) => {
      if (column === inputs[name].column) return inputs[name].text;
      const value = getValue(name, column);
      return value === null ? '' : formatInput(round(value, name === 'kcal' ? 0 : 1));
    },
    getWarning: (name) => {
      if (name === 'servingGrams' && !isPerServing) return null;
      if ((name === 'servingGrams' ? servingText : inputs[name].text) === '') return 'missing';
      return doubtfulNames.includes(name) ? 'doubtful' : null;
    },
  };
}
