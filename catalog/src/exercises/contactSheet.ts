import type { Exercise } from '@dayring/core/exercises/exercise';
import {
  createPalette,
  type Paint,
  type Palette,
  type PaletteColors,
} from '@dayring/core/exercises/figure/palette';
import { solveKeyframes } from '@dayring/core/exercises/figure/playback';
import { createAnimatedScene, formatViewBox } from '@dayring/core/exercises/figure/scene';
import { traceShapes } from '@dayring/core/exercises/figure/traceShapes';
import { escape, kebabCase } from 'es-toolkit';

import { buildMovement } from './buildMovement';

type SheetExercise = Pick<Exercise, 'name' | 'movementId' | 'primaryMuscles'>;

const THEMES = {
  dark: { background: '#1C1C1E', foreground: '#FFFFF0', muscle: '#FF6B6B', accessory: '#4D96FF' },
  light: { background: '#FFFFFF', foreground: '#2D2A26', muscle: '#FF6B6B', accessory: '#4D96FF' },
} satisfies Record<string, PaletteColors>;

const COLUMN_COUNT = 5;
const ROW_COUNT = 6;
const POSE_SIZE = 150;
const CELL = { width: 2 * POSE_SIZE + 12, height: POSE_SIZE + 26 };

export const EXERCISES_PER_SHEET = COLUMN_COUNT * ROW_COUNT;

function formatAttributes(attributes: Paint | Record<string, number | string>): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${kebabCase(name)}="${value}"`)
    .join(' ');
}

function renderCell(exercise: SheetExercise, palette: Palette): string {
  const movement = buildMovement(exercise.movementId);
  const { camera, layers, bounds, shadow } = createAnimatedScene(movement, exercise.primaryMuscles);
  const endIndex = movement.stillIndex === 0 ? movement.keyframes.length - 1 : movement.stillIndex;
  const poses = [0, endIndex].map((keyframeIndex, columnIndex) => {
    const skeleton = solveKeyframes(movement.keyframes, keyframeIndex);
    const paths = layers.map(
      ({ shapes, material }) =>
        `<path d="${traceShapes(shapes, skeleton, camera)}" ${formatAttributes(palette[material])}/>`,
    );
    const viewport = formatAttributes({ x: columnIndex * POSE_SIZE, width: POSE_SIZE, height: POSE_SIZE });
    const ellipse = `<ellipse ${formatAttributes({ ...shadow, ...palette.shadow })}/>`;
    return `<svg ${viewport} viewBox="${formatViewBox(bounds)}">${ellipse}${paths.join('')}</svg>`;
  });
  const label = formatAttributes({ x: POSE_SIZE, y: POSE_SIZE + 14, fill: palette.body.fill });
  return `${poses.join('')}<text ${label}>${escape(exercise.name.en)}</text>`;
}

/** Returns an SVG document with the start and end pose of each of `exercises`. */
export function renderContactSheet(exercises: readonly SheetExercise[], theme: keyof typeof THEMES): string {
  const palette = createPalette(THEMES[theme], theme === 'dark');
  const cells = exercises.map((exercise, index) => {
    const x = (index % COLUMN_COUNT) * CELL.width;
    const y = Math.floor(index / COLUMN_COUNT) * CELL.height;
    return `<g transform="translate(${x} ${y})">${renderCell(exercise, palette)}</g>`;
  });
  const attributes = formatAttributes({
    xmlns: 'http://www.w3.org/2000/svg',
    width: COLUMN_COUNT * CELL.width,
    height: Math.ceil(exercises.length / COLUMN_COUNT) * CELL.height,
    fontFamily: 'sans-serif',
    fontSize: 13,
    textAnchor: 'middle',
  });
  return `<svg ${attributes}><rect width="100%" height="100%" fill="${THEMES[theme].background}"/>${cells.join('')}</svg>`;
}
