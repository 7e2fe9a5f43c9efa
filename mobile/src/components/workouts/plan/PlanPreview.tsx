import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { canTrainBack, generatePlan } from '@dayring/core/workouts/plan/generatePlan';
import type { PlanOptions } from '@dayring/core/workouts/plan/planOptions';
import { ISO_WEEKDAYS } from '@dayring/core/workouts/planDay';
import type { Routine } from '@dayring/core/workouts/routine';
import bulbArt from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../../constants/tokens';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { useWeekdayName } from '../../../hooks/workouts/useWeekdayName';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ExerciseTile } from '../library/ExerciseIllustration';

export function PlanPreview({ options }: { options: PlanOptions }): ReactNode {
  const { t } = useTranslation('workouts');
  const plan = generatePlan(options, listExercises());
  return (
    <>
      {!canTrainBack(options, listExercises()) && (
        <Notice art={bulbArt} title={t('setup.backTitle')} message={t('setup.backMessage')} />
      )}
      {ISO_WEEKDAYS.map(
        (weekday) => plan[weekday] && <DayPreview key={weekday} weekday={weekday} routine={plan[weekday]} />,
      )}
    </>
  );
}

function DayPreview({ weekday, routine }: { weekday: number; routine: Routine }): ReactNode {
  const { formatTitle, formatName, formatTargetRange, describeRoutine } = useWorkoutFormat();
  const getWeekdayName = useWeekdayName();
  const resolveExercise = useExerciseResolver();

  return (
    <Card gap="sm">
      <Column>
        <Text role="heading" variant="cardTitle">
          {getWeekdayName(weekday)} · {formatTitle(routine)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeRoutine(routine)}
        </Text>
      </Column>
      {routine.exercises.map((planned) => {
        const exercise = resolveExercise(planned.exerciseId);
        return (
          <Row key={exercise.id} gap="md">
            <ExerciseTile exercise={exercise} size={sizes.touchTarget} />
            <Column grow>
              <Text variant="bodyStrong">{formatName(exercise)}</Text>
              <Text variant="caption" color="textSecondary" isTabular>
                {planned.setCount} × {formatTargetRange(planned, exercise)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
