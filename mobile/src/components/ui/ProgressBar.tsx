import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../../constants/themes';
import { motion, radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ progress, label, color = 'primary', height = 6 }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  // An offset keeps the end round at any length, where a scale would flatten it.
  const fillStyle = useAnimatedStyle(() => ({
    left: withTiming(`${percent - 100}%`, { duration: motion.slowMs }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
  fill: { width: '100%', height: '100%', borderRadius: radius.round },
});
