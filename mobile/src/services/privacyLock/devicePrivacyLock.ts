import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { PrivacyLock } from './privacyLock';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

export const devicePrivacyLock: PrivacyLock = {
  async authenticate(labels) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const result = await authenticateAsync(labels);
    if (result.success) return 'passed';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },

  setHiddenInAppSwitcher(isHidden) {
    // Android has only FLAG_SECURE for this, which also blocks screenshots.
    if (Platform.OS === 'android') return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
