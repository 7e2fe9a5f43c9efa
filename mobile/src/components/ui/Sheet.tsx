import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from './Text';
import { motion, radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { hideToast } from '../../hooks/app/showToast';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetProps {
  title: string;
  /** For content that has a heading of its own. Screen readers still get `title`. */
  isTitleHidden?: boolean;
  /** For a sheet that opens by itself. Any other hides the toast, which would cover its content. */
  keepsToast?: boolean;
  onClose: () => void;
  /**
   * A `SheetBody`, or a component that renders one. Keep the state of text fields in that component:
   * a portal receives its parent's updates one render late, which makes the cursor jump.
   */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ keepsToast, ...props }: SheetProps): ReactNode {
  useHardwareBack(props.onClose);
  useEffect(() => {
    if (!keepsToast) hideToast();
  }, [keepsToast]);

  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}

/** A sheet's scrolling content, and a footer that stays above the keyboard. */
export function SheetBody({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactNode {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

function SheetOverlay({ title, isTitleHidden, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withSpring(0, motion.spring));
    });

  const surface = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom + spacing.sm,
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + spacing.sm }]}
        />
        <Animated.View entering={SlideInDown.duration(260)} exiting={SlideOutDown} style={styles.shrink}>
          <Animated.View style={[styles.sheet, surface, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.handle, { backgroundColor: colors.border }]} />
                {!isTitleHidden && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: radius.round },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
