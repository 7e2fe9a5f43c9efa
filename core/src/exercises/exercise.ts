import type { LocalizedText } from '../language/locale';

export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'lats',
  'upperBack',
  'traps',
  'lowerBack',
  'neck',
  'abs',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'abductors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];

/** Equipment that fits a home. A wall, a chair and a towel are assumed and never listed. */
export const HOME_EQUIPMENT = [
  'dumbbell',
  'kettlebell',
  'bands',
  'bench',
  'inclineBench',
  'pullUpBar',
  'dipBars',
  'box',
  'exerciseBall',
  'medicineBall',
  'suspensionTrainer',
  'abWheel',
  'jumpRope',
  'foamRoller',
  'stick',
  'cones',
  'partner',
] as const;

const GYM_EQUIPMENT = [
  'barbell',
  'ezBar',
  'trapBar',
  'plate',
  'rack',
  'declineBench',
  'preacherBench',
  'cable',
  'machine',
  'smithMachine',
  'cardioMachine',
  'chains',
  'sled',
  'strongman',
  'specialty',
] as const;

export const EQUIPMENT = [...HOME_EQUIPMENT, ...GYM_EQUIPMENT] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const EXERCISE_LOCATIONS = ['home', 'gym'] as const;
export type ExerciseLocation = (typeof EXERCISE_LOCATIONS)[number];

export const EXERCISE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type ExerciseLevel = (typeof EXERCISE_LEVELS)[number];

export const EXERCISE_CATEGORIES = [
  'strength',
  'powerlifting',
  'olympic',
  'strongman',
  'plyometrics',
  'cardio',
  'stretching',
] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

/** `bodyweightReps` also covers bands and throws, whose load is not logged. */
export const EXERCISE_MEASURES = ['weightReps', 'bodyweightReps', 'time'] as const;
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];

export const DOTS_LIFTS = ['squat', 'bench', 'deadlift'] as const;
export type DotsLift = (typeof DOTS_LIFTS)[number];

export interface Exercise {
  /** Stored in plans and set logs, so it never changes, even when the name does. */
  id: string;
  name: LocalizedText;
  primaryMuscles: readonly [Muscle, ...Muscle[]];
  /** The most involved muscle comes first. */
  secondaryMuscles: readonly Muscle[];
  /** Every item is required. Empty for a bodyweight exercise. */
  equipment: readonly Equipment[];
  /** A `home` exercise can also be done in a gym. */
  location: ExerciseLocation;
  level: ExerciseLevel;
  category: ExerciseCategory;
  mechanic: 'compound' | 'isolation';
  measure: ExerciseMeasure;
  /** Set only for variants that are legal in a powerlifting meet. */
  dotsLift: DotsLift | null;
  /** A base movement and its variations, joined by "+": "curl+dumbbells+alternating". */
  movementId: string;
}

/** An exercise as written in the catalogue, without the fields that have a default or are derived. */
export type ExerciseRecord = Omit<Exercise, 'location' | 'dotsLift'> & { dotsLift?: DotsLift };

export function hasRequiredEquipment(
  { equipment }: Pick<Exercise, 'equipment'>,
  availableEquipment: readonly Equipment[],
): boolean {
  return equipment.every((item) => availableEquipment.includes(item));
}

export function createExercise(record: ExerciseRecord): Exercise {
  return {
    ...record,
    location: hasRequiredEquipment(record, HOME_EQUIPMENT) ? 'home' : 'gym',
    dotsLift: record.dotsLift ?? null,
  };
}
