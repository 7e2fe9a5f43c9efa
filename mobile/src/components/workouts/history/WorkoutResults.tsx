import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { selectExerciseSets, type Workout } from '@dayring/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoggedSetList } from './LoggedSetList';
import { RecordLabel } from './RecordLabel';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useWorkoutRecords } from '../../../hooks/workouts/useBests';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { Card } from '../../ui/Card';
import { ExerciseRow } from '../library/ExerciseRow';
import { MusclesCard } from '../MusclesCard';

/** What a workout consisted of: each exercise with its sets and records, and the muscles worked. */
export function WorkoutResults({ workout }: { workout: Workout }): ReactNode {
  const resolveExercise = useExerciseResolver();
  const exercises = uniq([...workout.exercises, ...workout.sets].map(({ exerciseId }) => exerciseId))
    .filter((exerciseId) => selectExerciseSets(workout, exerciseId).length > 0)
    .map(resolveExercise);

  return (
    <>
      {exercises.map((exercise) => (
        <ExerciseResult key={exercise.id} workout={workout} exercise={exercise} />
      ))}
      <MusclesCard exerciseIds={exercises.map(({ id }) => id)} />
    </>
  );
}

function ExerciseResult({ workout, exercise }: { workout: Workout; exercise: LibraryExercise }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const records = useWorkoutRecords(workout, exercise);

  return (
    <Card gap="sm" style={styles.card}>
      <ExerciseRow
        exercise={exercise}
        onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
      />
      <LoggedSetList sets={selectExerciseSets(workout, exercise.id)} />
      {records.map((record) => (
        <View key={record.metric} style={[styles.record, { backgroundColor: colors.fill }]}>
          <RecordLabel record={record} artSize={28} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  record: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.button },
});
