import { getMovement } from '@dayring/catalog/exercises/exerciseLibrary';
import type { Exercise } from '@dayring/core/exercises/exercise';
import type { Palette } from '@dayring/core/exercises/figure/palette';
import { solveKeyframes } from '@dayring/core/exercises/figure/playback';
import { createStillScene, formatViewBox } from '@dayring/core/exercises/figure/scene';
import { traceShapes } from '@dayring/core/exercises/figure/traceShapes';
import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

export type FigureExercise = Pick<Exercise, 'movementId' | 'primaryMuscles'>;

interface StillFigureProps {
  exercise: FigureExercise;
  palette: Palette;
}

/** The exercise's most recognisable pose, filling its parent. */
export function StillFigure({ exercise, palette }: StillFigureProps): ReactNode {
  const movement = getMovement(exercise.movementId);
  const { camera, layers, bounds, shadow } = createStillScene(movement, exercise.primaryMuscles);
  const skeleton = solveKeyframes(movement.keyframes, movement.stillIndex);

  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(bounds)} testID="still-figure">
      <Ellipse {...shadow} {...palette.shadow} />
      {layers.map(({ shapes, material }, index) => (
        <Path key={index} d={traceShapes(shapes, skeleton, camera)} {...palette[material]} />
      ))}
    </Svg>
  );
}
