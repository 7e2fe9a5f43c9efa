import { groupBy, mapValues } from 'es-toolkit';
import { z } from 'zod';

import { ATTEMPT_DURATION_MS, MOVEMENTS, weekIdSchema } from './challenge';
import type { DayIndex } from '../records/dayIndex';
import { defineRecordType, putRecord, type RecordChange, selectRecords } from '../records/diaryRecord';
import { getLocalDate } from '../time/localDate';

export const attemptResultSchema = z.object({
  weekId: weekIdSchema,
  repCount: z.int().positive(),
  /** The counted time, without pauses. */
  durationMs: z.int().positive().max(ATTEMPT_DURATION_MS),
});
export type AttemptResult = z.infer<typeof attemptResultSchema>;

const challengeAttemptSchema = attemptResultSchema.extend({ movement: z.enum(MOVEMENTS), at: z.int() });
export type ChallengeAttempt = z.infer<typeof challengeAttemptSchema>;

export const challengeAttemptRecordType = defineRecordType('challengeAttempt', challengeAttemptSchema);

/** The record is dated by its end, so that it keeps the streak even when it began before midnight. */
export function putChallengeAttempt(id: string, attempt: ChallengeAttempt): RecordChange {
  return putRecord(challengeAttemptRecordType, { id, date: getLocalDate(attempt.at) }, attempt);
}

function selectBestResult(results: AttemptResult[]): AttemptResult {
  const { weekId, repCount, durationMs } = results.reduce((best, result) =>
    result.repCount > best.repCount ? result : best,
  );
  return { weekId, repCount, durationMs };
}

function defineBestsIndex(name: string, bucketField: 'weekId' | 'movement'): DayIndex<AttemptResult> {
  return {
    name,
    schema: attemptResultSchema,
    getValues: (records) => {
      const attempts = selectRecords(records, challengeAttemptRecordType).map(({ data }) => data);
      return mapValues(
        groupBy(attempts, (attempt) => attempt[bucketField]),
        selectBestResult,
      );
    },
  };
}

/** Each day's best attempt, in one bucket a week. */
export const weekBestsIndex = defineBestsIndex('challengeWeekBests', 'weekId');
/** Each day's best attempt, in one bucket a movement. */
export const movementBestsIndex = defineBestsIndex('challengeMovementBests', 'movement');
