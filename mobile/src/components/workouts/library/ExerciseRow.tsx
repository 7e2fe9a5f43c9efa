import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseTile } from './ExercisePicture';
import { spacing } from '../../../constants/tokens';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type PressHandler, Touchable } from '../../ui/Touchable';

interface ExerciseRowProps {
  exercise: LibraryExercise;
  /** Replaces the equipment and muscles. */
  subtitle?: string;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: PressHandler;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function ExerciseRow({
  exercise,
  subtitle,
  isSelected,
  onPress,
  children,
}: ExerciseRowProps): ReactNode {
  const { formatName, describeExercise } = useWorkoutFormat();
  return (
    <Row gap="xs">
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        <ExerciseTile exercise={exercise} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={3}>
            {formatName(exercise)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle ?? describeExercise(exercise)}
          </Text>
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
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
