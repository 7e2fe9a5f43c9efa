import { convertToMetric, DISPLAY_UNITS, type UnitSystem } from '../units/units';

export const WATER_PRESET_NAMES = ['cup', 'glass', 'mug', 'bottle'] as const;
export type WaterPresetName = (typeof WATER_PRESET_NAMES)[number];

/** Round figures in each system's own volume unit. */
const PRESET_VOLUMES: Record<UnitSystem, Record<WaterPresetName, number>> = {
  metric: { cup: 100, glass: 250, mug: 350, bottle: 500 },
  imperial: { cup: 4, glass: 8, mug: 12, bottle: 16 },
};

export function getWaterPresetMl(name: WaterPresetName, unitSystem: UnitSystem): number {
  return convertToMetric(PRESET_VOLUMES[unitSystem][name], DISPLAY_UNITS[unitSystem].volume);
}
