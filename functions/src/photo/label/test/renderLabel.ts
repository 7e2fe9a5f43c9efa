import { createRequire } from 'node:module';
import path from 'node:path';

import sharp from 'sharp';

/** A line of a label: one cell of running text, or a name and one or two values. */
export type LabelRow = readonly string[];

// Playwright loads this file as CommonJS, where `import.meta` does not exist.
const FONT_PATH = createRequire(path.resolve('package.json')).resolve(
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
);
const WIDTH = 900;
const MARGIN = 70;
const ROW_HEIGHT = 56;
const CELL_LEFTS = [MARGIN, 400, 640];
const INK_COLOR = '#2b2118';
const PACK_COLOR = '#f3e6c8';
const BACKGROUND_COLOR = '#8a6a4a';

export const EUROPEAN_LABEL: LabelRow[] = [
  ['Typical values', 'Per 100 g', 'Per 30 g bar'],
  ['Energy', '1630 kJ', '489 kJ'],
  ['', '388 kcal', '116 kcal'],
  ['Fat', '12 g', '3.6 g'],
  ['of which saturates', '2.1 g', '0.6 g'],
  ['Carbohydrate', '61.5 g', '18.5 g'],
  ['of which sugars', '17 g', '5.1 g'],
  ['Protein', '8.4 g', '2.5 g'],
  ['Salt', '0.6 g', '0.2 g'],
];

export const RUSSIAN_LABEL: LabelRow[] = [
  ['Пищевая ценность на 100 г продукта:'],
  ['белки – 8,4 г; жиры – 12 г; углеводы –'],
  ['61,5 г, в т.ч. сахара – 17 г. Энергетическая'],
  ['ценность: 1630 кДж / 388 ккал.'],
];

/** Renders `rows` as a JPEG photo of a pack, turned clockwise by `degrees`. */
export async function renderLabel(rows: readonly LabelRow[], degrees = 0): Promise<Buffer> {
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, cellIndex) => ({
      text,
      left: CELL_LEFTS[cellIndex],
      top: MARGIN + rowIndex * ROW_HEIGHT,
    })),
  );
  const layers = cells
    .filter(({ text }) => text !== '')
    .map(({ text, ...position }) => ({
      ...position,
      input: {
        text: {
          text: `<span color="${INK_COLOR}">${text}</span>`,
          font: 'Inter Medium 30',
          fontfile: FONT_PATH,
          rgba: true,
        },
      },
    }));
  const height = 2 * MARGIN + rows.length * ROW_HEIGHT;
  const pack = await sharp({ create: { width: WIDTH, height, channels: 3, background: PACK_COLOR } })
    .composite(layers)
    .png()
    .toBuffer();
  return sharp(pack).rotate(degrees, { background: BACKGROUND_COLOR }).jpeg().toBuffer();
}
