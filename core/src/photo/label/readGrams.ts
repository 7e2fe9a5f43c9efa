import type { Quantity } from './tokenizeBox';
import { isLegible, type ValueOption } from './valueOption';

const UNLIKELY_ENDING_COST = 0.7;
const LOST_POINT_COST = 1.2;
/** The recognizer's most frequent error is to read the unit "g" as a last digit 9 or 8. */
const MISREAD_UNIT_PATTERN = /\d[89]$/;

function listDecimalPointOptions(digits: string, cost: number, isDoubtful: boolean): ValueOption[] {
  if (/^0\d+$/.test(digits)) return [{ value: Number(`0.${digits.slice(1)}`), cost, isDoubtful }];
  const asRead = { value: Number(digits), cost, isDoubtful };
  if (!/^\d{2,}$/.test(digits)) return [asRead];
  return [asRead, { value: Number(digits) / 10, cost: cost + LOST_POINT_COST, isDoubtful: true }];
}

/** Lists the grams that `quantity` may stand for. `isUnitExpected` says that its neighbours end in "g". */
export function listGramsOptions(quantity: Quantity, isUnitExpected: boolean): ValueOption[] {
  const { digits, unit } = quantity;
  const isDoubtful = !isLegible(quantity);
  if (unit !== null || !MISREAD_UNIT_PATTERN.test(digits))
    return listDecimalPointOptions(digits, 0, isDoubtful);

  const [likelyDigits, unlikelyDigits] = isUnitExpected
    ? [digits.slice(0, -1), digits]
    : [digits, digits.slice(0, -1)];
  return [
    ...listDecimalPointOptions(likelyDigits, 0, isDoubtful || isUnitExpected),
    ...listDecimalPointOptions(unlikelyDigits, UNLIKELY_ENDING_COST, true),
  ];
}
