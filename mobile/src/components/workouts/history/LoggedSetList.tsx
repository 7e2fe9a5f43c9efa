import { selectWorkingSets, type SetLog } from '@dayring/core/workouts/setLog';
import { estimateOneRepMaxKg } from '@dayring/core/workouts/strength/oneRepMax';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/tokens';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** One exercise's logged sets, each working set with its estimated 1RM. */
export function LoggedSetList({ sets }: { sets: readonly SetLog[] }): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatSet, formatMetric } = useWorkoutFormat();
  const resolveExercise = useExerciseResolver();
  const workingSets = selectWorkingSets(sets);

  return (
    <Column gap="xs">
      {sets.map((set) => {
        const isEstimable =
          set.kind === 'working' && resolveExercise(set.exerciseId).measure === 'weightReps';
        const oneRepMaxKg = isEstimable ? estimateOneRepMaxKg(set) : 0;
        return (
          <Row key={set.kind + set.setIndex} gap="sm">
            <Text color="textSecondary" style={styles.number}>
              {set.kind === 'warmUp' ? t('sets.warmUpMark') : workingSets.indexOf(set) + 1}
            </Text>
            <Column grow>
              <Text variant="bodyStrong" isTabular>
                {formatSet(set)}
              </Text>
            </Column>
            {oneRepMaxKg > 0 && (
              <Text variant="caption" color="textSecondary" isTabular>
                {t('records.oneRepMax', { load: formatMetric('oneRepMaxKg', oneRepMaxKg) })}
              </Text>
            )}
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: spacing.xl },
});
