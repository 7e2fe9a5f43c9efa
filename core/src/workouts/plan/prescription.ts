import type { TrainingGoal } from './planOptions';
import type { ExerciseLevel } from '../../exercises/exercise';
import { usesBar } from '../load';
import type { LibraryExercise } from '../ownExercise';
import type { PlannedExercise } from '../routine';

type Scheme = Pick<PlannedExercise, 'targetRange' | 'restSeconds'>;

function createScheme(min: number, max: number, restSeconds: number): Scheme {
  return { targetRange: { min, max }, restSeconds };
}

const LOADED_SCHEMES: Record<TrainingGoal, Record<'main' | LibraryExercise['mechanic'], Scheme>> = {
  strength: {
    main: createScheme(3, 5, 180),
    compound: createScheme(6, 8, 150),
    isolation: createScheme(8, 12, 90),
  },
  muscle: {
    main: createScheme(6, 8, 150),
    compound: createScheme(8, 12, 120),
    isolation: createScheme(10, 15, 60),
  },
  fitness: {
    main: createScheme(8, 10, 90),
    compound: createScheme(10, 12, 75),
    isolation: createScheme(12, 15, 45),
  },
};

/** For pull-ups and dips, which move the whole bodyweight. */
const HEAVY_BODYWEIGHT_SCHEMES: Record<ExerciseLevel, Scheme> = {
  beginner: createScheme(3, 8, 120),
  intermediate: createScheme(5, 10, 120),
  advanced: createScheme(6, 12, 120),
};

const LIGHT_BODYWEIGHT_SCHEMES: Record<ExerciseLevel, Scheme> = {
  beginner: createScheme(8, 15, 60),
  intermediate: createScheme(10, 20, 60),
  advanced: createScheme(15, 25, 60),
};

const HOLD_SCHEME = createScheme(30, 60, 60);
const CARDIO_SCHEME = createScheme(600, 1200, 0);

const BASE_SET_COUNT = 3;

interface PrescriptionOptions {
  goal?: TrainingGoal;
  experience?: ExerciseLevel;
  /** Whether the exercise opens its day. */
  isMainLift?: boolean;
}

function selectScheme(
  exercise: LibraryExercise,
  { goal, experience, isMainLift }: Required<PrescriptionOptions>,
): Scheme {
  const { measure, category, equipment, level, mechanic } = exercise;
  if (measure === 'time') return category === 'cardio' ? CARDIO_SCHEME : HOLD_SCHEME;
  if (measure === 'bodyweightReps') {
    const isHeavy =
      level === 'advanced' || equipment.some((item) => ['pullUpBar', 'dipBars', 'abWheel'].includes(item));
    return (isHeavy ? HEAVY_BODYWEIGHT_SCHEMES : LIGHT_BODYWEIGHT_SCHEMES)[experience];
  }
  // Only a bar can be loaded finely and heavily enough for the main lift's low reps.
  return LOADED_SCHEMES[goal][isMainLift && usesBar(exercise) ? 'main' : mechanic];
}

function getSetCount(
  { category, mechanic, dotsLift }: LibraryExercise,
  { goal, experience, isMainLift }: Required<PrescriptionOptions>,
): number {
  if (category === 'cardio') return 1;
  if (experience === 'beginner') return mechanic === 'isolation' ? BASE_SET_COUNT - 1 : BASE_SET_COUNT;
  // Deadlifts take the longest to recover from, so they get no extra sets.
  if (!isMainLift || goal === 'fitness' || dotsLift === 'deadlift') return BASE_SET_COUNT;
  return BASE_SET_COUNT + (goal === 'strength' && experience === 'advanced' ? 2 : 1);
}

/** Returns the sets, target range and rest that suit `exercise`. */
export function prescribeExercise(
  exercise: LibraryExercise,
  { goal = 'muscle', experience = 'intermediate', isMainLift = false }: PrescriptionOptions = {},
): PlannedExercise {
  const options = { goal, experience, isMainLift };
  return {
    exerciseId: exercise.id,
    setCount: getSetCount(exercise, options),
    warmUpCount: 0,
    ...selectScheme(exercise, options),
  };
}

/** A substitute of the same kind inherits the sets, range and rest of the exercise that it replaces. */
export function prescribeSubstitute(
  planned: PlannedExercise,
  replaced: LibraryExercise,
  substitute: LibraryExercise,
): PlannedExercise {
  const isSameKind =
    substitute.measure === 'weightReps' &&
    replaced.measure === 'weightReps' &&
    substitute.mechanic === replaced.mechanic;
  return isSameKind ? { ...planned, exerciseId: substitute.id } : prescribeExercise(substitute);
}
