import { EXERCISE_MEASURES, type Muscle, MUSCLES } from '@dayring/core/exercises/exercise';
import { findRecord, putRecord } from '@dayring/core/records/diaryRecord';
import {
  type OwnExercise,
  ownExerciseRecordType,
  ownExerciseSchema,
} from '@dayring/core/workouts/ownExercise';
import { PLAN_EQUIPMENT } from '@dayring/core/workouts/plan/planOptions';
import { MAX_NAME_LENGTH } from '@dayring/core/workouts/routine';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { uniq, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { FormScreen } from '../../components/ui/FormScreen';
import { OptionChips } from '../../components/workouts/OptionChips';
import { useServices } from '../../context/ServicesContext';
import { useLibrary } from '../../hooks/diary/useRecords';
import { useSave } from '../../hooks/diary/useSave';

const EQUIPMENT_OPTIONS = uniq([...PLAN_EQUIPMENT.gym, ...PLAN_EQUIPMENT.home]);

/** Edits the exercise with `exerciseId`, or creates one, starting from `name` and `muscle`. */
export function OwnExerciseScreen({
  route,
}: StaticScreenProps<{ exerciseId?: string; name?: string; muscle?: Muscle }>): ReactNode {
  const { exerciseId, name = '', muscle = 'chest' } = route.params;
  const { t } = useTranslation('workouts');
  const { createId } = useServices();
  const save = useSave();
  const [id] = useState(() => exerciseId ?? createId());
  const storedExercise = useLibrary((records) => findRecord(records, ownExerciseRecordType, id)?.data);
  const form = useForm({
    resolver: zodResolver(ownExerciseSchema, { error: () => t('own.nameError') }),
    defaultValues: storedExercise ?? {
      name: name.slice(0, MAX_NAME_LENGTH),
      muscle,
      equipment: [],
      measure: 'weightReps',
      isArchived: false,
    },
  });

  function saveExercise(exercise: OwnExercise, undoMessage?: string): Promise<boolean> {
    return save([putRecord(ownExerciseRecordType, { id, date: null }, exercise)], { undoMessage });
  }

  return (
    <FormScreen
      title={t(exerciseId === undefined ? 'own.create' : 'own.edit')}
      form={form}
      onSave={(exercise) => saveExercise({ ...exercise, isArchived: false })}
      onDelete={
        storedExercise?.isArchived === false
          ? () => saveExercise({ ...storedExercise, isArchived: true }, t('own.deleted'))
          : undefined
      }
    >
      <Card gap="md">
        <FormField control={form.control} name="name" label={t('routine.name')} maxLength={MAX_NAME_LENGTH} />
        {/* Logged sets and plans depend on the measure, so it is chosen only once. */}
        {exerciseId === undefined && (
          <Controller
            control={form.control}
            name="measure"
            render={({ field }) => (
              <OptionChips
                label={t('own.measure')}
                options={EXERCISE_MEASURES}
                selectedOptions={[field.value]}
                getLabel={(option) => t(`measures.${option}`)}
                onPress={field.onChange}
              />
            )}
          />
        )}
      </Card>
      <Card>
        <Controller
          control={form.control}
          name="muscle"
          render={({ field }) => (
            <OptionChips
              label={t('library.muscle')}
              options={MUSCLES}
              selectedOptions={[field.value]}
              getLabel={(option) => t(`muscles.${option}`)}
              onPress={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <Controller
          control={form.control}
          name="equipment"
          render={({ field }) => (
            <OptionChips
              isMultiple
              label={t('library.equipment')}
              options={EQUIPMENT_OPTIONS}
              selectedOptions={field.value}
              getLabel={(option) => t(`equipment.${option}`)}
              onPress={(option) => field.onChange(xor(field.value, [option]))}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
