import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FigureExercise, StillFigure } from './StillFigure';
import { useFigurePalette } from './useFigurePalette';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface ExerciseThumbnailProps {
  exercise: FigureExercise;
  size: number;
}

export function ExerciseThumbnail({ exercise, size }: ExerciseThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const palette = useFigurePalette('fill');

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: colors.fill }]}>
      <StillFigure exercise={exercise} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.field, padding: spacing.xxs },
});
