import { type DiaryRecord, putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { addDays, getLocalDate, listDates } from '@dayring/core/time/localDate';
import { createWaterLog, waterLogRecordType } from '@dayring/core/water/waterLog';

import type { NotificationResponse } from '../../services/notifications/notifications';
import type { DiaryStore } from '../diary/diaryStore';

/**
 * Logs `ml` on the date of the tap, and returns the changes that undo it. The system can deliver a
 * response again, even days later, so the record's id is derived from the notification: when that
 * record or its tombstone exists, nothing is written and no changes are returned.
 */
export async function logNotificationWater(
  diary: DiaryStore,
  { notification, respondedAt }: NotificationResponse,
  ml: number,
): Promise<RecordChange[]> {
  const id = `notification-${notification.id}-${notification.fireAt}`;
  const date = getLocalDate(respondedAt);
  const hasLog = (records: DiaryRecord[]): boolean => records.some((record) => record.id === id);

  // The extra day at each end covers a change of time zone.
  const possibleDates = listDates(addDays(getLocalDate(notification.fireAt), -1), addDays(date, 1));
  if ((await diary.readPartitions(possibleDates)).some(hasLog)) return [];

  return diary.updateDay(date, (records) =>
    hasLog(records) ? [] : [putRecord(waterLogRecordType, { id, date }, createWaterLog(ml, respondedAt))],
  );
}
