import type { Pose } from '@dayring/core/challenge/pose';
import { TRACKING_FRAME_SIZE } from '@dayring/core/challenge/poseTracker';
import { traceSkeleton } from '@dayring/core/challenge/skeletonPaths';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon, Rect } from 'react-native-svg';

const { width, height } = TRACKING_FRAME_SIZE;
const WALL_COLOR = '#3B3733';
const FLOOR_COLOR = '#2B2825';
const BODY_COLOR = '#77706A';

/** A room and a figure, in place of the camera's picture. */
export function Silhouette({ pose }: { pose: Pose | null }): ReactNode {
  const torso = pose ? [pose.left.shoulder, pose.right.shoulder, pose.right.hip, pose.left.hip] : [];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} fill={FLOOR_COLOR} />
        <Rect width={width} height={(2 * height) / 3} fill={WALL_COLOR} />
        {pose && (
          <>
            <Circle cx={pose.nose.x} cy={pose.nose.y} r={21} fill={BODY_COLOR} />
            <Polygon points={torso.map(({ x, y }) => `${x},${y}`).join(' ')} fill={BODY_COLOR} />
            <Path d={traceSkeleton(pose).bones} stroke={BODY_COLOR} strokeWidth={24} strokeLinecap="round" />
          </>
        )}
      </Svg>
    </View>
  );
}
