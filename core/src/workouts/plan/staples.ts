import { compact, uniq, unzip } from 'es-toolkit';

/** The exercises that plans are built from, by movement pattern and in order of preference. */
export const STAPLES = {
  flatPress: [
    'bench-press',
    'dumbbell-bench-press',
    'machine-chest-press',
    'smith-machine-bench-press',
    'dumbbell-floor-press',
    'push-up',
  ],
  squat: [
    'back-squat',
    'leg-press',
    'smith-machine-squat',
    'goblet-squat',
    'dumbbell-squat',
    'band-squat',
    'bodyweight-squat',
  ],
  deadlift: [
    'deadlift',
    'stiff-legged-dumbbell-deadlift',
    'one-arm-kettlebell-swing',
    'cable-pull-through',
    'band-pull-through',
    'glute-bridge',
  ],
  overheadPress: [
    'overhead-press',
    'dumbbell-shoulder-press',
    'standing-dumbbell-press',
    'machine-shoulder-press',
    'one-arm-kettlebell-military-press',
    'band-shoulder-press',
    'handstand-push-up',
    'push-up-to-side-plank',
  ],
  row: [
    'barbell-row',
    'one-arm-dumbbell-row',
    'bent-over-dumbbell-row',
    'seated-cable-row',
    'lever-row',
    'smith-machine-bent-over-row',
    'one-arm-kettlebell-row',
    'suspended-row',
    'chin-up',
    'band-pull-apart',
    'superman',
  ],
  pullUp: [
    'pull-up',
    'lat-pulldown',
    'band-assisted-pull-up',
    'lever-high-row',
    'inverted-row-with-straps',
    'chin-up',
    'neutral-grip-bent-over-dumbbell-row',
    'two-arm-kettlebell-row',
    'reverse-grip-barbell-row',
    'band-reverse-fly',
    'superman',
  ],
  pulldown: [
    'lat-pulldown',
    'chin-up',
    'lever-high-row',
    'inverted-row-with-straps',
    'neutral-grip-bent-over-dumbbell-row',
    'two-arm-kettlebell-row',
    'reverse-grip-barbell-row',
    'band-reverse-fly',
    'superman',
  ],
  inclinePress: [
    'incline-dumbbell-press',
    'incline-bench-press',
    'lever-incline-chest-press',
    'chest-dip',
    'feet-elevated-push-up',
    'suspended-push-up',
    'wide-push-up',
    'incline-push-up',
  ],
  hinge: [
    'romanian-deadlift',
    'stiff-legged-dumbbell-deadlift',
    'smith-machine-stiff-legged-deadlift',
    'single-leg-kettlebell-deadlift',
    'back-extension',
    'band-good-morning',
    'single-leg-glute-bridge',
  ],
  secondSquat: [
    'leg-press',
    'front-squat',
    'goblet-squat',
    'dumbbell-squat',
    'back-squat',
    'smith-machine-squat',
    'split-squat',
  ],
  supportedRow: [
    'seated-cable-row',
    'chest-supported-dumbbell-row',
    'chest-supported-t-bar-row',
    'one-arm-dumbbell-row',
    'inverted-row',
    'suspended-row',
    'bent-over-dumbbell-row',
    'one-arm-kettlebell-row',
    'barbell-row',
    'chin-up',
    'band-pull-apart',
    'superman',
  ],
  seatedPress: [
    'dumbbell-shoulder-press',
    'seated-dumbbell-press',
    'machine-shoulder-press',
    'standing-dumbbell-press',
    'overhead-press',
    'seated-kettlebell-press',
    'band-shoulder-press',
    'push-up-to-side-plank',
  ],
  lunge: [
    'bulgarian-split-squat',
    'dumbbell-reverse-lunge',
    'barbell-lunge',
    'suspended-split-squat',
    'walking-lunge',
  ],
  hipThrust: [
    'barbell-hip-thrust',
    'barbell-glute-bridge',
    'band-glute-bridge',
    'single-leg-glute-bridge',
    'glute-bridge',
  ],
  legCurl: ['lying-leg-curl', 'exercise-ball-leg-curl', 'seated-band-hamstring-curl', 'hamstring-slide'],
  legExtension: ['leg-extension'],
  calfRaise: [
    'standing-calf-raise',
    'standing-dumbbell-calf-raise',
    'smith-machine-calf-raise',
    'standing-barbell-calf-raise',
    'band-calf-raise',
  ],
  fly: ['cable-crossover', 'pec-deck-fly', 'dumbbell-fly', 'band-crossover'],
  lateralRaise: ['lateral-raise', 'cable-lateral-raise', 'band-lateral-raise'],
  rearDelt: [
    'face-pull',
    'reverse-pec-deck',
    'reverse-fly',
    'seated-bent-over-rear-delt-raise',
    'band-reverse-fly',
    'barbell-rear-delt-row',
  ],
  shrug: ['dumbbell-shrug', 'barbell-shrug', 'cable-shrug', 'scapular-pull-up'],
  curl: ['dumbbell-curl', 'barbell-curl', 'ez-bar-curl', 'cable-curl', 'machine-biceps-curl'],
  hammerCurl: ['hammer-curl', 'rope-hammer-curl', 'machine-preacher-curl', 'reverse-barbell-curl'],
  pushdown: [
    'triceps-pushdown',
    'ez-bar-skull-crusher',
    'dumbbell-skull-crusher',
    'triceps-dip',
    'overhead-dumbbell-extension',
    'bench-dip',
    'close-grip-push-up',
    'close-grip-incline-push-up',
  ],
  overheadExtension: [
    'overhead-rope-triceps-extension',
    'overhead-dumbbell-extension',
    'machine-triceps-extension',
    'overhead-barbell-triceps-extension',
    'band-skull-crusher',
    'close-grip-push-up',
    'close-grip-incline-push-up',
  ],
  trunkFlexion: [
    'hanging-leg-raise',
    'cable-crunch',
    'captains-chair-knee-raise',
    'reverse-crunch',
    'crunch',
  ],
  trunkStability: ['ab-wheel-rollout', 'plank', 'side-plank', 'dead-bug'],
} satisfies Record<string, string[]>;

export type MovementPattern = keyof typeof STAPLES;

/** Staples that take more strength or skill than a beginner has. */
export const MIN_EXPERIENCE: Partial<Record<string, 'intermediate' | 'advanced'>> = {
  'ab-wheel-rollout': 'intermediate',
  'barbell-lunge': 'intermediate',
  'bulgarian-split-squat': 'intermediate',
  'chest-dip': 'intermediate',
  'close-grip-push-up': 'intermediate',
  'feet-elevated-push-up': 'intermediate',
  'front-squat': 'intermediate',
  'handstand-push-up': 'advanced',
  'hanging-leg-raise': 'intermediate',
  'pull-up': 'intermediate',
  'suspended-push-up': 'intermediate',
  'suspended-split-squat': 'intermediate',
  'triceps-dip': 'intermediate',
  'wide-push-up': 'intermediate',
};

const STAPLE_LISTS: string[][] = Object.values(STAPLES);

// Every pattern's first choice, then every second choice, and so on.
const STAPLE_RANKS = new Map(
  uniq(compact(unzip(STAPLE_LISTS).flat())).map((exerciseId, rank) => [exerciseId, rank]),
);

export function isStaple(exerciseId: string): boolean {
  return STAPLE_RANKS.has(exerciseId);
}

/** Orders exercises from the most to the least common. Any that is not a staple ranks last. */
export function getStapleRank(exerciseId: string): number {
  return STAPLE_RANKS.get(exerciseId) ?? STAPLE_RANKS.size;
}
