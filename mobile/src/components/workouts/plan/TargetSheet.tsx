import {
  type PlannedExercise,
  REST_SECONDS_RANGE,
  SET_COUNT_RANGE,
  updateExercise,
} from '@dayring/core/workouts/routine';
import { DURATION_SECONDS_RANGE, REPS_RANGE } from '@dayring/core/workouts/setLog';
import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useNumberSchema } from '../../../hooks/app/useNumberSchema';
import { useExercise } from '../../../hooks/workouts/useExercises';
import type { RoutineEditor } from '../../../hooks/workouts/useRoutineEditor';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/FormField';
import { Sheet, SheetBody } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';

interface TargetSheetProps {
  planned: PlannedExercise;
  editor: RoutineEditor;
  onClose: () => void;
}

/** Edits an exercise's sets, target range and rest. */
export function TargetSheet(props: TargetSheetProps): ReactNode {
  const { t } = useTranslation('workouts');
  return (
    <Sheet title={t('target.title')} onClose={props.onClose}>
      <TargetForm {...props} />
    </Sheet>
  );
}

function TargetForm({ planned, editor, onClose }: TargetSheetProps): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const createSchema = useNumberSchema();
  const isTimed = useExercise(planned.exerciseId).measure === 'time';
  const boundSchema = createSchema(isTimed ? DURATION_SECONDS_RANGE : REPS_RANGE, { isInteger: true });
  const schema = z
    .object({
      setCount: createSchema(SET_COUNT_RANGE, { isInteger: true }),
      restSeconds: createSchema(REST_SECONDS_RANGE, { isInteger: true }),
      min: boundSchema,
      max: boundSchema,
    })
    .refine(({ min, max }) => min <= max, { path: ['max'], error: t('target.orderError') });
  const initialValues = {
    setCount: planned.setCount,
    restSeconds: planned.restSeconds,
    ...planned.targetRange,
  };
  const defaultValues = mapValues(initialValues, String);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });

  const submitForm = handleSubmit(async ({ min, max, ...fields }) => {
    const exercises = updateExercise(editor.routine.exercises, planned.exerciseId, {
      ...fields,
      targetRange: { min, max },
    });
    if (await editor.saveExercises(exercises)) onClose();
  });

  return (
    <SheetBody footer={<Button label={t('common:save')} onPress={submitForm} />}>
      <Row gap="md" align="flex-start">
        <NumberField grow control={control} name="setCount" inputMode="numeric" label={t('target.sets')} />
        <NumberField grow control={control} name="restSeconds" inputMode="numeric" label={t('target.rest')} />
      </Row>
      <Row gap="md" align="flex-start">
        <NumberField
          grow
          control={control}
          name="min"
          inputMode="numeric"
          label={t(isTimed ? 'target.minSeconds' : 'target.minReps')}
        />
        <NumberField
          grow
          control={control}
          name="max"
          inputMode="numeric"
          label={t(isTimed ? 'target.maxSeconds' : 'target.maxReps')}
        />
      </Row>
    </SheetBody>
  );
}
