import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { SetValues } from '@dayring/core/workouts/setLog';
import type { SetRow } from '@dayring/core/workouts/setRows';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { SetActions } from './useExerciseLog';
import { type SetField, type SetTexts, useSetFields } from './useSetFields';
import { useServices } from '../../context/ServicesContext';

interface SetRowForm {
  texts: Record<SetField, string>;
  hasTypedText: boolean;
  error: { field: SetField; message: string } | null;
  changeText: (field: SetField, text: string) => void;
  endEditing: () => void;
  /** Resolves to whether the change was stored. */
  toggleLogged: () => Promise<boolean>;
}

interface Draft {
  texts: SetTexts;
  /** The row's values when typing began. */
  initialValues: SetValues;
}

/** Holds what is typed in one row. An open row is stored when it is ticked, a logged one as it changes. */
export function useSetRowForm(
  { position, values, isLogged }: SetRow,
  exercise: LibraryExercise,
  actions: SetActions,
): SetRowForm {
  const { haptics } = useServices();
  const { formatFields, parseFields } = useSetFields(exercise);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);

  // A first workout has no load to suggest, and its empty field must not pass for 0 kg.
  const lacksLoad = !isLogged && exercise.measure === 'weightReps' && values.weightKg === 0;
  const parsed = parseFields({ ...(lacksLoad && { weightKg: '' }), ...draft?.texts }, values);

  function changeText(field: SetField, text: string): void {
    const newDraft = {
      texts: { ...draft?.texts, [field]: text },
      initialValues: draft?.initialValues ?? values,
    };
    setDraft(newDraft);
    if (!isLogged) return;
    // "4000" passes through a valid "400", so invalid text puts the initial values back.
    void actions.correctSet(
      position,
      parseFields(newDraft.texts, newDraft.initialValues).values ?? newDraft.initialValues,
    );
  }

  function endEditing(): void {
    setIsErrorShown(draft !== null && parsed.error !== null);
    if (isLogged && parsed.error === null) setDraft(null);
  }

  async function toggleLogged(): Promise<boolean> {
    setIsErrorShown(parsed.error !== null);
    if (isLogged) {
      setDraft({ texts: formatFields(values), initialValues: values });
      return actions.reopenSet(position);
    }
    if (parsed.values === null) {
      haptics.play('error');
      return false;
    }
    const isStored = await actions.completeSet(position, parsed.values);
    if (isStored) {
      Keyboard.dismiss();
      setDraft(null);
    }
    return isStored;
  }

  return {
    texts: { ...formatFields(values), ...draft?.texts },
    hasTypedText: draft !== null,
    error: isErrorShown ? parsed.error : null,
    changeText,
    endEditing,
    toggleLogged,
  };
}
