import type { Playback } from '@dayring/core/exercises/figure/playback';
import { SIDES } from '@dayring/core/exercises/figure/skeleton';
import type { Movement, Prop } from '@dayring/core/exercises/movement';

import type { MovementDefinition, MovementDraft } from './movementDefinition';
import { applyPoseInput, mirrorPose, STANDING_POSE, toVector } from './poseInput';
import { VARIATIONS } from './variations';
import { BASE_MOVEMENTS } from '../../data/movements/baseMovements';
import { CUES } from '../../data/movements/cues';
import { IMPLEMENTS } from '../../data/movements/equipment/implements';

const DEFAULT_DURATIONS: Record<Playback, { baseMs: number; perKeyframeMs: number }> = {
  reverse: { baseMs: 1400, perKeyframeMs: 700 },
  steps: { baseMs: 0, perKeyframeMs: 950 },
  cycle: { baseMs: 1500, perKeyframeMs: 0 },
  restart: { baseMs: 600, perKeyframeMs: 560 },
};

function createDraft({
  posture = {},
  keyframes,
  isMirrored,
  ...definition
}: MovementDefinition): MovementDraft {
  const basePose = applyPoseInput(STANDING_POSE, posture);
  const poses = keyframes.map((keyframe) => applyPoseInput(basePose, keyframe));
  return {
    props: [],
    ...definition,
    keyframes: isMirrored ? [...poses, ...poses.map(mirrorPose)] : poses,
  };
}

function applyVariation(draft: MovementDraft, name: string): MovementDraft {
  const variation = VARIATIONS[name];
  if (!variation) {
    throw new RangeError(`Unknown movement variation "${name}"`);
  }
  return variation(draft);
}

function createImplementProps({
  implement = 'unloaded',
  mount = [8, 2],
  hasTwinMounts = false,
  restingLimb,
}: MovementDraft): Prop[] {
  const isOneArmed = restingLimb === 'leftArm';
  return IMPLEMENTS[implement]({
    sides: isOneArmed ? ['right'] : SIDES,
    joint: isOneArmed ? 'rightHand' : 'hands',
    mount: toVector(mount),
    hasTwinMounts,
  });
}

/** Builds the movement for `movementId`: a base movement's name, then variations, joined by "+". */
export function buildMovement(movementId: string): Movement {
  const [baseName = '', ...variationNames] = movementId.split('+');
  const definition = BASE_MOVEMENTS[baseName];
  if (!definition) {
    throw new RangeError(`Unknown base movement "${baseName}"`);
  }
  const draft = variationNames.reduce(applyVariation, createDraft(definition));
  const { view, keyframes, restingLimb, playback = 'reverse' } = draft;
  const { baseMs, perKeyframeMs } = DEFAULT_DURATIONS[playback];
  return {
    view,
    keyframes,
    playback,
    restingLimb,
    durationMs: draft.durationMs ?? baseMs + perKeyframeMs * keyframes.length,
    stillIndex:
      draft.stillIndex ?? (playback === 'reverse' ? keyframes.length - 1 : Math.floor(keyframes.length / 2)),
    props: [...draft.props, ...createImplementProps(draft)],
    cues: draft.cues.map((cueId) => CUES[cueId]),
  };
}
