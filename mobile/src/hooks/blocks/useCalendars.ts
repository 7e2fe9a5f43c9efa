import { type EventBlock, listEventBlocks } from '@dayring/core/blocks/calendarEvent';
import type { LocalDate } from '@dayring/core/time/localDate';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { xor } from 'es-toolkit';

import { useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import type { CalendarInfo } from '../../services/calendar/calendar';
import { selectedCalendarIdsValue } from '../../stores/blocks/selectedCalendars';
import { usePermission } from '../app/usePermission';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useDeviceValue } from '../app/useStoredValue';
import { useDay } from '../diary/useRecords';

export function useCalendarList(): UseQueryResult<CalendarInfo[]> {
  const { calendar } = useServices();
  return useQuery({ queryKey: ['calendars'], queryFn: () => calendar.listCalendars() });
}

/** Returns no ids without the calendar permission. */
export function useSelectedCalendarIds(): string[] {
  const { status } = usePermission('calendar');
  const calendarIds = useDeviceValue(selectedCalendarIdsValue) ?? [];
  return status === 'granted' ? calendarIds : [];
}

export function useToggleCalendar(): (calendarId: string) => Promise<void> {
  const showSaveFailure = useShowSaveFailure();
  const { deviceValues } = useDiarySession();
  return (calendarId) =>
    deviceValues
      .update(selectedCalendarIdsValue, (calendarIds) => xor(calendarIds, [calendarId]))
      .catch(showSaveFailure);
}

interface DayEvents {
  events: EventBlock[];
  hasFailed: boolean;
  retry: () => Promise<unknown>;
}

/** Events are read again on foreground, and are held only in memory. */
export function useDayEvents(date: LocalDate): DayEvents {
  const { calendar } = useServices();
  const calendarIds = useSelectedCalendarIds();
  const { data, isError, refetch } = useQuery({
    queryKey: ['calendarEvents', calendarIds, date],
    queryFn: () => calendar.listEvents(calendarIds, date),
    enabled: calendarIds.length > 0,
  });
  const events = useDay(date, (records) => listEventBlocks(data ?? [], date, records));
  return { events: events ?? [], hasFailed: isError, retry: () => refetch() };
}
