import { type ExpoCalendarEvent, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';

import { deviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendars: async () => [{ id: 'work', title: 'Work', color: '#4D96FF', source: { name: 'Office' } }],
  listEvents: jest.fn(),
}));

function mockEvent(fields: object) {
  jest
    .mocked(listEvents)
    .mockResolvedValue([{ id: '1', calendarId: 'work', title: 'Offsite', ...fields } as ExpoCalendarEvent]);
}

it('runs an all-day event from one local midnight to the next', async () => {
  const interval = Platform.select({
    ios: {
      startDate: new Date('2027-01-07T00:00').toISOString(),
      endDate: new Date('2027-01-07T23:59:59').toISOString(),
    },
    android: { startDate: '2027-01-07T00:00:00.000Z', endDate: '2027-01-08T00:00:00.000Z' },
  });
  mockEvent({ allDay: true, ...interval });

  expect(await deviceCalendar.listEvents(['work'], '2027-01-07')).toMatchObject([
    { startAt: new Date('2027-01-07T00:00').getTime(), endAt: new Date('2027-01-08T00:00').getTime() },
  ]);
});

it('leaves out a cancelled event', async () => {
  mockEvent({ status: 'canceled' });

  expect(await deviceCalendar.listEvents(['work'], '2027-01-07')).toEqual([]);
});

it('reads no other calendar when the selected one has been deleted', async () => {
  mockEvent({});

  expect(await deviceCalendar.listEvents(['deleted'], '2027-01-07')).toEqual([]);
});
