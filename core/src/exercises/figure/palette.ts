import type { EquipmentMaterial } from '../movement';
import { interpolateNumber } from './vector';

export type Material =
  | EquipmentMaterial
  | 'body'
  | 'nearLimb'
  | 'farLimb'
  | 'outline'
  | 'muscle'
  | 'farMuscle'
  | 'secondaryMuscle'
  | 'shadow';

/** SVG presentation attributes. */
export interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeLinejoin?: 'round';
}

export type Palette = Record<Material, Paint>;

/** Theme colours as #RRGGBB. */
export interface PaletteColors {
  background: string;
  foreground: string;
  muscle: string;
  accessory: string;
}

function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(interpolateNumber(parseChannel(from), parseChannel(to), ratio));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Derives each paint as a tint between the theme's colours, so the figure suits any theme. */
export function createPalette(
  { background, foreground, muscle, accessory }: PaletteColors,
  isDark: boolean,
): Palette {
  const getTint = (ratio: number): string => mixColors(background, foreground, ratio);
  // A stroke in the fill colour rounds the corners of boxes.
  const createRoundedPaint = (fill: string, strokeWidth: number): Paint => ({
    fill,
    stroke: fill,
    strokeWidth,
    strokeLinejoin: 'round',
  });
  return {
    shadow: { fill: '#000000', fillOpacity: isDark ? 0.32 : 0.06 },
    body: { fill: getTint(isDark ? 0.87 : 0.82) },
    nearLimb: { fill: getTint(0.96) },
    farLimb: { fill: getTint(isDark ? 0.56 : 0.5) },
    outline: createRoundedPaint(background, 2),
    muscle: { fill: muscle },
    farMuscle: { fill: mixColors(background, muscle, 0.72) },
    secondaryMuscle: { fill: mixColors(getTint(isDark ? 0.2 : 0), muscle, 0.5) },
    frame: createRoundedPaint(getTint(isDark ? 0.19 : 0.15), 1),
    pad: createRoundedPaint(getTint(isDark ? 0.31 : 0.29), 3),
    steel: { fill: getTint(isDark ? 0.5 : 0.42) },
    weight: createRoundedPaint(mixColors(getTint(isDark ? 0.4 : 0.42), accessory, 0.28), 1),
    plate: { fill: getTint(0.14), fillOpacity: 0.66, stroke: getTint(0.48), strokeWidth: 1.8 },
    hub: { fill: getTint(0.72) },
    band: { fill: accessory },
    ball: { fill: mixColors(background, accessory, 0.62) },
  };
}
