import type { LimbPose, Pose } from '@dayring/core/exercises/figure/pose';
import { solveSkeleton } from '@dayring/core/exercises/figure/skeleton';
import { addScaled, type Vector } from '@dayring/core/exercises/figure/vector';
import type { Prop } from '@dayring/core/exercises/movement';
import { mapValues, meanBy } from 'es-toolkit';

import type { MovementDraft } from './movementDefinition';
import { applyPoseInput, bendLimb, mirrorPose, type PoseInput, STANDING_POSE } from './poseInput';
import type { CueId } from '../../data/movements/cues';
import {
  BAR_CHAINS,
  createBarBands,
  createBlocks,
  createPartner,
  createSafetyPins,
  createSmithRails,
} from '../../data/movements/equipment/accessories';
import { createBackrest, createSeat } from '../../data/movements/equipment/furniture';
import { IMPLEMENTS } from '../../data/movements/equipment/implements';
import {
  BAR_ON_BACK,
  FRONT_RACK,
  HAND_AT_SHOULDER,
  HAND_ON_HIP,
  SEATED,
} from '../../data/movements/postures';

type Variation = (draft: MovementDraft) => MovementDraft;

const GRIP_CHANGE_CM = 12;
const STANCE_CHANGE_CM = 9;
const REVERSE_BAND_HEIGHT_CM = 200;
const CRUNCH_TWIST_DEGREES = 40;

function updatePoses(
  draft: MovementDraft,
  getInput: (pose: Pose, index: number) => PoseInput,
): MovementDraft {
  return {
    ...draft,
    keyframes: draft.keyframes.map((pose, index) => applyPoseInput(pose, getInput(pose, index))),
  };
}

function addProps(draft: MovementDraft, props: readonly Prop[]): MovementDraft {
  return { ...draft, props: [...draft.props, ...props] };
}

function prependCue(draft: MovementDraft, cueId: CueId): MovementDraft {
  return { ...draft, cues: [cueId, draft.cues[0], draft.cues[1]] };
}

function getKeyframe(draft: MovementDraft, index: number): Pose {
  return draft.keyframes.at(index) ?? STANDING_POSE;
}

function getBarPositions(draft: MovementDraft): Vector[] {
  return draft.keyframes.map((pose) => solveSkeleton(pose, pose, 0).rightHand.origin);
}

function getLowestBarPosition(draft: MovementDraft): Vector {
  return getBarPositions(draft).reduce((lowest, position) => (position[1] < lowest[1] ? position : lowest));
}

/** At the length of a limb, one degree of abduction is about one centimetre. */
function widenLimb(limb: LimbPose, distance: number): LimbPose {
  return limb.kind === 'angles'
    ? { ...limb, abduction: limb.abduction + distance, rotation: limb.rotation + distance }
    : { ...limb, target: addScaled(limb.target, [0, 0, 1], distance) };
}

function widenGrip(draft: MovementDraft, distance: number): MovementDraft {
  return updatePoses({ ...draft, view: 'diagonal' }, (pose) => ({
    arms: widenLimb(pose.rightArm, distance),
  }));
}

function seatFigure(draft: MovementDraft): MovementDraft {
  return addProps(
    updatePoses(draft, () => SEATED),
    createSeat(),
  );
}

/** Plays the repetition out and back, then does the same on the other side. */
function alternateSides(draft: MovementDraft): MovementDraft {
  const repetition = [...draft.keyframes, ...draft.keyframes.slice(1, -1).reverse()];
  return {
    ...draft,
    keyframes: [...repetition, ...repetition.map(mirrorPose)],
    playback: 'steps',
    stillIndex: draft.keyframes.length - 1,
  };
}

function addPartner(draft: MovementDraft): MovementDraft {
  if (!draft.partner) {
    throw new Error('The withPartner variation requires a definition with a partner field');
  }
  return addProps(draft, createPartner(draft.partner.x, draft.partner.joint));
}

/** Transforms of a base movement, by name. Every implement's id is also a variation that selects it. */
export const VARIATIONS: Record<string, Variation> = {
  ...mapValues(IMPLEMENTS, (_, implement): Variation => (draft) => ({ ...draft, implement })),
  oneArm: (draft) =>
    updatePoses({ ...draft, restingLimb: 'leftArm' }, () => ({ leftArm: draft.restingArm ?? HAND_ON_HIP })),
  oneLeg: (draft) =>
    updatePoses({ ...draft, restingLimb: 'leftLeg' }, () => ({ leftLeg: getKeyframe(draft, 0).leftLeg })),
  alternating: (draft) =>
    alternateSides(updatePoses(draft, () => ({ leftArm: getKeyframe(draft, 0).leftArm }))),
  seesaw: (draft) => updatePoses(draft, (_, index) => ({ leftArm: getKeyframe(draft, -1 - index).leftArm })),
  twisting: (draft) =>
    alternateSides(updatePoses(draft, (_, index) => ({ twist: index === 0 ? 0 : CRUNCH_TWIST_DEGREES }))),
  seated: seatFigure,
  seatedWithBackrest: (draft) => addProps(seatFigure(draft), createBackrest([0, 53], 0)),
  wideGrip: (draft) => widenGrip(draft, GRIP_CHANGE_CM),
  closeGrip: (draft) => widenGrip(draft, -GRIP_CHANGE_CM),
  // The figure has no fingers, so a cue gives the grip.
  underhandGrip: (draft) => prependCue(draft, 'underhandGrip'),
  overhandGrip: (draft) => prependCue(draft, 'overhandGrip'),
  zottmanGrip: (draft) => prependCue(draft, 'zottmanGrip'),
  narrowStance: (draft) =>
    updatePoses(draft, (pose) => ({ legs: widenLimb(pose.rightLeg, -STANCE_CHANGE_CM) })),
  barOnBack: (draft) =>
    updatePoses({ ...draft, implement: 'backBarbell', view: 'diagonal' }, () => ({ arms: BAR_ON_BACK })),
  frontRack: (draft) => updatePoses({ ...draft, implement: 'barbell' }, () => ({ arms: FRONT_RACK })),
  handsAtShoulders: (draft) => updatePoses(draft, () => ({ arms: HAND_AT_SHOULDER })),
  dumbbellsAtSides: (draft) =>
    updatePoses({ ...draft, implement: 'neutralDumbbells' }, (pose) => ({
      arms: bendLimb(pose.pitch, 0, 9),
    })),
  smithBar: (draft) =>
    addProps(
      {
        ...draft,
        implement: draft.implement === 'backBarbell' ? 'backBarbell' : 'barbell',
        view: 'diagonal',
      },
      createSmithRails(meanBy(getBarPositions(draft), ([x]) => x)),
    ),
  chains: (draft) => addProps(draft, BAR_CHAINS),
  floorBands: (draft) => addProps(draft, createBarBands(getLowestBarPosition(draft)[0], 0)),
  reverseBands: (draft) =>
    addProps(draft, createBarBands(getLowestBarPosition(draft)[0], REVERSE_BAND_HEIGHT_CM)),
  pins: (draft) => addProps(draft, createSafetyPins(getLowestBarPosition(draft))),
  blocks: (draft) => addProps(draft, createBlocks(getLowestBarPosition(draft))),
  withPartner: addPartner,
};
