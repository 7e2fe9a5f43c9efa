import type { Muscle } from '@dayring/core/exercises/exercise';
import { BODY_HALF_PATH, MUSCLE_REGIONS } from '@dayring/core/exercises/muscleMap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useFigurePalette } from './useFigurePalette';

const HALF_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];
const FIGURES = [
  { regions: MUSCLE_REGIONS.front, transform: 'translate(52 0)' },
  { regions: MUSCLE_REGIONS.back, transform: 'translate(168 0)' },
];

interface MuscleMapProps {
  primary: readonly Muscle[];
  secondary: readonly Muscle[];
  height?: number;
  /** Without a label, screen readers skip the map. */
  accessibilityLabel?: string;
}

/** The body from the front and the back, with the `primary` muscles in coral and `secondary` in a tint. */
export function MuscleMap({
  primary,
  secondary,
  height = 220,
  accessibilityLabel,
}: MuscleMapProps): ReactNode {
  const palette = useFigurePalette('card');

  function getFill(muscle: Muscle): string {
    if (primary.includes(muscle)) {
      return palette.muscle.fill;
    }
    return secondary.includes(muscle) ? palette.secondaryMuscle.fill : palette.pad.fill;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      style={[styles.container, { height }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 220 202">
        {FIGURES.map(({ regions, transform }) => (
          <G key={transform} transform={transform}>
            {HALF_TRANSFORMS.map((half) => (
              <Path key={`body ${half}`} d={BODY_HALF_PATH} transform={half} fill={palette.frame.fill} />
            ))}
            {HALF_TRANSFORMS.map((half) => (
              <G key={half} transform={half}>
                {regions.map(({ muscle, path }) => (
                  <Path key={muscle} d={path} fill={getFill(muscle)} testID={`muscle-${muscle}`} />
                ))}
              </G>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
