import type { EntryAction } from './inboxAction';
import { putWeight, weightLogRecordType } from '../profile/weightLog';
import { type DiaryRecord, putRecord, type RecordChange, selectRecords } from '../records/diaryRecord';
import { applyChanges } from '../records/mergeRecords';
import type { WriteContext } from '../records/writeTrigger';
import { markDaySuccess } from '../streak/daySuccess';
import { rewardActivity } from '../wallet/rewardActivity';
import { waterLogRecordType } from '../water/waterLog';

type DayState = Pick<WriteContext, 'records' | 'libraryRecords' | 'latestWeightKg'>;

/** Lists the changes that `action` makes to its day, or none when the day has already received it. */
export function listEntryChanges(action: EntryAction, day: DayState): RecordChange[] {
  const changes = createLogChanges(action, day.records);
  if (changes.length === 0) return [];

  // The diary counts and rewards only writes to today. This entry was made on its day, however late it arrives.
  const context: WriteContext = {
    ...day,
    date: action.date,
    today: action.date,
    now: action.createdAt,
    previousRecords: day.records,
    records: applyChanges(day.records, changes, action.createdAt),
  };
  return [...changes, ...markDaySuccess(context), ...rewardActivity(context)];
}

function createLogChanges(action: EntryAction, records: readonly DiaryRecord[]): RecordChange[] {
  const { id, date, minuteOfDay, createdAt: loggedAt } = action;
  if (action.kind === 'logWeight') {
    return getWeightEditTime(records) >= loggedAt ? [] : [putWeight(date, { kg: action.kg, loggedAt })];
  }
  // A tombstone counts too, so that a second delivery does not restore a deleted glass.
  if (records.some((record) => record.id === id)) return [];
  return [putRecord(waterLogRecordType, { id, date }, { ml: action.ml, loggedAt, minuteOfDay })];
}

/** Returns when the day's weight was last logged or deleted, or 0 when it never was. */
function getWeightEditTime(records: readonly DiaryRecord[]): number {
  const [weightLog] = selectRecords(records, weightLogRecordType);
  const tombstone = records.find(({ type, data }) => type === weightLogRecordType.name && data === null);
  return weightLog?.data.loggedAt ?? tombstone?.updatedAt ?? 0;
}
