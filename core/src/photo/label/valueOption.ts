import type { ReadValue } from './labelReading';
import type { Quantity } from './tokenizeBox';

/** One interpretation of a printed number. The less likely it is, the higher its `cost`. */
export interface ValueOption extends ReadValue {
  cost: number;
}

const MIN_LEGIBLE_CONFIDENCE = 0.7;

export function isLegible(quantity: Quantity): boolean {
  // The confidence of a lone zero is split between "0", "O" and "o", which are all read as zero.
  return quantity.digits === '0' || quantity.confidence >= MIN_LEGIBLE_CONFIDENCE;
}
