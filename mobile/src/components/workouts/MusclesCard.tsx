import { difference, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExerciseResolver } from '../../hooks/workouts/useExercises';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { MuscleMap } from '../exercises/MuscleMap';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The muscles that one or more exercises work, on the body and by name. */
export function MusclesCard({ exerciseIds }: { exerciseIds: readonly string[] }): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatMuscles } = useWorkoutFormat();
  const resolveExercise = useExerciseResolver();
  const exercises = exerciseIds.map(resolveExercise);
  const primaryMuscles = uniq(exercises.flatMap((exercise) => exercise.primaryMuscles));
  const secondaryMuscles = difference(
    uniq(exercises.flatMap((exercise) => exercise.secondaryMuscles)),
    primaryMuscles,
  );
  if (primaryMuscles.length === 0) return null;

  return (
    <Card gap="md">
      <Text role="heading" variant="cardTitle">
        {t('detail.muscles')}
      </Text>
      <MuscleMap primary={primaryMuscles} secondary={secondaryMuscles} />
      <Column gap="xxs">
        <Text variant="bodyStrong">{t('detail.primary', { muscles: formatMuscles(primaryMuscles) })}</Text>
        {secondaryMuscles.length > 0 && (
          <Text color="textSecondary">
            {t('detail.secondary', { muscles: formatMuscles(secondaryMuscles) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
