import { sortBy } from 'es-toolkit';

import { dayBlockRecordType, isCheckedByHand } from './dayBlock';
import { type DiaryRecord, putRecord, type RecordChange } from '../records/diaryRecord';
import { addDays, getMinuteOfDay, getTimestamp, type LocalDate } from '../time/localDate';

/** One occurrence of an event. An all-day event runs from one local midnight to another. */
export interface CalendarEvent {
  /** The occurrences of a recurring event share it. */
  id: string;
  title: string;
  /** The colour of its calendar. */
  color: string | null;
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

/** The part of an event that falls on one date. */
export interface EventBlock extends Pick<CalendarEvent, 'id' | 'title' | 'color'> {
  kind: 'calendar';
  /** "carriedOver" began on an earlier date, and "overnight" ends on a later one. */
  span: 'allDay' | 'carriedOver' | 'overnight' | 'withinDay';
  minuteOfDay: number;
  endAt: number;
  isChecked: boolean;
}

export function listEventBlocks(
  events: readonly CalendarEvent[],
  date: LocalDate,
  records: readonly DiaryRecord[],
): EventBlock[] {
  const dayStartAt = getTimestamp(date, 0);
  const dayEndAt = getTimestamp(addDays(date, 1), 0);

  function getSpan({ startAt, endAt }: CalendarEvent): EventBlock['span'] {
    if (startAt <= dayStartAt && endAt >= dayEndAt) return 'allDay';
    if (startAt < dayStartAt) return 'carriedOver';
    return endAt > dayEndAt ? 'overnight' : 'withinDay';
  }

  return sortBy(events, ['startAt'])
    .filter(({ startAt, endAt }) => startAt < dayEndAt && (startAt >= dayStartAt || endAt > dayStartAt))
    .map((event) => {
      const id = getEventBlockId(event);
      return {
        id,
        kind: 'calendar',
        title: event.title,
        color: event.color,
        span: getSpan(event),
        minuteOfDay: getMinuteOfDay(Math.max(event.startAt, dayStartAt)),
        endAt: event.endAt,
        isChecked: isCheckedByHand(records, id),
      };
    });
}

/** The record joins the backup, so it holds neither the event's title nor its time. */
export function putEventCheck(date: LocalDate, { id }: EventBlock, isChecked: boolean): RecordChange {
  return putRecord(
    dayBlockRecordType,
    { id, date },
    { kind: 'calendar', title: '', minuteOfDay: 0, isChecked, isRemoved: false },
  );
}

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2 ** 31 - 1;

/** Hashes the occurrence, because a calendar's own event id can contain an e-mail address. */
function getEventBlockId({ id, startAt }: CalendarEvent): string {
  let hash = 0;
  for (const character of `${id}/${startAt}`) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return `calendar-${hash}`;
}
