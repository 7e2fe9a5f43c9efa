import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { createDeviceAppIcon } from './deviceAppIcon';

jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: jest.fn(), setAlternateAppIcon: jest.fn() }));

beforeEach(() => jest.mocked(getAppIconName).mockReturnValue(null));

it('reports the default icon as Classic', () => {
  expect(createDeviceAppIcon().getIconId()).toBe('Classic');
});

it('restores the default icon with null', async () => {
  const appIcon = createDeviceAppIcon();
  await appIcon.setIconId('Ocean');
  jest.mocked(getAppIconName).mockReturnValue('Ocean');

  await appIcon.setIconId('Classic');

  expect(setAlternateAppIcon).toHaveBeenLastCalledWith(null);
});

it('refuses a second change while the library still reports the icon of the launch', async () => {
  const appIcon = createDeviceAppIcon();
  await appIcon.setIconId('Ocean');

  expect(await appIcon.setIconId('Coral')).toBe('needsRestart');
  expect(setAlternateAppIcon).toHaveBeenLastCalledWith('Ocean');
});
