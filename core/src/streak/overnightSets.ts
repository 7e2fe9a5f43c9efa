import { z } from 'zod';

import {
  defineRecordType,
  deleteRecord,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordChange,
} from '../records/diaryRecord';
import { addDays, getLocalDate, type LocalDate } from '../time/localDate';
import { selectWorkouts } from '../workouts/workout';

/** Marks a day on which sets were logged in a workout of the day before, whose partition holds them. */
export const overnightSetsRecordType = defineRecordType('overnightSets', z.object({}));

const OVERNIGHT_SETS_ID = 'sets';

/** Lists the change that makes the marker in `todayRecords` agree with the workouts in `yesterdayRecords`. */
export function listOvernightSetChanges(
  today: LocalDate,
  todayRecords: readonly DiaryRecord[],
  yesterdayRecords: readonly DiaryRecord[],
): RecordChange[] {
  // A set that was added to a finished workout is a backdated entry.
  const hasOvernightSet = selectWorkouts(yesterdayRecords, addDays(today, -1)).some(({ sets, finishedAt }) =>
    sets.some(({ loggedAt }) => getLocalDate(loggedAt) === today && loggedAt <= (finishedAt ?? Infinity)),
  );
  const isMarked = findRecord(todayRecords, overnightSetsRecordType, OVERNIGHT_SETS_ID) !== undefined;
  if (hasOvernightSet === isMarked) return [];

  const address = { id: OVERNIGHT_SETS_ID, date: today };
  return [
    hasOvernightSet
      ? putRecord(overnightSetsRecordType, address, {})
      : deleteRecord(overnightSetsRecordType, address),
  ];
}
