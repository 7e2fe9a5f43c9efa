import type { Routine } from '@dayring/core/workouts/routine';
import type { ReactNode } from 'react';

import { sizes } from '../../../constants/tokens';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ExerciseTile } from '../library/ExerciseIllustration';

const MAX_TILE_COUNT = 5;

/** Pictures of a routine's exercises. The last slot counts those that do not fit. */
export function RoutineTiles({ routine: { exercises } }: { routine: Routine }): ReactNode {
  const resolveExercise = useExerciseResolver();
  const size = useIsNarrowScreen() ? sizes.touchTarget : sizes.control;
  const tileCount = exercises.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : exercises.length;

  return (
    <Row gap="sm" aria-hidden>
      {exercises.slice(0, tileCount).map(({ exerciseId }) => (
        <ExerciseTile key={exerciseId} exercise={resolveExercise(exerciseId)} size={size} />
      ))}
      {tileCount < exercises.length && (
        <Text variant="cardTitle" align="center" style={{ minWidth: size }}>
          +{exercises.length - tileCount}
        </Text>
      )}
    </Row>
  );
}
