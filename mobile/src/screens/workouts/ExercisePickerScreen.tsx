import type { StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ExerciseBrowser } from '../../components/workouts/library/ExerciseBrowser';
import { useExercisePicker } from '../../hooks/workouts/useExercisePicker';
import { useExerciseResolver } from '../../hooks/workouts/useExercises';
import type { RoutineAddress } from '../../hooks/workouts/useRoutineEditor';

/** Adds exercises to the routine at `address`, or picks a substitute for `replacedId` in it. */
export function ExercisePickerScreen({
  route,
}: StaticScreenProps<{ address: RoutineAddress; replacedId?: string }>): ReactNode {
  const { address, replacedId } = route.params;
  const { t } = useTranslation('workouts');
  const { candidates, addExercises, swapExercise } = useExercisePicker(address);
  const resolveExercise = useExerciseResolver();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  if (replacedId !== undefined) {
    const replaced = resolveExercise(replacedId);
    return (
      <ExerciseBrowser
        title={t('library.swapTitle')}
        exercises={candidates}
        initialFilters={{ muscle: replaced.primaryMuscles[0] }}
        onPress={(substitute) => swapExercise(replaced, substitute)}
      />
    );
  }

  const addLabel = t('library.addSelected', { exercises: t('exerciseCount', { count: selectedIds.length }) });
  return (
    <ExerciseBrowser
      title={t('library.addTitle')}
      exercises={candidates}
      selectedIds={selectedIds}
      onPress={({ id }) => setSelectedIds((ids) => xor(ids, [id]))}
      footer={selectedIds.length > 0 && <Button label={addLabel} onPress={() => addExercises(selectedIds)} />}
    />
  );
}
