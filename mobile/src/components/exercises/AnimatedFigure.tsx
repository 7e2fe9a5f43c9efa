import { getMovement } from '@dayring/catalog/exercises/exerciseLibrary';
import type { Camera } from '@dayring/core/exercises/figure/camera';
import type { Paint, Palette } from '@dayring/core/exercises/figure/palette';
import { getKeyframePosition, getLoopOpacity, solveKeyframes } from '@dayring/core/exercises/figure/playback';
import { createAnimatedScene, formatViewBox } from '@dayring/core/exercises/figure/scene';
import type { Shape } from '@dayring/core/exercises/figure/shape';
import type { Skeleton } from '@dayring/core/exercises/figure/skeleton';
import { traceShapes } from '@dayring/core/exercises/figure/traceShapes';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { FigureExercise } from './StillFigure';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedFigureProps {
  exercise: FigureExercise;
  palette: Palette;
}

/** The looping figure, filling its parent. Each frame is solved and traced on the UI thread. */
export function AnimatedFigure({ exercise, palette }: AnimatedFigureProps): ReactNode {
  const movement = getMovement(exercise.movementId);
  const { camera, layers, bounds, shadow } = createAnimatedScene(movement, exercise.primaryMuscles);
  const { keyframes, playback, durationMs } = movement;
  const initialSkeleton = solveKeyframes(keyframes, 0);

  const progress = useSharedValue(0);
  const skeleton = useDerivedValue(() =>
    solveKeyframes(keyframes, getKeyframePosition(playback, keyframes.length, progress.get())),
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: getLoopOpacity(playback, progress.get()) }));

  useEffect(() => {
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [durationMs, progress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} testID="animated-figure">
      <Svg width="100%" height="100%" viewBox={formatViewBox(bounds)}>
        <Ellipse {...shadow} {...palette.shadow} />
        {layers.map(({ shapes, material, isAnimated }, index) =>
          isAnimated ? (
            <AnimatedLayer
              key={index}
              shapes={shapes}
              skeleton={skeleton}
              camera={camera}
              paint={palette[material]}
            />
          ) : (
            <Path key={index} d={traceShapes(shapes, initialSkeleton, camera)} {...palette[material]} />
          ),
        )}
      </Svg>
    </Animated.View>
  );
}

interface AnimatedLayerProps {
  shapes: readonly Shape[];
  skeleton: DerivedValue<Skeleton>;
  camera: Camera;
  paint: Paint;
}

function AnimatedLayer({ shapes, skeleton, camera, paint }: AnimatedLayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: traceShapes(shapes, skeleton.get(), camera) }));
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}
