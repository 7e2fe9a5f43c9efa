import dayjs from 'dayjs';
import { differenceWith, isEqual } from 'es-toolkit';
import { z } from 'zod';

import { defineRecordType, type DiaryRecord, findRecord, putRecord } from '../records/diaryRecord';
import type { WriteTrigger } from '../records/writeTrigger';
import { deleteTransaction } from '../wallet/coinTransaction';
import { getDailyEarningKey, putEarning } from '../wallet/earnings';

const daySuccessSchema = z.object({
  /** The time zone of the day's first entry, from which a crossing of the date line is detected. */
  utcOffsetMinutes: z.int(),
  /** True once the day's last entry has been deleted before the day ended. */
  isRevoked: z.boolean(),
});
export type DaySuccess = z.infer<typeof daySuccessSchema>;

export const daySuccessRecordType = defineRecordType('daySuccess', daySuccessSchema);

const DAY_SUCCESS_ID = 'success';
const STREAK_ENTRY_TYPE_NAMES = [
  'entry',
  'waterLog',
  'weightLog',
  'setLog',
  'overnightSets',
  'challengeAttempt',
];

export function getUtcOffsetMinutes(timestamp: number): number {
  // Adding 0 turns the -0 of UTC into 0, which survives JSON unchanged.
  return dayjs(timestamp).utcOffset() + 0;
}

function isStreakEntry({ type, data }: DiaryRecord): boolean {
  if (data === null) return false;
  return type === 'dayBlock' ? data.isChecked === true : STREAK_ENTRY_TYPE_NAMES.includes(type);
}

/** Returns null unless the day of `records` is successful. */
export function readDaySuccess(records: readonly DiaryRecord[]): DaySuccess | null {
  const success = findRecord(records, daySuccessRecordType, DAY_SUCCESS_ID);
  if (success === undefined) return null;
  if (!success.data.isRevoked) return success.data;

  // An entry older than the revocation was made on another device, which the revoking one had not seen.
  const hasConcurrentEntry = records.some(
    (record) => isStreakEntry(record) && record.updatedAt <= success.updatedAt,
  );
  return hasConcurrentEntry ? success.data : null;
}

/** Marks today successful, and pays for it, at its first entry. Deleting its last entry reverts both. */
export const markDaySuccess: WriteTrigger = ({ date, today, now, records, previousRecords }) => {
  if (date !== today) return [];

  const entries = records.filter(isStreakEntry);
  const isMarked = findRecord(records, daySuccessRecordType, DAY_SUCCESS_ID)?.data.isRevoked === false;
  // A meal that was planned ahead is among `entries`, but was not made today.
  const shouldMark = !isMarked && differenceWith(entries, previousRecords, isEqual).length > 0;
  const shouldRevoke = isMarked && entries.length === 0;
  if (!shouldMark && !shouldRevoke) return [];

  const success = { utcOffsetMinutes: getUtcOffsetMinutes(now), isRevoked: shouldRevoke };
  const earningKey = getDailyEarningKey('daySuccess', date);
  return [
    putRecord(daySuccessRecordType, { id: DAY_SUCCESS_ID, date }, success),
    shouldRevoke ? deleteTransaction(earningKey) : putEarning(earningKey, now),
  ];
};
