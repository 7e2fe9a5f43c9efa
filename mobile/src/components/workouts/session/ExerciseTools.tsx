import { putExerciseNote } from '@dayring/core/workouts/exerciseNote';
import { getLoadRange, usesBar } from '@dayring/core/workouts/load';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { MAX_NOTE_LENGTH, type PlannedExercise } from '@dayring/core/workouts/routine';
import type { SetRow } from '@dayring/core/workouts/setRows';
import { DEFAULT_WARM_UP_COUNT } from '@dayring/core/workouts/warmUp';
import type { WorkoutAddress } from '@dayring/core/workouts/workout';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '../../../hooks/diary/useSave';
import { useRoutineEditor } from '../../../hooks/workouts/useRoutineEditor';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Chip, ChipScroller } from '../../ui/Chip';
import { TargetSheet } from '../plan/TargetSheet';
import { TextSheet } from '../TextSheet';
import { PlateSheet } from './PlateSheet';

interface ExerciseToolsProps {
  address: WorkoutAddress;
  planned: PlannedExercise;
  exercise: LibraryExercise;
  rows: readonly SetRow[];
  note: string;
  onAddWarmUps: (count: number) => unknown;
}

export function ExerciseTools({
  address,
  planned,
  exercise,
  rows,
  note,
  onAddWarmUps,
}: ExerciseToolsProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatRest } = useWorkoutFormat();
  const editor = useRoutineEditor(address);
  const save = useSave();
  const [openSheet, setOpenSheet] = useState<'plates' | 'target' | 'note' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const nextRow = rows.find(({ isLogged }) => !isLogged) ?? rows.at(-1);
  const addedWarmUpCount = usesBar(exercise) && planned.warmUpCount === 0 ? DEFAULT_WARM_UP_COUNT : 1;

  return (
    <>
      <ChipScroller>
        <Chip
          variant="card"
          label={t('sets.addWarmUp')}
          trailingIcon="add"
          onPress={() => onAddWarmUps(addedWarmUpCount)}
        />
        {usesBar(exercise) && (
          <Chip variant="card" label={t('plates.open')} onPress={() => setOpenSheet('plates')} />
        )}
        <Chip variant="card" label={formatRest(planned)} onPress={() => setOpenSheet('target')} />
        <Chip variant="card" label={t('note.title')} onPress={() => setOpenSheet('note')} />
      </ChipScroller>
      {openSheet === 'plates' && (
        <PlateSheet
          initialWeightKg={nextRow?.values.weightKg ?? 0}
          range={getLoadRange(exercise)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'target' && <TargetSheet planned={planned} editor={editor} onClose={closeSheet} />}
      {openSheet === 'note' && (
        <TextSheet
          title={t('note.title')}
          label={t('note.exerciseLabel')}
          placeholder={t('note.exercisePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          initialText={note}
          onSave={(text) => save([putExerciseNote(exercise.id, text)])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
