import type { ExerciseRecord } from '@dayring/core/exercises/exercise';

import { ABDUCTORS_EXERCISES } from './abductors';
import { ABS_EXERCISES } from './abs';
import { ADDUCTORS_EXERCISES } from './adductors';
import { BICEPS_EXERCISES } from './biceps';
import { CALVES_EXERCISES } from './calves';
import { CHEST_EXERCISES } from './chest';
import { FOREARMS_EXERCISES } from './forearms';
import { GLUTES_EXERCISES } from './glutes';
import { HAMSTRINGS_EXERCISES } from './hamstrings';
import { LATS_EXERCISES } from './lats';
import { LOWER_BACK_EXERCISES } from './lowerBack';
import { NECK_EXERCISES } from './neck';
import { QUADS_EXERCISES } from './quads';
import { SHOULDERS_EXERCISES } from './shoulders';
import { TRAPS_EXERCISES } from './traps';
import { TRICEPS_EXERCISES } from './triceps';
import { UPPER_BACK_EXERCISES } from './upperBack';

export const EXERCISE_RECORDS: readonly ExerciseRecord[] = [
  ...ABDUCTORS_EXERCISES,
  ...ABS_EXERCISES,
  ...ADDUCTORS_EXERCISES,
  ...BICEPS_EXERCISES,
  ...CALVES_EXERCISES,
  ...CHEST_EXERCISES,
  ...FOREARMS_EXERCISES,
  ...GLUTES_EXERCISES,
  ...HAMSTRINGS_EXERCISES,
  ...LATS_EXERCISES,
  ...LOWER_BACK_EXERCISES,
  ...NECK_EXERCISES,
  ...QUADS_EXERCISES,
  ...SHOULDERS_EXERCISES,
  ...TRAPS_EXERCISES,
  ...TRICEPS_EXERCISES,
  ...UPPER_BACK_EXERCISES,
];
