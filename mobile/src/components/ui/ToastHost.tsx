import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import type { ToastContent } from '../../hooks/app/showToast';

const TOAST_CONFIG: ToastConfig = {
  dayring: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

/** Displays what `showToast` is given, above the tab bar or the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  // The library's own keyboard avoidance works only on iOS.
  const bottomOffset = Math.max(keyboardHeight, insets.bottom + sizes.tabBar + spacing.sm) + spacing.sm;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
}

function ToastCard({ message, isError, action }: ToastContent): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.primary }]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            return action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="onPrimary" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
