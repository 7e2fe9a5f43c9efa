import { mapValues } from 'es-toolkit';

import { ABDOMINAL_MOVEMENTS } from './abdominals';
import { ARM_MOVEMENTS } from './arms';
import { BACK_MOVEMENTS } from './back';
import { CARDIO_MOVEMENTS } from './cardio';
import { CHEST_PRESS_MOVEMENTS } from './chestPresses';
import { FOAM_ROLLING_MOVEMENTS } from './foamRolling';
import { HINGE_MOVEMENTS } from './hinges';
import { JUMP_MOVEMENTS } from './jumps';
import { KETTLEBELL_MOVEMENTS } from './kettlebells';
import { LEG_ISOLATION_MOVEMENTS } from './legIsolation';
import { LOWER_BODY_STRETCH_MOVEMENTS } from './lowerBodyStretches';
import { OLYMPIC_LIFT_MOVEMENTS } from './olympicLifts';
import { PUSH_UP_MOVEMENTS } from './pushUps';
import { SHOULDER_MOVEMENTS } from './shoulders';
import { SQUAT_MOVEMENTS } from './squats';
import { STRONGMAN_MOVEMENTS } from './strongman';
import { THROW_MOVEMENTS } from './throws';
import { UPPER_BODY_STRETCH_MOVEMENTS } from './upperBodyStretches';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';

const SLOW_LOOP_MS = 4800;
const SLOW_MOVEMENTS: MovementDefinitions = {
  ...FOAM_ROLLING_MOVEMENTS,
  ...LOWER_BODY_STRETCH_MOVEMENTS,
  ...UPPER_BODY_STRETCH_MOVEMENTS,
};

export const BASE_MOVEMENTS: MovementDefinitions = {
  ...ABDOMINAL_MOVEMENTS,
  ...ARM_MOVEMENTS,
  ...BACK_MOVEMENTS,
  ...CARDIO_MOVEMENTS,
  ...CHEST_PRESS_MOVEMENTS,
  ...HINGE_MOVEMENTS,
  ...JUMP_MOVEMENTS,
  ...KETTLEBELL_MOVEMENTS,
  ...LEG_ISOLATION_MOVEMENTS,
  ...OLYMPIC_LIFT_MOVEMENTS,
  ...PUSH_UP_MOVEMENTS,
  ...SHOULDER_MOVEMENTS,
  ...SQUAT_MOVEMENTS,
  ...STRONGMAN_MOVEMENTS,
  ...THROW_MOVEMENTS,
  ...mapValues(SLOW_MOVEMENTS, (definition) => ({ durationMs: SLOW_LOOP_MS, ...definition })),
};
