import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

const VISIBLE_MS = 5000;

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'dayring', props: content, visibilityTime: VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

/** For an overlay that opens: the toast would cover its controls with an unrelated Undo. */
export function hideToast(): void {
  Toast.hide();
}
