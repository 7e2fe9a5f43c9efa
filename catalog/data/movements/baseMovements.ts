import { mapValues } from 'es-toolkit';

import { BACK_EXTENSION_MOVEMENTS } from './backExtensions';
import { CARDIO_MOVEMENTS } from './cardio';
import { CHEST_PRESS_MOVEMENTS } from './chestPresses';
import { CRUNCH_MOVEMENTS } from './crunches';
import { CURL_MOVEMENTS } from './curls';
import { FOAM_ROLLING_MOVEMENTS } from './foamRolling';
import { HINGE_MOVEMENTS } from './hinges';
import { JUMP_MOVEMENTS } from './jumps';
import { KETTLEBELL_MOVEMENTS } from './kettlebells';
import { LEG_ISOLATION_MOVEMENTS } from './legIsolation';
import { LEG_RAISE_MOVEMENTS } from './legRaises';
import { LOWER_BODY_STRETCH_MOVEMENTS } from './lowerBodyStretches';
import { NECK_AND_TRAP_MOVEMENTS } from './neckAndTraps';
import { OLYMPIC_LIFT_MOVEMENTS } from './olympicLifts';
import { PLANK_MOVEMENTS } from './planks';
import { PUSH_UP_MOVEMENTS } from './pushUps';
import { ROW_MOVEMENTS } from './rows';
import { SHOULDER_PRESS_MOVEMENTS } from './shoulderPresses';
import { SHOULDER_RAISE_MOVEMENTS } from './shoulderRaises';
import { SQUAT_MOVEMENTS } from './squats';
import { STRONGMAN_MOVEMENTS } from './strongman';
import { THROW_MOVEMENTS } from './throws';
import { TRICEPS_EXTENSION_MOVEMENTS } from './tricepsExtensions';
import { TWIST_MOVEMENTS } from './twists';
import { UPPER_BODY_STRETCH_MOVEMENTS } from './upperBodyStretches';
import { VERTICAL_PULL_MOVEMENTS } from './verticalPulls';
import { WRIST_MOVEMENTS } from './wrists';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';

const SLOW_LOOP_MS = 4800;
const SLOW_MOVEMENTS: MovementDefinitions = {
  ...FOAM_ROLLING_MOVEMENTS,
  ...LOWER_BODY_STRETCH_MOVEMENTS,
  ...UPPER_BODY_STRETCH_MOVEMENTS,
};

export const BASE_MOVEMENTS: MovementDefinitions = {
  ...BACK_EXTENSION_MOVEMENTS,
  ...CARDIO_MOVEMENTS,
  ...CHEST_PRESS_MOVEMENTS,
  ...CRUNCH_MOVEMENTS,
  ...CURL_MOVEMENTS,
  ...HINGE_MOVEMENTS,
  ...JUMP_MOVEMENTS,
  ...KETTLEBELL_MOVEMENTS,
  ...LEG_ISOLATION_MOVEMENTS,
  ...LEG_RAISE_MOVEMENTS,
  ...NECK_AND_TRAP_MOVEMENTS,
  ...OLYMPIC_LIFT_MOVEMENTS,
  ...PLANK_MOVEMENTS,
  ...PUSH_UP_MOVEMENTS,
  ...ROW_MOVEMENTS,
  ...SHOULDER_PRESS_MOVEMENTS,
  ...SHOULDER_RAISE_MOVEMENTS,
  ...SQUAT_MOVEMENTS,
  ...STRONGMAN_MOVEMENTS,
  ...THROW_MOVEMENTS,
  ...TRICEPS_EXTENSION_MOVEMENTS,
  ...TWIST_MOVEMENTS,
  ...VERTICAL_PULL_MOVEMENTS,
  ...WRIST_MOVEMENTS,
  ...mapValues(SLOW_MOVEMENTS, (definition) => ({ durationMs: SLOW_LOOP_MS, ...definition })),
};
