import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseTile } from './ExerciseIllustration';
import { sizes, spacing } from '../../../constants/tokens';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type PressHandler, Touchable } from '../../ui/Touchable';

interface ExerciseRowProps {
  exercise: LibraryExercise;
  /** Replaces the equipment and muscles. */
  subtitle?: string;
  /** Makes room for two controls by leaving out the subtitle, and on a narrow screen the picture. */
  isCompact?: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: PressHandler;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function ExerciseRow({
  exercise,
  subtitle,
  isCompact,
  isSelected,
  onPress,
  children,
}: ExerciseRowProps): ReactNode {
  const { formatName, describeExercise } = useWorkoutFormat();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap="xs">
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        {!(isCompact && isNarrow) && <ExerciseTile exercise={exercise} />}
        <Column grow>
          <Text variant="bodyStrong">{formatName(exercise)}</Text>
          {!isCompact && (
            <Text variant="caption" color="textSecondary">
              {subtitle ?? describeExercise(exercise)}
            </Text>
          )}
        </Column>
        {isSelected !== undefined && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        )}
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
