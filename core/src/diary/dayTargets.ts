import { type Targets, targetsSchema } from '../profile/targets';
import {
  defineRecordType,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordChange,
} from '../records/diaryRecord';
import type { LocalDate } from '../time/localDate';

/** A day keeps a copy of its targets, so changing a goal never rewrites the past. */
export const dayTargetsRecordType = defineRecordType('dayTargets', targetsSchema);

const DAY_TARGETS_ID = 'targets';

export function readDayTargets(records: readonly DiaryRecord[]): Targets | null {
  return findRecord(records, dayTargetsRecordType, DAY_TARGETS_ID)?.data ?? null;
}

export function putDayTargets(date: LocalDate, targets: Targets): RecordChange {
  return putRecord(dayTargetsRecordType, { id: DAY_TARGETS_ID, date }, targets);
}
