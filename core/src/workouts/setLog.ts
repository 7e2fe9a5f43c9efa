import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { defineRecordType, deleteRecord, putRecord, type RecordChange } from '../records/diaryRecord';
import type { LocalDate } from '../time/localDate';
import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const SECONDS_PER_MINUTE = 60;

export const LOAD_KG_RANGE: NumberRange = { min: 0, max: 1000 };
export const REPS_RANGE: NumberRange = { min: 1, max: 300 };
export const DURATION_SECONDS_RANGE: NumberRange = { min: 1, max: 300 * SECONDS_PER_MINUTE };

export const SET_KINDS = ['warmUp', 'working'] as const;
export type SetKind = (typeof SET_KINDS)[number];

/** A field that the exercise does not measure is 0. */
export const setValuesSchema = z.object({
  /** For a bodyweight exercise, the added load. */
  weightKg: createRangeSchema(LOAD_KG_RANGE),
  reps: z.int().nonnegative().max(REPS_RANGE.max),
  durationSeconds: z.int().nonnegative().max(DURATION_SECONDS_RANGE.max),
});
export type SetValues = z.infer<typeof setValuesSchema>;

const setLogSchema = setValuesSchema.extend({
  sessionId: z.string(),
  exerciseId: z.string(),
  kind: z.enum(SET_KINDS),
  /** The position among the exercise's sets of the same kind. */
  setIndex: z.int().nonnegative(),
  loggedAt: z.int(),
});
export type SetLog = z.infer<typeof setLogSchema>;

/** Identifies a set within its workout. */
export type SetPosition = Pick<SetLog, 'exerciseId' | 'kind' | 'setIndex'>;

export const setLogRecordType = defineRecordType('setLog', setLogSchema);

// The id follows from the position, so a set that is saved twice, on any device, is one record.
function getSetId({ sessionId, exerciseId, kind, setIndex }: SetLog): string {
  return [sessionId, exerciseId, kind, setIndex].join(':');
}

export function putSetLog(date: LocalDate, setLog: SetLog): RecordChange {
  return putRecord(setLogRecordType, { id: getSetId(setLog), date }, setLog);
}

export function deleteSetLog(date: LocalDate, setLog: SetLog): RecordChange {
  return deleteRecord(setLogRecordType, { id: getSetId(setLog), date });
}

export function createRepSet(weightKg: number, reps: number): SetValues {
  return { weightKg, reps, durationSeconds: 0 };
}

export function createTimedSet(durationSeconds: number): SetValues {
  return { weightKg: 0, reps: 0, durationSeconds };
}

export function getSetValues({ weightKg, reps, durationSeconds }: SetValues): SetValues {
  return { weightKg, reps, durationSeconds };
}

export function selectWorkingSets<Item extends { kind: SetKind }>(sets: readonly Item[]): Item[] {
  return sets.filter(({ kind }) => kind === 'working');
}

export function sumVolumeKg(sets: readonly SetValues[]): number {
  return sumBy(sets, ({ weightKg, reps }) => weightKg * reps);
}
