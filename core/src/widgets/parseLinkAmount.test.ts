import { expect, it } from 'vitest';

import { parseLinkAmount } from './parseLinkAmount';
import { WEIGHT_KG_RANGE } from '../profile/weightLog';

it.each(['72.5', '72,5', ' 72.5 '])('reads "%s"', (parameter) => {
  expect(parseLinkAmount(parameter, WEIGHT_KG_RANGE)).toBe(72.5);
});

it.each([[undefined], [''], ['heavy'], ['-70'], ['9000'], [['70', '71']]])('rejects %j', (parameter) => {
  expect(parseLinkAmount(parameter, WEIGHT_KG_RANGE)).toBeNull();
});
