import type { PoseFrame } from '@dayring/core/challenge/pose';
import { TRACKING_FRAME_SIZE } from '@dayring/core/challenge/poseTracker';
import { traceSkeleton } from '@dayring/core/challenge/skeletonPaths';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SkeletonOverlay } from './SkeletonOverlay';
import { radius } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { PoseCameraProps } from '../../services/poseCamera/poseCamera';
import { Column } from '../ui/Stack';

const ASPECT_RATIO = TRACKING_FRAME_SIZE.width / TRACKING_FRAME_SIZE.height;

interface PoseViewfinderProps extends PoseCameraProps {
  isFramed: boolean;
  /** Centred over the picture. */
  children: ReactNode;
}

/** The camera's whole frame with the skeleton on it, as large as fits. */
export function PoseViewfinder({ isFramed, onFrame, onError, children }: PoseViewfinderProps): ReactNode {
  const { poseCamera } = useServices();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const skeletonPaths = useSharedValue(traceSkeleton(null));
  const [width, setWidth] = useState(0);
  const statusColor = isFramed ? colors.success : colors.carbs;

  function handleFrame(frame: PoseFrame): void {
    skeletonPaths.set(traceSkeleton(frame.pose));
    onFrame(frame);
  }

  return (
    <Column
      grow
      align="center"
      justify="center"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO))
      }
    >
      <Column
        align="center"
        justify="center"
        style={[styles.preview, { width, backgroundColor: colors.card }]}
      >
        {isFocused && <poseCamera.View onFrame={handleFrame} onError={onError} />}
        <SkeletonOverlay paths={skeletonPaths} color={statusColor} />
        {children}
        <View style={[StyleSheet.absoluteFill, styles.border, { borderColor: statusColor }]} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  border: { borderWidth: 3, borderRadius: radius.sheet, pointerEvents: 'none' },
});
