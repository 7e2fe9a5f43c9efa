// Draws the pictures of Android's widget picker. They have no words, since one serves both languages.
// Run from the repository's root: npx tsx dev/appearance/drawWidgetPreviews.mts
import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'mobile/assets/widgets';
const HEIGHT = 160;
const COLORS = { text: '#2D2A26', track: '#E8E4DC', accent: '#FF6B6B', carbs: '#FCA549', fat: '#4D96FF' };
const SCALE_PATH =
  'M6 2h12a4 4 0 0 1 4 4v12a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4V6a4 4 0 0 1 4-4zM6.5 7.5l3 4h5l3-4a8 8 0 0 0-11 0z';
const FLAME_PATH = 'M12 2c1 5 7 7 7 13a7 7 0 0 1-14 0c0-3 1.5-5 3-6c0 2 1 3 2 3c0-3 0-7 2-10z';

function drawBar(x: number, y: number, width: number, progress: number, color: string): string {
  const shape = `x="${x}" y="${y}" height="8" rx="4"`;
  return `<rect ${shape} width="${width}" fill="${COLORS.track}"/><rect ${shape} width="${width * progress}" fill="${color}"/>`;
}

function drawFigure(iconPath: string, value: string): string[] {
  return [
    `<path d="${iconPath}" transform="translate(14 16) scale(1.3)" fill="${COLORS.accent}" fill-rule="evenodd"/>`,
    `<text x="16" y="112" font-size="40">${value}</text>`,
    drawBar(16, 132, 128, 0.7, COLORS.accent),
  ];
}

function drawCalories(): string[] {
  const circle = 'cx="80" cy="80" r="55" fill="none" stroke-width="12" stroke-linecap="round"';
  return [
    `<circle ${circle} stroke="${COLORS.track}"/>`,
    `<circle ${circle} stroke="${COLORS.accent}" stroke-dasharray="215 346" transform="rotate(-90 80 80)"/>`,
    '<text x="80" y="90" font-size="28" text-anchor="middle">740</text>',
    drawBar(164, 44, 140, 0.7, COLORS.accent),
    drawBar(164, 76, 140, 0.55, COLORS.carbs),
    drawBar(164, 108, 140, 0.4, COLORS.fat),
  ];
}

const PREVIEWS = [
  { kind: 'calories', width: 324, shapes: drawCalories() },
  { kind: 'weight', width: HEIGHT, shapes: drawFigure(SCALE_PATH, '72') },
  { kind: 'streak', width: HEIGHT, shapes: drawFigure(FLAME_PATH, '12') },
];

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { kind, width, shapes } of PREVIEWS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${HEIGHT}">
    <rect width="${width}" height="${HEIGHT}" rx="24" fill="#FFFFFF"/>
    <g font-family="sans-serif" font-weight="700" fill="${COLORS.text}">${shapes.join('')}</g>
  </svg>`;
  await sharp(Buffer.from(svg), { density: 144 })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/${kind}.png`);
}
