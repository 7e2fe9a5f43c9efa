import { deviceClock } from './deviceClock';
import { refreshTimeZone } from './refreshTimeZone';

jest.mock('./refreshTimeZone');

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  deviceClock.getNow();
  jest.clearAllMocks();
});

it('refreshes the time zone before it tells the time after a pause', () => {
  jest.advanceTimersByTime(1000);

  deviceClock.getNow();

  expect(refreshTimeZone).toHaveBeenCalledTimes(1);
});

it('refreshes the time zone after the clock was set back', () => {
  jest.setSystemTime(Date.now() - 3_600_000);

  deviceClock.getNow();

  expect(refreshTimeZone).toHaveBeenCalledTimes(1);
});

it('does not refresh the time zone twice within a second', () => {
  jest.advanceTimersByTime(999);

  deviceClock.getNow();

  expect(refreshTimeZone).not.toHaveBeenCalled();
});
