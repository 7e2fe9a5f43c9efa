import type { CalendarEvent } from '@dayring/core/blocks/calendarEvent';
import { addDays, getLocalDate, getTimestamp, type LocalDate } from '@dayring/core/time/localDate';
import { EntityTypes, EventStatus, type ExpoCalendarEvent, getCalendars, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';

import type { Calendar, CalendarInfo } from './calendar';

export const deviceCalendar: Calendar = {
  listCalendars,

  async listEvents(calendarIds, date) {
    const calendars = (await listCalendars()).filter(({ id }) => calendarIds.includes(id));
    // The library reads an empty list as "every calendar".
    if (calendars.length === 0) return [];

    // Android stores all-day events in UTC, so they can lie outside the local day.
    const events = await listEvents(
      calendars.map(({ id }) => id),
      new Date(getTimestamp(addDays(date, -1), 0)),
      new Date(getTimestamp(addDays(date, 2), 0)),
    );
    return events
      .filter((event) => event.status !== EventStatus.CANCELED)
      .map((event) => ({
        id: event.id,
        title: event.title ?? '',
        color: calendars.find(({ id }) => id === event.calendarId)?.color ?? null,
        ...getInterval(event),
      }));
  },
};

async function listCalendars(): Promise<CalendarInfo[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android returns no events for a calendar that is hidden in the phone's calendar app.
  return calendars
    .filter(({ isVisible }) => isVisible !== false)
    .map(({ id, title, source, color }) => ({ id, title, accountName: source.name, color: color ?? null }));
}

function getInterval({
  startDate,
  endDate,
  allDay,
}: ExpoCalendarEvent): Pick<CalendarEvent, 'startAt' | 'endAt'> {
  const startAt = new Date(startDate).getTime();
  const endAt = new Date(endDate).getTime();
  if (!allDay) return { startAt, endAt };

  // An all-day event ends at 23:59:59 on iOS, and at the next midnight on Android.
  const lastDate = getAllDayDate(Math.max(startAt, endAt - 1));
  return { startAt: getTimestamp(getAllDayDate(startAt), 0), endAt: getTimestamp(addDays(lastDate, 1), 0) };
}

function getAllDayDate(timestamp: number): LocalDate {
  return Platform.OS === 'android' ? new Date(timestamp).toISOString().slice(0, 10) : getLocalDate(timestamp);
}
