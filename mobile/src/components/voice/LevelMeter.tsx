import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, radius, sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Row } from '../ui/Stack';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHTS = [18, 32, 44, 28, 16];

export function LevelMeter({ level }: { level: SharedValue<number> }): ReactNode {
  return (
    <Row aria-hidden justify="space-evenly" style={styles.meter}>
      {MAX_BAR_HEIGHTS.map((maxHeight) => (
        <LevelBar key={maxHeight} level={level} maxHeight={maxHeight} />
      ))}
    </Row>
  );
}

function LevelBar({ level, maxHeight }: { level: SharedValue<number>; maxHeight: number }): ReactNode {
  const { colors } = useTheme();
  const heightStyle = useAnimatedStyle(() => ({
    height: withSpring(MIN_BAR_HEIGHT + (maxHeight - MIN_BAR_HEIGHT) * level.get(), motion.spring),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, heightStyle]} />;
}

const styles = StyleSheet.create({
  meter: { width: sizes.touchTarget, height: sizes.touchTarget },
  bar: { width: 5, borderRadius: radius.round },
});
