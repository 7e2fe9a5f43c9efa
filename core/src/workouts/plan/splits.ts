import type { MovementPattern } from './staples';
import type { RoutineFocus } from '../routine';

export interface DayTemplate {
  focus: RoutineFocus;
  /** The main lift first, then by priority: a shorter workout drops the last ones. */
  patterns: MovementPattern[];
}

const FULL_BODY_A: DayTemplate = {
  focus: 'fullBody',
  patterns: ['squat', 'flatPress', 'row', 'legCurl', 'trunkStability', 'lateralRaise', 'curl'],
};
const FULL_BODY_B: DayTemplate = {
  focus: 'fullBody',
  patterns: ['deadlift', 'overheadPress', 'pullUp', 'lunge', 'trunkFlexion', 'fly', 'calfRaise'],
};
const FULL_BODY_C: DayTemplate = {
  focus: 'fullBody',
  patterns: [
    'secondSquat',
    'inclinePress',
    'supportedRow',
    'hipThrust',
    'hammerCurl',
    'pushdown',
    'rearDelt',
  ],
};
const UPPER_A: DayTemplate = {
  focus: 'upper',
  patterns: [
    'flatPress',
    'row',
    'seatedPress',
    'pulldown',
    'curl',
    'pushdown',
    'lateralRaise',
    'trunkStability',
  ],
};
const UPPER_B: DayTemplate = {
  focus: 'upper',
  patterns: [
    'overheadPress',
    'pullUp',
    'inclinePress',
    'supportedRow',
    'overheadExtension',
    'hammerCurl',
    'rearDelt',
    'trunkFlexion',
  ],
};
const LOWER_A: DayTemplate = {
  focus: 'lower',
  patterns: ['squat', 'hinge', 'lunge', 'calfRaise', 'trunkFlexion', 'legCurl', 'legExtension'],
};
const LOWER_B: DayTemplate = {
  focus: 'lower',
  patterns: [
    'deadlift',
    'secondSquat',
    'legCurl',
    'calfRaise',
    'trunkStability',
    'legExtension',
    'hipThrust',
    'lunge',
  ],
};
const PUSH_A: DayTemplate = {
  focus: 'push',
  patterns: ['flatPress', 'seatedPress', 'inclinePress', 'lateralRaise', 'pushdown', 'fly', 'trunkStability'],
};
const PUSH_B: DayTemplate = {
  focus: 'push',
  patterns: [
    'overheadPress',
    'inclinePress',
    'fly',
    'lateralRaise',
    'overheadExtension',
    'pushdown',
    'trunkFlexion',
  ],
};
export const PULL_A: DayTemplate = {
  focus: 'pull',
  patterns: ['row', 'pulldown', 'rearDelt', 'curl', 'shrug', 'hammerCurl'],
};
export const PULL_B: DayTemplate = {
  focus: 'pull',
  patterns: ['pullUp', 'supportedRow', 'rearDelt', 'hammerCurl', 'shrug', 'curl'],
};
const LEGS_A: DayTemplate = { ...LOWER_A, focus: 'legs' };
const LEGS_B: DayTemplate = { ...LOWER_B, focus: 'legs' };

const FULL_BODY = [FULL_BODY_A, FULL_BODY_B, FULL_BODY_C];
const UPPER_LOWER = [UPPER_A, LOWER_A, UPPER_B, LOWER_B, UPPER_A, LOWER_A];
const PUSH_PULL_LEGS = [PUSH_A, PULL_A, LEGS_A, PUSH_B, PULL_B, LEGS_B];
const FIVE_DAY_HYBRID = [PUSH_A, PULL_A, LEGS_A, UPPER_B, LOWER_B];

interface SplitInput {
  dayCount: number;
  hasConsecutiveDays: boolean;
  /** Whether the equipment allows enough pulling exercises for a day of their own. */
  canFillPullDay: boolean;
}

/** Chooses the split that trains each muscle most often without training it two days running. */
export function selectSplit({ dayCount, hasConsecutiveDays, canFillPullDay }: SplitInput): DayTemplate[] {
  if (!hasConsecutiveDays) return FULL_BODY.slice(0, dayCount);
  if (!canFillPullDay || dayCount === 2 || dayCount === 4) return UPPER_LOWER.slice(0, dayCount);
  return dayCount === 5 ? FIVE_DAY_HYBRID : PUSH_PULL_LEGS.slice(0, dayCount);
}
