import { MACRO_NAMES } from '@dayring/core/food/nutrients';
import { splitKcalIntoTargets, type TargetsInput } from '@dayring/core/profile/calculateTargets';
import { TARGET_RANGES, type Targets } from '@dayring/core/profile/targets';
import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useNumberSchema } from '../app/useNumberSchema';

export interface TargetsForm {
  form: UseFormReturn<Record<keyof Targets, string>, unknown, Targets>;
  changeTarget: (name: keyof Targets, text: string) => void;
  replaceTargets: (targets: Targets) => void;
}

/** The macros follow the calories until the user edits one of them. */
export function useTargetsForm(
  initialTargets: Targets,
  { goal, weightKg }: Pick<TargetsInput, 'goal' | 'weightKg'>,
): TargetsForm {
  const createNumberSchema = useNumberSchema();
  const schema = z.object(
    mapValues(TARGET_RANGES, (range) => createNumberSchema(range, { isInteger: true })),
  );
  const defaultValues = mapValues(initialTargets, (value) => String(value));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [hasOwnMacros, setHasOwnMacros] = useState(false);

  function setText(name: keyof Targets, text: string): void {
    form.setValue(name, text, { shouldDirty: true });
    form.clearErrors(name);
  }

  function setMacros(targets: Targets): void {
    for (const name of MACRO_NAMES) setText(name, String(targets[name]));
  }

  return {
    form,
    changeTarget: (name, text) => {
      setText(name, text);
      if (name !== 'kcal') return setHasOwnMacros(true);

      const kcal = schema.shape.kcal.safeParse(text).data;
      if (kcal !== undefined && !hasOwnMacros) setMacros(splitKcalIntoTargets(kcal, goal, weightKg));
    },
    replaceTargets: (targets) => {
      setText('kcal', String(targets.kcal));
      setMacros(targets);
      setHasOwnMacros(false);
    },
  };
}
