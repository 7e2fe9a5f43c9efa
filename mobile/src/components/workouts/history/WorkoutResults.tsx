import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { selectExerciseSets, type Workout } from '@dayring/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import { difference, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoggedSetList } from './LoggedSetList';
import { RecordLabel } from './RecordLabel';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useWorkoutRecords } from '../../../hooks/workouts/useBests';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { MuscleMap } from '../../exercises/MuscleMap';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ExerciseRow } from '../library/ExerciseRow';

/** What a workout consisted of: each exercise with its sets and records, and the muscles worked. */
export function WorkoutResults({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation('workouts');
  const resolveExercise = useExerciseResolver();
  const exercises = uniq([...workout.exercises, ...workout.sets].map(({ exerciseId }) => exerciseId))
    .filter((exerciseId) => selectExerciseSets(workout, exerciseId).length > 0)
    .map(resolveExercise);
  const primaryMuscles = uniq(exercises.flatMap((exercise) => exercise.primaryMuscles));
  const secondaryMuscles = difference(
    uniq(exercises.flatMap((exercise) => exercise.secondaryMuscles)),
    primaryMuscles,
  );

  return (
    <>
      {exercises.map((exercise) => (
        <ExerciseResult key={exercise.id} workout={workout} exercise={exercise} />
      ))}
      <Card gap="md">
        <Text role="heading" variant="cardTitle">
          {t('summary.muscles')}
        </Text>
        <MuscleMap primary={primaryMuscles} secondary={secondaryMuscles} />
      </Card>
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
