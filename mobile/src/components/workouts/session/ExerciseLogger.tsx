import { readExerciseNote } from '@dayring/core/workouts/exerciseNote';
import type { PlannedExercise } from '@dayring/core/workouts/routine';
import { getWorkoutAddress, type Workout } from '@dayring/core/workouts/workout';
import bulbArt from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import chartArt from '@lobehub/fluent-emoji-3d/assets/1f4c8.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseTools } from './ExerciseTools';
import { RecordCelebration } from './RecordCelebration';
import { SetTable } from './SetTable';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useLibrary } from '../../../hooks/diary/useRecords';
import { useExerciseLog } from '../../../hooks/workouts/useExerciseLog';
import { useExercise } from '../../../hooks/workouts/useExercises';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Art } from '../../ui/Art';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ExerciseIllustration } from '../library/ExerciseIllustration';

/** One exercise of a workout: its animation, its sets and the tools that go with them. */
export function ExerciseLogger({
  workout,
  planned,
}: {
  workout: Workout;
  planned: PlannedExercise;
}): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { formatName, describeExercise, formatTargetRange } = useWorkoutFormat();
  const isNarrow = useIsNarrowScreen();
  const exercise = useExercise(planned.exerciseId);
  const note = useLibrary((records) => readExerciseNote(records, exercise.id));
  const { rows, progressionStep, actions, newRecord, dismissRecord } = useExerciseLog(
    workout,
    planned,
    exercise,
  );
  const address = getWorkoutAddress(workout);

  return (
    <>
      <Card gap="sm">
        <ExerciseIllustration exercise={exercise} height={isNarrow ? 110 : 164} />
        <Row gap="md">
          <Column grow>
            <Touchable onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}>
              <Text variant="heading">{formatName(exercise)}</Text>
              <Text variant="caption" color="textSecondary">
                {describeExercise(exercise)}
              </Text>
            </Touchable>
          </Column>
          <IconButton
            icon="swap-horizontal"
            variant="fill"
            label={t('routine.swap')}
            onPress={() => navigation.navigate('ExercisePicker', { address, replacedId: exercise.id })}
          />
        </Row>
        {note !== '' && <Text variant="caption">{note}</Text>}
      </Card>
      {rows === undefined ? (
        <Skeleton height={230} />
      ) : (
        <>
          <SetTable exercise={exercise} rows={rows} actions={actions} />
          <ExerciseTools
            address={address}
            planned={planned}
            exercise={exercise}
            rows={rows}
            note={note}
            onAddWarmUps={(count) => actions.addRows('warmUp', count)}
          />
        </>
      )}
      {progressionStep && (
        <Row gap="sm">
          <Art source={progressionStep === 'addLoad' ? chartArt : bulbArt} size={22} />
          <Column grow>
            <Text variant="caption" color="textSecondary">
              {t(`progression.${progressionStep}`, { range: formatTargetRange(planned, exercise) })}
            </Text>
          </Column>
        </Row>
      )}
      {newRecord && <RecordCelebration key={newRecord.value} record={newRecord} onEnd={dismissRecord} />}
    </>
  );
}
