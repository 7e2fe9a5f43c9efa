import { findAliasedExerciseId } from './exerciseAlias';
import type { CommandContext, ScannedCommand } from './scanCommand';
import type { SetCommand } from './voiceCommand';
import { GRAMS_PER_UNIT, type Quantity } from '../language/readQuantity';
import { joinTokens } from '../language/tokenize';
import { convertToMetric, DISPLAY_UNITS, type UnitSystem } from '../units/units';
import { SECONDS_PER_MINUTE } from '../workouts/setLog';

/** Returns null for a unit that is not a weight. A bare number is in the user's own unit. */
export function convertToKg({ value, unit }: Quantity, unitSystem: UnitSystem): number | null {
  if (unit === null) return convertToMetric(value, DISPLAY_UNITS[unitSystem].bodyWeight);
  return unit === 'kg' || unit === 'lb' ? (value * GRAMS_PER_UNIT[unit]) / GRAMS_PER_UNIT.kg : null;
}

type SetField = 'weightKg' | 'reps' | 'durationSeconds';

/** Assigns each number by its unit or the word after it. Of the bare ones, the last is the reps and one before it the load. */
function assignNumbers(
  { quantities, words }: ScannedCommand,
  unitSystem: UnitSystem,
): Pick<SetCommand, SetField> | null {
  const fields: Pick<SetCommand, SetField> = { weightKg: null, reps: null, durationSeconds: null };
  const bareQuantities: Quantity[] = [];
  for (const { value: quantity, end } of quantities) {
    const nextWord = words.find(({ start }) => start === end)?.value;
    if (nextWord === 'seconds' || nextWord === 'minutes') {
      fields.durationSeconds =
        (fields.durationSeconds ?? 0) + quantity.value * (nextWord === 'minutes' ? SECONDS_PER_MINUTE : 1);
    } else if (quantity.unit !== null) {
      fields.weightKg = convertToKg(quantity, unitSystem);
      if (fields.weightKg === null) return null;
    } else if (nextWord === 'reps') fields.reps = quantity.value;
    else bareQuantities.push(quantity);
  }

  if (fields.durationSeconds === null) fields.reps ??= bareQuantities.pop()?.value ?? null;
  const load = fields.weightKg === null ? bareQuantities.pop() : undefined;
  if (load !== undefined) fields.weightKg = convertToKg(load, unitSystem);
  return bareQuantities.length === 0 && (fields.reps ?? fields.durationSeconds) !== null ? fields : null;
}

/** Parses "60 by 8", "bench press 60 kilos 8 reps", "I did 20 push-ups" or "планка 45 секунд". */
export function parseSetCommand(
  command: ScannedCommand,
  { unitSystem, today, findExercise }: CommandContext,
): SetCommand | null {
  const fields = assignNumbers(command, unitSystem);
  if (fields === null || command.date !== today) return null;

  const hasSetWord =
    command.hasWord('set', 'reps', 'seconds', 'minutes') ||
    (command.hasWord('times') && fields.weightKg !== null);
  const nameTokens = command.listOtherTokens(
    'log',
    'performed',
    'done',
    'set',
    'reps',
    'times',
    'seconds',
    'minutes',
  );
  if (nameTokens.length === 0) return hasSetWord ? { kind: 'logSet', exercise: null, ...fields } : null;

  const name = joinTokens(nameTokens);
  const exercise = findExercise(name);
  // A lone number with a name is more often a meal: "2 dips", "rolls x 3".
  const isSet =
    hasSetWord ||
    fields.weightKg !== null ||
    command.hasWord('performed') ||
    findAliasedExerciseId(name) !== null;
  return exercise !== undefined && isSet ? { kind: 'logSet', exercise, ...fields } : null;
}
