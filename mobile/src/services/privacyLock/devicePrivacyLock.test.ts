import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { devicePrivacyLock } from './devicePrivacyLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const LABELS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

it.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'lockout' }, 'failed'],
] as const)('reports %o as %s', async (libraryResult, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(libraryResult);

  expect(await devicePrivacyLock.authenticate(LABELS)).toBe(expected);
});

it('is unavailable on a phone without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await devicePrivacyLock.authenticate(LABELS)).toBe('unavailable');
});

it.each([
  [
    true,
    { ios: ScreenCapture.enableAppSwitcherProtectionAsync, android: ScreenCapture.preventScreenCaptureAsync },
  ],
  [
    false,
    { ios: ScreenCapture.disableAppSwitcherProtectionAsync, android: ScreenCapture.allowScreenCaptureAsync },
  ],
])(
  "sets hiding in the app switcher to %s with the platform's function",
  async (isHidden, { ios, android }) => {
    await devicePrivacyLock.setHiddenInAppSwitcher(isHidden);

    expect(Platform.OS === 'ios' ? ios : android).toHaveBeenCalledTimes(1);
  },
);
