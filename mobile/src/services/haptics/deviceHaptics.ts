import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from './haptics';

// On Android, `impactAsync` and `selectionAsync` run the vibrator even when touch feedback is switched off.
const isAndroid = Platform.OS === 'android';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  press: () =>
    isAndroid
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light),
  selection: () => (isAndroid ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync()),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = { play: (effect) => void EFFECTS[effect]() };
