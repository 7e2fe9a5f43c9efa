import { findAliasedExerciseId } from './exerciseAlias';
import { readScreen } from './normalizeTranscript';
import { convertToKg } from './parseWeightCommand';
import type { CommandContext, ScannedCommand } from './scanCommand';
import type { CommandWord } from './vocabulary/voiceGrammar';
import type { SetCommand } from './voiceCommand';
import type { Span } from '../language/reader';
import type { Quantity } from '../language/readQuantity';
import { joinTokens } from '../language/tokenize';
import type { UnitSystem } from '../units/units';
import { SECONDS_PER_MINUTE } from '../workouts/setLog';

type SetFields = Pick<SetCommand, 'weightKg' | 'reps' | 'durationSeconds'>;
type NumberRole = 'load' | 'reps' | 'minutes' | 'seconds' | 'setCount' | 'setNumber' | 'bare';

/** Up to this, the first number of "3 by 10" more likely counts sets than kilos. */
const MAX_SET_COUNT = 5;
/** Above this, the second number of "8 by 100" is more likely the load than the reps. */
const MAX_BARE_REPS = 30;
// prettier-ignore
const SET_WORDS: readonly CommandWord[] = [
  'log', 'plus', 'performed', 'done', 'set', 'reps', 'times', 'each', 'weight', 'seconds', 'minutes',
];

function findRole(
  { value: quantity, start, end }: Span<Quantity>,
  { words, quantities }: ScannedCommand,
): NumberRole {
  // A quantity can begin with its label: "вес 80".
  const previousWord = words.find((word) => word.end === start || word.start === start);
  const nextWord = words.find((word) => word.start === end);
  if (quantity.unit !== null) return 'load';
  if (nextWord?.value === 'seconds' || nextWord?.value === 'minutes') return nextWord.value;
  if (nextWord?.value === 'set' && quantity.value > 1 && quantity.value <= MAX_SET_COUNT) return 'setCount';
  if (previousWord?.value === 'set' && quantities.length > 2) return 'setNumber';
  if (previousWord?.value === 'minutes') return 'seconds';
  if (previousWord?.value === 'weight') return 'load';
  if (nextWord?.value === 'reps') return 'reps';
  return previousWord?.value === 'with' || previousWord?.value === 'plus' ? 'load' : 'bare';
}

/** Reads the bare numbers of a hold: "45" or "1:30". */
function readBareDuration(quantities: readonly Quantity[], { hasWord }: ScannedCommand): number | null {
  const [first, second, ...otherValues] = quantities.map(({ value }) => value);
  if (first === undefined || otherValues.length > 0) return null;
  if (second === undefined) return first > MAX_SET_COUNT ? first : null;
  // "3 by 45" is three sets.
  return second < SECONDS_PER_MINUTE && !hasWord('times', 'each')
    ? first * SECONDS_PER_MINUTE + second
    : null;
}

/** Of the bare numbers, the last is the reps and one before it the load. Returns null when that may be a misreading. */
function assignNumbers(command: ScannedCommand, isHold: boolean, unitSystem: UnitSystem): SetFields | null {
  const listByRole = (role: NumberRole): Quantity[] =>
    command.quantities.filter((span) => findRole(span, command) === role).map(({ value }) => value);
  const [minutes, seconds] = [listByRole('minutes')[0], listByRole('seconds')[0]];
  const bareQuantities = listByRole('bare');
  const [loads, repCounts] = [listByRole('load'), listByRole('reps')];
  if (listByRole('setCount').length > 0 || loads.length > 1 || repCounts.length > 1) return null;

  const isTimed = minutes !== undefined || seconds !== undefined;
  const durationSeconds = isTimed
    ? (minutes?.value ?? 0) * SECONDS_PER_MINUTE + (seconds?.value ?? 0)
    : isHold
      ? readBareDuration(bareQuantities.splice(0), command)
      : null;
  const reps = repCounts[0] ?? (durationSeconds === null ? bareQuantities.pop() : undefined);
  const load = loads[0] ?? bareQuantities.pop();
  if (bareQuantities.length > 0 || (reps === undefined && durationSeconds === null)) return null;
  if (load === undefined) return { weightKg: null, reps: reps?.value ?? null, durationSeconds };

  const mayCountSets = loads.length === 0 && Number.isInteger(load.value) && load.value <= MAX_SET_COUNT;
  const mayBeSwapped =
    loads.length + repCounts.length === 0 &&
    load.value <= MAX_BARE_REPS &&
    (reps?.value ?? 0) > MAX_BARE_REPS;
  const weightKg = convertToKg(load, unitSystem);
  return weightKg === null || mayCountSets || mayBeSwapped
    ? null
    : { weightKg, reps: reps?.value ?? null, durationSeconds };
}

/** Parses "60 by 8", "bench press 60 kilos 8 reps", "I did 20 push-ups" or "планка 45 секунд". */
export function parseSetCommand(
  command: ScannedCommand,
  { unitSystem, today, findExercise }: CommandContext,
): SetCommand | null {
  if (command.quantities.length === 0 || command.date !== today) return null;

  const nameTokens = command.listOtherTokens(...SET_WORDS);
  // "Steps" would find the step-up.
  if (readScreen(nameTokens, 0)?.end === nameTokens.length) return null;
  const name = joinTokens(nameTokens);
  const exercise = name === '' ? null : findExercise(name);
  if (exercise === undefined) return null;
  const fields = assignNumbers(command, exercise?.measure === 'time', unitSystem);
  if (fields === null) return null;

  const hasSetWord = command.hasWord('set', 'reps', 'seconds', 'minutes');
  const hasLoad = fields.weightKg !== null;
  // A lone number with a name is more often a meal: "2 dips", "rolls x 3".
  const isSet =
    exercise === null
      ? hasSetWord || (hasLoad && command.hasWord('times', 'each', 'with'))
      : hasSetWord || hasLoad || command.hasWord('performed') || findAliasedExerciseId(name) !== null;
  return isSet ? { kind: 'logSet', exercise, ...fields } : null;
}
