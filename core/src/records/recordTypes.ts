import { attempt, compact } from 'es-toolkit';

import type { DiaryRecord, RecordType } from './diaryRecord';
import { dayBlockRecordType } from '../blocks/dayBlock';
import { dayPlanRecordType } from '../blocks/dayPlan';
import { challengeAttemptRecordType } from '../challenge/challengeAttempt';
import { chatMessageRecordType } from '../coach/chatMessage';
import { coachFactRecordType } from '../coach/fact';
import { dayTargetsRecordType } from '../diary/dayTargets';
import { entryRecordType } from '../diary/entry';
import { favoriteRecordType } from '../food/favorite';
import { ownFoodRecordType } from '../food/food';
import { ownDishRecordType } from '../food/ownDish';
import { plateCorrectionRecordType } from '../photo/plate/plateCorrection';
import { profileFieldRecordType } from '../profile/profile';
import { weightLogRecordType } from '../profile/weightLog';
import { settingRecordType } from '../settings/setting';
import { daySuccessRecordType } from '../streak/daySuccess';
import { overnightSetsRecordType } from '../streak/overnightSets';
import { coinTransactionRecordType } from '../wallet/coinTransaction';
import { waterLogRecordType } from '../water/waterLog';
import { exerciseNoteRecordType } from '../workouts/exerciseNote';
import { ownExerciseRecordType } from '../workouts/ownExercise';
import { planDayRecordType } from '../workouts/planDay';
import { setLogRecordType } from '../workouts/setLog';
import { workoutSessionRecordType } from '../workouts/workout';

export const RECORD_TYPES: RecordType[] = [
  settingRecordType,
  profileFieldRecordType,
  weightLogRecordType,
  dayTargetsRecordType,
  entryRecordType,
  ownFoodRecordType,
  ownDishRecordType,
  favoriteRecordType,
  waterLogRecordType,
  daySuccessRecordType,
  overnightSetsRecordType,
  coinTransactionRecordType,
  plateCorrectionRecordType,
  planDayRecordType,
  workoutSessionRecordType,
  setLogRecordType,
  ownExerciseRecordType,
  exerciseNoteRecordType,
  chatMessageRecordType,
  coachFactRecordType,
  dayPlanRecordType,
  dayBlockRecordType,
  challengeAttemptRecordType,
];

const schemasByTypeName = new Map(RECORD_TYPES.map(({ name, schema }) => [name, schema]));

/**
 * Parses `record.data` with its type's schema, and throws a `ZodError` when it does not fit. A
 * tombstone, or a record of a type that this version does not know, is returned as it is.
 */
export function parseRecordData(record: DiaryRecord): DiaryRecord {
  const schema = schemasByTypeName.get(record.type);
  return record.data === null || schema === undefined
    ? record
    : { ...record, data: schema.parse(record.data) };
}

/** Parses untrusted `records`, leaving out those whose data does not fit their type. */
export function selectReadableRecords(records: readonly DiaryRecord[]): DiaryRecord[] {
  return compact(records.map((record) => attempt(() => parseRecordData(record))[1]));
}
