import {
  type Amount,
  createGramsAmount,
  createPortionAmount,
  GRAMS_RANGE,
  type Portion,
  type PortionUnit,
} from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { parseDecimal } from '@dayring/core/language/parseDecimal';
import { isInRange } from '@dayring/core/units/numberRange';
import {
  convertToMetric,
  DISPLAY_UNITS,
  type DisplayUnit,
  stepMetricValue,
  type UnitSystem,
} from '@dayring/core/units/units';
import { round } from 'es-toolkit';
import { useState } from 'react';

import { useFormat } from '../app/useFormat';

/** One of the food's portions, or its weight in a unit system. */
export type AmountUnit = PortionUnit | UnitSystem;

export interface AmountField {
  unit: AmountUnit;
  text: string;
  /** Null while the text is not an amount of 1 to 5,000 g. */
  amount: Amount | null;
  changeText: (text: string) => void;
  changeUnit: (unit: AmountUnit) => void;
  stepAmount: (direction: 1 | -1) => void;
}

/** Steps by whole portions, and by halves below one. */
function stepQuantity(quantity: number, direction: 1 | -1): number {
  return direction > 0 ? Math.floor(quantity) + 1 : Math.max(0.5, Math.ceil(quantity) - 1);
}

export function useAmountField(food: Food, initialAmount: Amount): AmountField {
  const { locale, unitSystem, formatInput } = useFormat();
  const measure = food.isLiquid ? 'volume' : 'foodWeight';
  const findPortion = (unit: AmountUnit): Portion | undefined =>
    food.portions.find((portion) => portion.unit === unit);
  const getWeightUnit = (unit: AmountUnit): DisplayUnit =>
    DISPLAY_UNITS[unit === 'imperial' ? unit : 'metric'][measure];

  function createState(unit: AmountUnit, amount: Amount): Pick<AmountField, 'unit' | 'text' | 'amount'> {
    const text = amount.count
      ? formatInput(amount.count.quantity)
      : formatInput(amount.grams, getWeightUnit(unit));
    return { unit, text, amount: isInRange(amount.grams, GRAMS_RANGE) ? amount : null };
  }

  const [state, setState] = useState(() =>
    initialAmount.count && findPortion(initialAmount.count.unit)
      ? createState(initialAmount.count.unit, initialAmount)
      : createState(unitSystem, createGramsAmount(initialAmount.grams)),
  );
  const portion = findPortion(state.unit);
  const { grams, count } = state.amount ?? createGramsAmount(100);

  return {
    ...state,
    changeText: (text) => {
      const value = parseDecimal(text, locale) ?? 0;
      const amount = portion
        ? createPortionAmount(portion, value)
        : createGramsAmount(round(convertToMetric(value, getWeightUnit(state.unit)), 2));
      setState({ ...createState(state.unit, amount), text });
    },
    changeUnit: (unit) => {
      if (unit === state.unit) return;
      const newPortion = findPortion(unit);
      setState(createState(unit, newPortion ? createPortionAmount(newPortion, 1) : createGramsAmount(grams)));
    },
    stepAmount: (direction) => {
      const amount = portion
        ? createPortionAmount(portion, stepQuantity(count?.quantity ?? 0, direction))
        : createGramsAmount(
            round(stepMetricValue(grams, direction, getWeightUnit(state.unit), GRAMS_RANGE), 2),
          );
      setState(createState(state.unit, amount));
    },
  };
}
