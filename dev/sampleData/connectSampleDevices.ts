import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import { putSetting } from '@dayring/core/settings/setting';
import { selectedCalendarIdsValue } from '@dayring/mobile/src/stores/blocks/selectedCalendars';
import { openDiarySession } from '@dayring/mobile/src/stores/diary/diarySession';

import type { FakeServices } from '../fakeServices';

/** Connects the health and calendar stand-ins. A phone skips this, to keep sample data out of its health store. */
export async function connectSampleDevices(services: FakeServices): Promise<void> {
  services.health.state.setState({ status: 'granted' });
  services.permissions.setStatus('calendar', 'granted');

  const session = await openDiarySession(services);
  const calendarIds = (await services.calendar.listCalendars()).map(({ id }) => id);
  await session.deviceValues.write(selectedCalendarIdsValue, calendarIds);
  await session.state.getState().diary.write([putSetting(healthSyncSetting, true)]);
}
