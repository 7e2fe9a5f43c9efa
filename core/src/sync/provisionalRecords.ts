import { dayPlanRecordType } from '../blocks/dayPlan';
import { dayTargetsRecordType } from '../diary/dayTargets';
import { profileFieldRecordType } from '../profile/profile';
import type { DiaryRecord } from '../records/diaryRecord';
import { settingRecordType } from '../settings/setting';

const PROVISIONAL_TYPE_NAMES = [
  profileFieldRecordType,
  settingRecordType,
  dayTargetsRecordType,
  dayPlanRecordType,
].map(({ name }) => name);

const PROVISIONAL_UPDATED_AT = 0;
const CONFIRMED_UPDATED_AT = 1;

export function isProvisional(record: DiaryRecord): boolean {
  return record.updatedAt === PROVISIONAL_UPDATED_AT;
}

/**
 * Gives a signed-out diary's profile field, setting, day targets or day plan the earliest stamp, so
 * that the account's own version wins the merge. Any other record is returned as it is.
 */
export function markProvisional(record: DiaryRecord): DiaryRecord {
  return PROVISIONAL_TYPE_NAMES.includes(record.type)
    ? { ...record, updatedAt: PROVISIONAL_UPDATED_AT }
    : record;
}

/** Makes a provisional record that the server stores win over those that arrive later. */
export function confirmProvisional(record: DiaryRecord): DiaryRecord {
  return isProvisional(record) ? { ...record, updatedAt: CONFIRMED_UPDATED_AT } : record;
}
