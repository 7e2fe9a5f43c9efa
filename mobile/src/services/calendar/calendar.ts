import type { CalendarEvent } from '@dayring/core/blocks/calendarEvent';
import type { LocalDate } from '@dayring/core/time/localDate';

export interface CalendarInfo {
  id: string;
  title: string;
  accountName: string;
  color: string | null;
}

/** The phone's calendars. Both methods need the "calendar" permission. */
export interface Calendar {
  listCalendars(): Promise<CalendarInfo[]>;
  /** Lists at least the occurrences that overlap `date`. Unknown `calendarIds` are ignored. */
  listEvents(calendarIds: readonly string[], date: LocalDate): Promise<CalendarEvent[]>;
}
