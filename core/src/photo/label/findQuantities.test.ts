import { expect, it } from 'vitest';

import { findQuantities } from './findQuantities';

it.each([
  ['12,5 g', '12.5', 'g'],
  ['<0.5g', '0.5', 'g'],
  ['менее 0,1 г', '0.1', 'g'],
  ['og', '0', 'g'],
  ['0.lg', '0.1', 'g'],
  ['1o0 ml', '100', 'ml'],
  ['(559)', '55', 'g'],
  ['2,020kj', '2020', 'kj'],
  ['1 630 кдж', '1630', 'kj'],
  ['1,250 g', '1.250', 'g'],
  ['113cal', '113', 'kcal'],
  ['160mg', '160', 'mg'],
  ['12%', '12', 'percent'],
  ['trace', '0', null],
])('reads %j as %s with the unit %s', (text, digits, unit) => {
  expect(findQuantities(text)).toMatchObject([{ digits, unit }]);
});
