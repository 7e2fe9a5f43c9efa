import { partition } from 'es-toolkit';

import type { CommandContext, ScannedCommand } from './scanCommand';
import type { VoiceCommand } from './voiceCommand';
import type { Span } from '../language/reader';
import { GRAMS_PER_UNIT, isMeasureUnit, type Quantity } from '../language/readQuantity';
import type { Unit } from '../language/vocabulary/grammar';
import { convertToMetric, DISPLAY_UNITS, type UnitSystem } from '../units/units';
import { getWaterPresetMl } from '../water/waterPresets';

/** A smaller bare number counts glasses when it is whole, and litres when it is not. */
const MIN_BARE_VOLUME = 6;
/** A smaller bare number after litres or a count is unlikely to be millilitres. */
const MIN_TRAILING_ML = 50;
const VOLUME_UNITS: readonly Unit[] = ['ml', 'l', 'oz', 'flOz'];

function isContainer({ value: { unit } }: Span<Quantity>): boolean {
  return unit === 'glass' || unit === 'cup' || unit === 'bottle';
}

function convertToMl(
  { value, unit }: Pick<Quantity, 'value' | 'unit'>,
  unitSystem: UnitSystem,
): number | null {
  if (unit === 'glass' || unit === 'cup') return value * getWaterPresetMl('glass', unitSystem);
  if (unit === 'bottle') return value * getWaterPresetMl('bottle', unitSystem);
  if (unit === 'kg' || unit === 'lb') return null;
  if (isMeasureUnit(unit)) return value * GRAMS_PER_UNIT[unit === 'oz' ? 'flOz' : unit];
  if (unit !== null) return null;
  if (value >= MIN_BARE_VOLUME) return convertToMetric(value, DISPLAY_UNITS[unitSystem].volume);
  return convertToMl({ value, unit: Number.isInteger(value) ? 'glass' : 'l' }, unitSystem);
}

/** Reads "two 500 ml bottles", "a bottle of water, 330 ml" or "два стакана по 200". */
function measureContainers(
  container: Span<Quantity>,
  volumes: readonly Span<Quantity>[],
  { hasWord }: ScannedCommand,
  unitSystem: UnitSystem,
): number | null {
  const [size, count, ...otherVolumes] = [...volumes].reverse();
  const sizeMl = size === undefined ? null : convertToMl(size.value, unitSystem);
  if (sizeMl === null || otherVolumes.length > 0) return null;
  if (count !== undefined) return count.value.unit === null ? count.value.value * sizeMl : null;
  // In "two glasses, 500 ml", the volume may be that of one or of both.
  return container.value.value === 1 || hasWord('each') ? container.value.value * sizeMl : null;
}

function measureWater(command: ScannedCommand, unitSystem: UnitSystem): number | null {
  const { quantities, hasWord } = command;
  const [first, second] = quantities.map(({ value }) => value);
  // "Water three times" names no amount.
  if (second === undefined && hasWord('times', 'reps')) return null;
  if (first === undefined || second === undefined)
    return convertToMl(first ?? { value: 1, unit: 'glass' }, unitSystem);

  const [[container, otherContainer], volumes] = partition(quantities, isContainer);
  if (container !== undefined) {
    const isOneAmount = otherContainer === undefined && !hasWord('and', 'plus');
    return isOneAmount ? measureContainers(container, volumes, command, unitSystem) : null;
  }
  // "Три по 250" or "two times 250 ml".
  if (
    quantities.length === 2 &&
    first.unit === null &&
    first.value < MIN_BARE_VOLUME &&
    second.value >= MIN_TRAILING_ML &&
    hasWord('each', 'times')
  )
    return convertToMl({ ...second, value: first.value * second.value }, unitSystem);
  // "Литр двести".
  const addsMl = second.unit === 'ml' || (second.unit === null && second.value >= MIN_TRAILING_ML);
  return quantities.length === 2 && first.unit === 'l' && addsMl
    ? first.value * GRAMS_PER_UNIT.l + second.value
    : null;
}

/** Parses "add a glass of water", "water 400" or "выпила пол-литра". */
export function parseWaterCommand(
  command: ScannedCommand,
  { unitSystem }: CommandContext,
): VoiceCommand | null {
  const { hasWord, listOtherTokens, quantities, date } = command;
  const unit = quantities[0]?.value.unit;
  // "I drank half a litre" means water, and "I drank a pint" may not.
  const isAboutWater = hasWord('water')
    ? quantities.length > 0 || hasWord('log', 'drank', 'plus')
    : hasWord('drank') && VOLUME_UNITS.some((volumeUnit) => volumeUnit === unit);
  const otherTokens = listOtherTokens(
    'water',
    'log',
    'plus',
    'drank',
    'check',
    'done',
    'each',
    'times',
    'reps',
  );
  if (!isAboutWater || otherTokens.length > 0) return null;

  const ml = measureWater(command, unitSystem);
  return ml === null ? null : { kind: 'addWater', ml: Math.round(ml), date };
}
