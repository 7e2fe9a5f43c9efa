// Usage: npx tsx dev/photo/drawSamplePlate.mts. Draws the pictures that the preview's camera sees.
import path from 'node:path';

import { range } from 'es-toolkit';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../preview/public/samples');
const WIDTH = 1024;
const HEIGHT = 960;

let randomState = 7;

/** A seeded Lehmer generator, so that each run draws the same picture. */
function getRandom(min: number, max: number): number {
  randomState = (randomState * 48271) % 2147483647;
  return min + ((max - min) * randomState) / 2147483647;
}

/** Draws `count` shapes at random positions and angles in an ellipse around the origin. */
function scatterShapes(count: number, radiusX: number, radiusY: number, drawShape: () => string): string {
  return range(count)
    .map(() => {
      const angle = getRandom(0, 2 * Math.PI);
      const distance = Math.sqrt(getRandom(0, 1));
      return transformShape(
        radiusX * distance * Math.cos(angle),
        radiusY * distance * Math.sin(angle),
        getRandom(0, 360),
        drawShape(),
      );
    })
    .join('');
}

function transformShape(x: number, y: number, degrees: number, shape: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${shape}</g>`;
}

function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${Math.sqrt(index / (colors.length - 1))}" stop-color="${color}"/>`,
  );
  return `<radialGradient id="${id}" fx="0.4" fy="0.35">${stops.join('')}</radialGradient>`;
}

function drawShadow(radiusX: number, radiusY: number): string {
  return `<ellipse cx="4" cy="8" rx="${radiusX}" ry="${radiusY}" opacity="0.45" filter="url(#blur)"/>`;
}

function drawTable(): string {
  const seams = [150, 470, 790].map(
    (y) => `<rect y="${y}" width="${WIDTH}" height="3" fill="#4a3524" opacity="0.6"/>`,
  );
  return `<rect width="100%" height="100%" fill="#a9825c"/><rect width="100%" height="100%" filter="url(#wood)"/>${seams.join('')}`;
}

function drawPlate(): string {
  return `${drawShadow(424, 424)}<circle r="420" fill="url(#plate)" stroke="#7fa3b0" stroke-width="5"/>
    <circle r="345" fill="none" stroke="#1f3d49" stroke-width="8" opacity="0.35" filter="url(#blur)"/>`;
}

function drawRice(): string {
  const drawGrain = (): string =>
    `<ellipse cy="1.5" rx="12" ry="5.4" fill="#6b5a3a" opacity="0.14"/><ellipse rx="${getRandom(9, 12)}" ry="3.9" fill="url(#grain)"/>`;
  return `${drawShadow(138, 205)}<ellipse rx="128" ry="196" fill="#cfc3a6"/>${scatterShapes(60, 152, 222, drawGrain)}${scatterShapes(1900, 134, 202, drawGrain)}`;
}

function drawFloret(): string {
  const drawBud = (): string =>
    `<circle r="${getRandom(1.2, 2.5)}" fill="hsl(${getRandom(80, 105)}, 55%, ${getRandom(14, 40)}%)"/>`;
  const drawCluster = (): string =>
    `<circle r="22" fill="url(#floret)"/>${scatterShapes(110, 22, 22, drawBud)}`;
  const stem = '<path d="M-38 10Q-12 45-14 92Q0 100 15 92Q12 45 38 10Z" fill="url(#stem)"/>';
  return `${drawShadow(66, 54)}${stem}<ellipse rx="52" ry="38" fill="#17330c"/>${scatterShapes(24, 52, 36, drawCluster)}`;
}

function drawCarrotSlice(): string {
  return `${drawShadow(38, 36)}<ellipse cy="7" rx="39" ry="36" fill="#c4520c"/><ellipse rx="39" ry="${getRandom(32, 37)}" fill="url(#carrot)"/>
    <circle r="17" fill="none" stroke="#f9a640" stroke-width="4" opacity="0.45"/>`;
}

function drawMeal(): string {
  const florets = [
    [-50, -245],
    [-165, -185],
    [-65, -115],
    [-240, -80],
    [-140, -45],
  ] as const;
  const food = [
    transformShape(165, 20, 8, drawRice()),
    transformShape(-125, 170, 25, scatterShapes(26, 115, 75, drawCarrotSlice)),
    ...florets.map(([x, y]) => transformShape(x, y, getRandom(-70, 20), drawFloret())),
  ];
  return transformShape(
    WIDTH / 2,
    HEIGHT / 2,
    0,
    `${drawPlate()}<g filter="url(#uneven)">${food.join('')}</g>`,
  );
}

async function writeImage(fileName: string, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" color-interpolation-filters="sRGB"><defs>
    ${defineGradient('plate', ['#5d8797', '#48707f', '#3a5f6e'])}
    ${defineGradient('grain', ['#fffefa', '#f6f1e4', '#e2d9c3'])}
    ${defineGradient('floret', ['#5f9230', '#33661a', '#142e0a'])}
    ${defineGradient('stem', ['#c3dc85', '#9cc257', '#6f9c35'])}
    ${defineGradient('carrot', ['#f79229', '#f07a17', '#e2660f'])}
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="7"/></filter>
    <filter id="uneven"><feTurbulence type="fractalNoise" baseFrequency="0.03" numOctaves="2"/>
      <feDisplacementMap in="SourceGraphic" scale="9" xChannelSelector="R" yChannelSelector="G"/></filter>
    <filter id="wood"><feTurbulence type="fractalNoise" baseFrequency="0.003 0.09" numOctaves="4"/>
      <feColorMatrix values="0 0 0 0 0.3  0 0 0 0 0.19  0 0 0 0 0.1  0.9 0 0 0 -0.2"/></filter>
  </defs>${content}</svg>`;
  await sharp(Buffer.from(svg)).blur(0.6).jpeg({ quality: 80 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

await writeImage('plate.jpg', drawTable() + drawMeal());
await writeImage('no-food.jpg', drawTable());
