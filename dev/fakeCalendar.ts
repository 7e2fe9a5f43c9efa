import { addDays, getIsoWeekday, getTimestamp } from '@dayring/core/time/localDate';
import { MINUTES_PER_HOUR } from '@dayring/core/time/minuteOfDay';
import type { Calendar, CalendarInfo } from '@dayring/mobile/src/services/calendar/calendar';

const WORK: CalendarInfo = { id: 'work', title: 'Work', accountName: 'Office', color: '#4D96FF' };
const PERSONAL: CalendarInfo = {
  id: 'personal',
  title: 'Personal',
  accountName: 'This phone',
  color: '#AF6BFF',
};
const FAMILY: CalendarInfo = { id: 'family', title: 'Family', accountName: 'This phone', color: '#FCA549' };

/** `endHour` counts from the midnight before the start, so it exceeds 24 for an overnight event. */
const WEEKLY_EVENTS = [
  { calendar: WORK, title: 'Team stand-up', weekdays: [1, 2, 3, 4, 5], startHour: 10, endHour: 10.5 },
  { calendar: WORK, title: 'Working from home', weekdays: [4], startHour: 0, endHour: 24 },
  { calendar: PERSONAL, title: 'Night train', weekdays: [4], startHour: 22.5, endHour: 31 },
  { calendar: PERSONAL, title: 'Language class', weekdays: [2], startHour: 20, endHour: 21 },
  { calendar: FAMILY, title: 'Walk in the park', weekdays: [6, 7], startHour: 11, endHour: 12.5 },
];

export const fakeCalendar: Calendar = {
  listCalendars: async () => [WORK, PERSONAL, FAMILY],

  async listEvents(calendarIds, date) {
    const events = WEEKLY_EVENTS.filter(({ calendar }) => calendarIds.includes(calendar.id));
    return [addDays(date, -1), date].flatMap((startDate) =>
      events
        .filter(({ weekdays }) => weekdays.includes(getIsoWeekday(startDate)))
        .map(({ calendar, title, startHour, endHour }) => ({
          id: `${calendar.id}/${title}`,
          title,
          color: calendar.color,
          startAt: getTimestamp(startDate, startHour * MINUTES_PER_HOUR),
          endAt: getTimestamp(startDate, endHour * MINUTES_PER_HOUR),
        })),
    );
  },
};
