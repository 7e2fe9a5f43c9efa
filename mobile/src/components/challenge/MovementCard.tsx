import type { Movement } from '@dayring/core/challenge/challenge';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseAnimation } from '../exercises/ExerciseAnimation';
import type { FigureExercise } from '../exercises/StillFigure';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const DEMONSTRATIONS: Record<Movement, FigureExercise> = {
  squat: { movementId: 'airSquat', primaryMuscles: ['quads'] },
  pushUp: { movementId: 'pushUp', primaryMuscles: ['chest'] },
  jumpingJack: { movementId: 'jumpingJack', primaryMuscles: ['calves'] },
};

/** Demonstrates `movement`, and says what counts as a rep. */
export function MovementCard({ movement }: { movement: Movement }): ReactNode {
  const { t } = useTranslation('challenge');
  const isFocused = useIsFocused();
  return (
    <Card gap="sm">
      <ExerciseAnimation exercise={DEMONSTRATIONS[movement]} height={168} isPlaying={isFocused} />
      <Text role="heading" variant="heading">
        {t(`movements.${movement}.title`)}
      </Text>
      <Text color="textSecondary">{t(`movements.${movement}.rule`)}</Text>
    </Card>
  );
}
