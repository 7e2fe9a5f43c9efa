import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { sizes } from '../../../constants/tokens';
import { ExerciseAnimation } from '../../exercises/ExerciseAnimation';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { MuscleMap } from '../../exercises/MuscleMap';
import { ArtTile } from '../../ui/Art';

/** The animation of a catalogue exercise, or the muscle map of the user's own. */
export function ExerciseIllustration({
  exercise,
  height,
}: {
  exercise: LibraryExercise;
  height: number;
}): ReactNode {
  const isFocused = useIsFocused();
  if (exercise.movementId === null)
    return (
      <MuscleMap primary={exercise.primaryMuscles} secondary={exercise.secondaryMuscles} height={height} />
    );
  return <ExerciseAnimation exercise={exercise} height={height} isPlaying={isFocused} />;
}

export function ExerciseTile({
  exercise,
  size = sizes.control,
}: {
  exercise: LibraryExercise;
  size?: number;
}): ReactNode {
  return exercise.movementId === null ? (
    <ArtTile source={bicepsArt} size={size} />
  ) : (
    <ExerciseThumbnail exercise={exercise} size={size} />
  );
}
