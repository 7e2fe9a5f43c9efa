import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnimatedFigure } from './AnimatedFigure';
import { type FigureExercise, StillFigure } from './StillFigure';
import { useFigurePalette } from './useFigurePalette';

interface ExerciseAnimationProps {
  exercise: FigureExercise;
  height?: number;
  /** Pass false while the screen is covered, which stops the per-frame work. */
  isPlaying?: boolean;
}

/** Demonstrates `exercise` on a card. Screen readers skip it, as the name and the cues say the same. */
export function ExerciseAnimation({
  exercise,
  height = 200,
  isPlaying = true,
}: ExerciseAnimationProps): ReactNode {
  const palette = useFigurePalette('card');
  const isMotionReduced = useReducedMotion();
  const Figure = isPlaying && !isMotionReduced ? AnimatedFigure : StillFigure;

  return (
    <View aria-hidden style={[styles.container, { height }]}>
      <Figure key={exercise.movementId} exercise={exercise} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
