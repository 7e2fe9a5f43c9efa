import { TRACKING_FRAME_SIZE } from '@dayring/core/challenge/poseTracker';
import type { SkeletonPaths } from '@dayring/core/challenge/skeletonPaths';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = `0 0 ${TRACKING_FRAME_SIZE.width} ${TRACKING_FRAME_SIZE.height}`;

interface SkeletonOverlayProps {
  /** A shared value, so that a new frame renders no component. */
  paths: SharedValue<SkeletonPaths>;
  color: string;
}

export function SkeletonOverlay({ paths, color }: SkeletonOverlayProps): ReactNode {
  const { colors } = useTheme();
  const boneProps = useAnimatedProps(() => ({ d: paths.get().bones }));
  const jointProps = useAnimatedProps(() => ({ d: paths.get().joints }));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G fill="none" strokeLinecap="round">
          <AnimatedPath animatedProps={boneProps} stroke={color} strokeWidth={5} />
          <AnimatedPath animatedProps={jointProps} stroke={colors.text} strokeWidth={11} />
        </G>
      </Svg>
    </View>
  );
}
