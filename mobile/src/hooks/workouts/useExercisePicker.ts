import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { planOptionsSetting } from '@dayring/core/workouts/plan/planOptions';
import { prescribeExercise, prescribeSubstitute } from '@dayring/core/workouts/plan/prescription';
import { findPlannedExercise, MAX_EXERCISE_COUNT } from '@dayring/core/workouts/routine';
import { selectExerciseSets } from '@dayring/core/workouts/workout';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useExerciseResolver, useLibraryExercises } from './useExercises';
import { type RoutineAddress, useRoutineEditor } from './useRoutineEditor';
import { showErrorToast } from '../app/showToast';
import { useSettingValue } from '../settings/useSetting';

interface ExercisePicker {
  /** The library without the exercises that the routine already has. */
  candidates: LibraryExercise[];
  addExercises: (exerciseIds: string[]) => Promise<void>;
  swapExercise: (replaced: LibraryExercise, substitute: LibraryExercise) => Promise<void>;
}

/** Each action leaves the picker once it is stored. */
export function useExercisePicker(address: RoutineAddress): ExercisePicker {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { routine, workout, saveExercises } = useRoutineEditor(address);
  const resolveExercise = useExerciseResolver();
  const planOptions = useSettingValue(planOptionsSetting) ?? undefined;
  const candidates = useLibraryExercises().filter(({ id }) => !findPlannedExercise(routine, id));

  async function addExercises(exerciseIds: string[]): Promise<void> {
    const exercises = [
      ...routine.exercises,
      ...exerciseIds.map((id) => prescribeExercise(resolveExercise(id), planOptions)),
    ];
    if (exercises.length > MAX_EXERCISE_COUNT) showErrorToast(t('routine.full', { max: MAX_EXERCISE_COUNT }));
    else if (await saveExercises(exercises)) navigation.goBack();
  }

  async function swapExercise(replaced: LibraryExercise, substitute: LibraryExercise): Promise<void> {
    // Logged sets are kept, so the substitute then follows the exercise instead of replacing it.
    const hasSets = workout !== null && selectExerciseSets(workout, replaced.id).length > 0;
    const exercises = routine.exercises.flatMap((planned) => {
      if (planned.exerciseId !== replaced.id) return [planned];
      return [...(hasSets ? [planned] : []), prescribeSubstitute(planned, replaced, substitute)];
    });
    if (!(await saveExercises(exercises))) return;
    if (workout === null) return navigation.goBack();

    const exerciseIndex = exercises.findIndex(({ exerciseId }) => exerciseId === substitute.id);
    navigation.dispatch(StackActions.popTo('Workout', { ...address, exerciseIndex }));
  }

  return { candidates, addExercises, swapExercise };
}
