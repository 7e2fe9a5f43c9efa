import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../context/ThemeContext';
import { Logo } from '../ui/Logo';

// Equal to the splash screen's `imageWidth` in app.config.ts, so that the hand-over is invisible.
const LOGO_SIZE = 112;
const RING_CLOSE_MS = 260;
const EXIT_MS = 320;

/** Continues the native splash screen: the ring closes, then opens out into the app. */
export function LaunchScreen({ isAppReady }: { isAppReady: boolean }): ReactNode {
  const { colors } = useTheme();
  const [isFinished, setIsFinished] = useState(false);
  const exitProgress = useSharedValue(0);

  useEffect(() => {
    if (!isAppReady) return;
    const timing = { duration: EXIT_MS, easing: Easing.in(Easing.quad) };
    exitProgress.set(
      withDelay(
        RING_CLOSE_MS,
        withTiming(1, timing, () => scheduleOnRN(setIsFinished, true)),
      ),
    );
  }, [exitProgress, isAppReady]);

  const exitStyle = useAnimatedStyle(() => ({
    opacity: 1 - exitProgress.get(),
    transform: [{ scale: 1 + 5 * exitProgress.get() }],
  }));
  if (isFinished) return null;

  return (
    <Animated.View
      testID="launch-screen"
      style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: colors.background }, exitStyle]}
    >
      <Logo size={LOGO_SIZE} isClosed={isAppReady} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
