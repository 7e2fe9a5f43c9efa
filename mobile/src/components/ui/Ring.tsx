import { clamp } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '../../constants/themes';
import { motion } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TRACK_DOT_COUNT = 16;

interface RingProps {
  /** From 0 to 1. The ring animates to each new value. */
  progress: number;
  /** Where the first animation starts. */
  initialProgress?: number;
  size: number;
  thickness: number;
  color?: ColorName;
  hasDottedTrack?: boolean;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function Ring(props: RingProps): ReactNode {
  const {
    progress,
    initialProgress = 0,
    size,
    thickness,
    color = 'primary',
    hasDottedTrack,
    children,
  } = props;
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  const shownProgress = useSharedValue(initialProgress);
  useEffect(() => {
    shownProgress.set(
      withTiming(clamp(progress, 0, 1), { duration: motion.slowMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, shownProgress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
    // A round cap would draw a dot even at zero length.
    strokeOpacity: shownProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.canvas} aria-hidden>
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            stroke={colors.border}
            strokeLinecap="round"
            strokeDasharray={hasDottedTrack ? [0.1, circumference / TRACK_DOT_COUNT - 0.1] : undefined}
          />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
