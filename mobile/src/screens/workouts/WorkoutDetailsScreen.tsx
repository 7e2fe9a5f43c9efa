import { DURATION_MINUTES_RANGE, putWorkoutDetails } from '@dayring/core/workouts/editWorkout';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@dayring/core/workouts/routine';
import type { Workout, WorkoutAddress } from '@dayring/core/workouts/workout';
import { getDurationMinutes, summarizeWorkout } from '@dayring/core/workouts/workoutSummary';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/ui/Card';
import { FormField, NumberField } from '../../components/ui/FormField';
import { FormScreen } from '../../components/ui/FormScreen';
import { WorkoutGate } from '../../components/workouts/session/WorkoutGate';
import { useNumberSchema } from '../../hooks/app/useNumberSchema';
import { useEditWorkout } from '../../hooks/workouts/useWorkoutActions';

/** Edits a workout's name, duration and note. */
export function WorkoutDetailsScreen({ route }: StaticScreenProps<WorkoutAddress>): ReactNode {
  return <WorkoutGate address={route.params}>{(workout) => <DetailsForm workout={workout} />}</WorkoutGate>;
}

function DetailsForm({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation('workouts');
  const createSchema = useNumberSchema();
  const editWorkout = useEditWorkout(workout);
  const { name, note, focus } = workout;
  const schema = z.object({
    name: z.string(),
    note: z.string(),
    durationMinutes: createSchema(DURATION_MINUTES_RANGE, { isInteger: true }),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, note, durationMinutes: String(getDurationMinutes(summarizeWorkout(workout))) },
  });

  return (
    <FormScreen
      title={t('summary.editDetails')}
      form={form}
      onSave={(details) => editWorkout((storedWorkout) => putWorkoutDetails(storedWorkout, details))}
    >
      <Card gap="md">
        <FormField
          control={form.control}
          name="name"
          label={t('routine.name')}
          placeholder={t(`focus.${focus}`)}
          maxLength={MAX_NAME_LENGTH}
        />
        <NumberField
          control={form.control}
          name="durationMinutes"
          inputMode="numeric"
          label={t('summary.durationMinutes')}
        />
        <FormField control={form.control} name="note" label={t('note.title')} maxLength={MAX_NOTE_LENGTH} />
      </Card>
    </FormScreen>
  );
}
