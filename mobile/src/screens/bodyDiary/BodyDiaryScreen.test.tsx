import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { BodyDiaryScreen } from './BodyDiaryScreen';
import { createTestServices, flushUpdates, renderScreen } from '../../test/renderScreen';

const queryPhoto = () => screen.queryByRole('button', { name: 'Photo of 7 January 2027' });

async function renderWithPhoto() {
  jest.mocked(AppState.addEventListener).mockClear();
  const rendered = await renderScreen(<BodyDiaryScreen />);
  await rendered.user.press(screen.getByRole('button', { name: 'Take a photo' }));
  await flushUpdates();
  return rendered;
}

async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}

it('is locked again after the app was in the background', async () => {
  await renderWithPhoto();

  await changeAppState('background');
  await changeAppState('active');

  expect(queryPhoto()).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

it('stays open under a system prompt', async () => {
  await renderWithPhoto();

  await changeAppState('inactive');

  expect(queryPhoto()).toBeOnTheScreen();
});

it('is hidden in the app switcher until it is left', async () => {
  const { services } = await renderScreen(<BodyDiaryScreen />);
  expect(services.privacyLock.state.getState().isHiddenInAppSwitcher).toBe(true);

  screen.unmount();

  expect(services.privacyLock.state.getState().isHiddenInAppSwitcher).toBe(false);
});

it('stays locked when it cannot be hidden in the app switcher', async () => {
  const services = createTestServices();
  jest.spyOn(services.privacyLock, 'setHiddenInAppSwitcher').mockRejectedValueOnce(new Error('no activity'));

  await renderScreen(<BodyDiaryScreen />, { services });

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});
