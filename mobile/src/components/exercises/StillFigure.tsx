import type { Palette } from '@dayring/core/exercises/figure/palette';
import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { type FigureExercise, getStillFigure } from './getStillFigure';

export type { FigureExercise };

interface StillFigureProps {
  exercise: FigureExercise;
  palette: Palette;
}

/** The exercise's most recognisable pose, filling its parent. */
export function StillFigure({ exercise, palette }: StillFigureProps): ReactNode {
  const { viewBox, shadow, paths } = getStillFigure(exercise);

  return (
    <Svg width="100%" height="100%" viewBox={viewBox} testID="still-figure">
      <Ellipse {...shadow} {...palette.shadow} />
      {paths.map(({ pathData, material }, index) => (
        <Path key={index} d={pathData} {...palette[material]} />
      ))}
    </Svg>
  );
}
