import { minBy, sum } from 'es-toolkit';
import { z } from 'zod';

import { defineSetting } from '../settings/setting';
import { UNIT_SYSTEMS, type UnitSystem } from '../units/units';

// Every weight in this module is in the unit that is stamped on the plates: kilograms or pounds.

const plateSetSchema = z.object({
  barWeight: z.number().nonnegative(),
  plateWeights: z.array(z.number().positive()),
});
export type PlateSet = z.infer<typeof plateSetSchema>;

export const BAR_WEIGHTS: Record<UnitSystem, number[]> = {
  metric: [25, 20, 15, 10, 7.5],
  imperial: [55, 45, 35, 25, 15],
};

export const PLATE_WEIGHTS: Record<UnitSystem, number[]> = {
  metric: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5],
  imperial: [55, 45, 35, 25, 10, 5, 2.5, 1.25],
};

export const DEFAULT_PLATE_SETS: Record<UnitSystem, PlateSet> = {
  metric: { barWeight: 20, plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
  imperial: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

export const plateSetsSetting = defineSetting(
  'plateSets',
  z.record(z.enum(UNIT_SYSTEMS), plateSetSchema),
  DEFAULT_PLATE_SETS,
);

/** Every plate weighs a multiple of this. */
const WEIGHT_STEP = 0.25;

export interface BarLoading {
  /** The plates of one side, the heaviest first. */
  sidePlates: number[];
  totalWeight: number;
}

/**
 * Loads the bar as close to `targetWeight` as it can without passing it, with the fewest plates.
 * Taking the heaviest plate first is not enough: with 25s and 15s, a side of 30 is two 15s.
 */
export function calculateBarLoading(targetWeight: number, { barWeight, plateWeights }: PlateSet): BarLoading {
  const sortedWeights = [...plateWeights].sort((first, second) => second - first);
  const platesBySideWeight = new Map<number, number[]>([[0, []]]);
  let sidePlates: number[] = [];

  for (let sideWeight = WEIGHT_STEP; barWeight + 2 * sideWeight <= targetWeight; sideWeight += WEIGHT_STEP) {
    const candidates = sortedWeights.flatMap((plateWeight) => {
      const otherPlates = platesBySideWeight.get(sideWeight - plateWeight);
      return otherPlates === undefined ? [] : [[plateWeight, ...otherPlates]];
    });
    const fewestPlates = minBy(candidates, (plates) => plates.length);
    if (fewestPlates === undefined) continue;
    platesBySideWeight.set(sideWeight, fewestPlates);
    sidePlates = fewestPlates;
  }
  return { sidePlates, totalWeight: barWeight + 2 * sum(sidePlates) };
}
