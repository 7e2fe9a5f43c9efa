import { z } from 'zod';

import { targetsSchema } from './targets';
import { WEIGHT_KG_RANGE } from './weightLog';
import { dietSchema } from '../food/diet';
import {
  defineRecordType,
  type DiaryRecord,
  putRecord,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';
import { localDateSchema } from '../time/localDate';
import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const GOALS = ['lose', 'keep', 'gain'] as const;
export type Goal = (typeof GOALS)[number];

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high', 'extreme'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const TRAINING_LOCATIONS = ['home', 'gym'] as const;
export type TrainingLocation = (typeof TRAINING_LOCATIONS)[number];

export const HEIGHT_CM_RANGE: NumberRange = { min: 100, max: 250 };
export const AGE_YEARS_RANGE: NumberRange = { min: 13, max: 110 };

export const profileSchema = z.object({
  sex: z.enum(SEXES),
  birthDate: localDateSchema,
  heightCm: createRangeSchema(HEIGHT_CM_RANGE),
  goal: z.enum(GOALS),
  /** The weight when the current goal was set. */
  startWeightKg: createRangeSchema(WEIGHT_KG_RANGE),
  goalWeightKg: createRangeSchema(WEIGHT_KG_RANGE),
  diet: dietSchema,
  activityLevel: z.enum(ACTIVITY_LEVELS),
  trainingLocation: z.enum(TRAINING_LOCATIONS),
  targets: targetsSchema,
  /** The weight at which the user last accepted or declined new targets. */
  targetsWeightKg: createRangeSchema(WEIGHT_KG_RANGE),
  /** The date on which onboarding was completed. */
  startDate: localDateSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** Each field is a record of its own, so two devices' profiles merge by field. */
export const profileFieldRecordType = defineRecordType('profileField', z.object({ value: z.unknown() }));

/** Returns the profile in the library `records`, or null before onboarding. */
export function readProfile(records: readonly DiaryRecord[]): Profile | null {
  const fields = selectRecords(records, profileFieldRecordType).map(({ id, data }) => [id, data.value]);
  return profileSchema.safeParse(Object.fromEntries(fields)).data ?? null;
}

export function putProfileFields(fields: Partial<Profile>): RecordChange[] {
  return Object.entries(profileSchema.partial().parse(fields)).map(([name, value]) =>
    putRecord(profileFieldRecordType, { id: name, date: null }, { value }),
  );
}
