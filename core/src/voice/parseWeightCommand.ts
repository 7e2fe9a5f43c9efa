import { round } from 'es-toolkit';

import type { CommandContext, ScannedCommand } from './scanCommand';
import type { VoiceCommand } from './voiceCommand';
import { GRAMS_PER_UNIT, type Quantity } from '../language/readQuantity';
import { convertToMetric, DISPLAY_UNITS, type UnitSystem } from '../units/units';

const POUNDS_PER_STONE = 14;
/** Outside this, a number is a change or a year, and not a mistaken weight. */
const SPOKEN_WEIGHT_RANGE = { min: 1, max: 1000 };

/** Returns null for a unit that is not a weight. A bare number is in the user's own unit. */
export function convertToKg(
  { value, unit }: Pick<Quantity, 'value' | 'unit'>,
  unitSystem: UnitSystem,
): number | null {
  if (unit === null) return convertToMetric(value, DISPLAY_UNITS[unitSystem].bodyWeight);
  return unit === 'kg' || unit === 'lb' ? (value * GRAMS_PER_UNIT[unit]) / GRAMS_PER_UNIT.kg : null;
}

/** Returns what the second number adds in "seventy two five" or "72 kilos 300 grams", or null when it is neither. */
function convertFractionToKg({ value, unit }: Quantity): number | null {
  if (!Number.isInteger(value)) return null;
  if (unit === null && value < 10) return value / 10;
  return (unit === 'g' || (unit === null && value >= 100)) && value < GRAMS_PER_UNIT.kg
    ? value / GRAMS_PER_UNIT.kg
    : null;
}

function measureWeight({ quantities, hasWord }: ScannedCommand, unitSystem: UnitSystem): number | null {
  const [whole, part, ...otherQuantities] = quantities.map(({ value }) => value);
  if (
    whole === undefined ||
    whole.value < SPOKEN_WEIGHT_RANGE.min ||
    whole.value > SPOKEN_WEIGHT_RANGE.max ||
    otherQuantities.length > 0
  )
    return null;
  if (hasWord('stone'))
    return convertToKg(
      { value: whole.value * POUNDS_PER_STONE + (part?.value ?? 0), unit: 'lb' },
      unitSystem,
    );

  const wholeKg = convertToKg(whole, unitSystem);
  if (part === undefined || wholeKg === null) return wholeKg;
  // "Weight 60 for 8" is a set.
  const isInKg = whole.unit === 'kg' || (whole.unit === null && unitSystem === 'metric');
  const partKg = isInKg && !hasWord('times', 'each', 'with') ? convertFractionToKg(part) : null;
  return partKg === null ? null : wholeKg + partKg;
}

/** Parses "I weigh 72.5", "I'm 11 stone 4" or "вешу 72 кг 300 г". */
export function parseWeightCommand(
  command: ScannedCommand,
  { unitSystem }: CommandContext,
): VoiceCommand | null {
  const { hasWord, listOtherTokens, quantities, date, namesTime } = command;
  const hasUnit = hasWord('stone') || quantities[0]?.value.unit !== null;
  // "I was 95 kg" may recall any year.
  const isAboutWeight = hasWord('weight') || (hasUnit && (hasWord('was') ? namesTime : hasWord('iAm')));
  if (!isAboutWeight || listOtherTokens('weight', 'log', 'check', 'times', 'stone').length > 0) return null;

  const kg = measureWeight(command, unitSystem);
  return kg === null ? null : { kind: 'logWeight', kg: round(kg, 3), date };
}
