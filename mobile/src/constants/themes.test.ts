import { sum, uniqBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { type Theme, THEMES } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor: string) {
  return sum(
    [0.2126, 0.7152, 0.0722].map((coefficient, index) => {
      const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return coefficient * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }),
  );
}

function calculateContrast(colorPair: string[]) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs({ colors, gradient }: Theme) {
  const textColors = [colors.text, colors.textSecondary, colors.dangerText, colors.successText];
  const surfaces = [colors.background, colors.card, colors.fill];
  return [
    ...textColors.flatMap((textColor) => surfaces.map((surface) => [textColor, surface])),
    ...[...gradient, colors.border].map((surface) => [colors.text, surface]),
    [colors.onPrimary, colors.primary],
  ];
}

it('measures 21:1 between black and white', () => {
  expect(calculateContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

it('has ten themes with different backgrounds', () => {
  expect(uniqBy(Object.values(THEMES), ({ colors }) => colors.background)).toHaveLength(10);
});

it.each(Object.values(THEMES))('keeps all text of $id at a contrast of 4.5:1', (theme) => {
  const failingPairs = listTextColorPairs(theme).filter(
    (pair) => !(calculateContrast(pair) >= MIN_TEXT_CONTRAST),
  );

  expect(failingPairs).toEqual([]);
});
