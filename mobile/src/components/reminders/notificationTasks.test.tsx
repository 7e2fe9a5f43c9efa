import { languageSetting } from '@dayring/core/language/locale';
import { putProfileFields } from '@dayring/core/profile/profile';
import { putWeight } from '@dayring/core/profile/weightLog';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { remindersOnSetting } from '@dayring/core/reminders/reminderSettings';
import { putSetting } from '@dayring/core/settings/setting';
import { PROFILE, putTestEntry } from '@dayring/core/test/fixtures';
import { getTimestamp } from '@dayring/core/time/localDate';
import { createRestTimer } from '@dayring/core/workouts/restTimer';
import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { NotificationsTask } from './NotificationsTask';
import { RemindersTask } from './RemindersTask';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import { restTimerValue } from '../../stores/workouts/restTimerValue';
import { createTestServices, flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';
import { HintCard } from '../hints/HintCard';
import { HintsTask } from '../hints/HintsTask';
import { RestTimerTask } from '../workouts/RestTimerTask';

function renderWithPermission(element: ReactNode, changes: RecordChange[] = []) {
  const services = createTestServices();
  services.permissions.setStatus('notifications', 'granted');
  return renderScreen(element, { services, changes });
}

it('rewrites the pending reminders when the language changes', async () => {
  const { diary, services } = await renderWithPermission(<RemindersTask />, [
    putSetting(remindersOnSetting, true),
  ]);

  await act(() => diary.write([putSetting(languageSetting, 'ru')]));
  await flushUpdates();

  expect(services.notifications.listPending()[0]?.title).toBe('Пора выпить воды');
});

it('clears the notifications when another owner’s diary opens', async () => {
  const { services, session } = await renderWithPermission(<NotificationsTask />);
  const notification = { id: 'rescue', fireAt: services.clock.getNow() + 60_000, title: '', body: '' };
  await services.notifications.replaceScheduled('streakRescue', [notification]);
  const otherDiary = await session.openDiary('other');
  await otherDiary.write(putProfileFields(PROFILE));

  await act(() => session.activateDiary(otherDiary));

  expect(services.notifications.listPending()).toEqual([]);
});

it('schedules a notification for the end of a rest', async () => {
  const { diary, services } = await renderWithPermission(<RestTimerTask />);
  const now = services.clock.getNow();

  await act(() => diary.values.write(restTimerValue, createRestTimer(90, now)));

  expect(services.notifications.listPending()).toMatchObject([{ group: 'restTimer', fireAt: now + 90_000 }]);
});

it('shows a sent hint until the day is back on plan', async () => {
  const { diary, services } = await renderWithPermission(
    <>
      <HintsTask />
      <HintCard />
    </>,
  );
  act(() => services.clock.setNow(new Date(`${TODAY}T14:00`).getTime()));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Log a meal' })).toBeOnTheScreen();

  await act(() => diary.write([putTestEntry()]));

  expect(screen.queryByRole('button', { name: 'Log a meal' })).toBeNull();
});

it.each([
  [false, ['Water is running behind']],
  [true, ['Time for some water']],
])('sends one notification about water at 15:00 when remindersOn is %s', async (isOn, expectedTitles) => {
  const { services } = await renderWithPermission(
    <>
      <HintsTask />
      <RemindersTask />
    </>,
    [putSetting(remindersOnSetting, isOn), putWeight(TODAY, { kg: 70, loggedAt: 0 })],
  );

  const due = services.notifications
    .listPending()
    .filter(({ fireAt }) => fireAt === getTimestamp(TODAY, 15 * 60));

  expect(due.map(({ title }) => title)).toEqual(expectedTitles);
});

it('offers the system settings when notifications are denied', async () => {
  const services = createTestServices();
  services.permissions.setStatus('notifications', 'denied');

  await renderScreen(<RemindersScreen />, { services });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
