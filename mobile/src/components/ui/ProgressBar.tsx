import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '../../constants/themes';
import { useTheme } from '../../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ progress, label, color = 'primary', height = 6 }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
