import type { QuickEntry } from '@dayring/core/diary/entry';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { type NutrientTexts, useNutrientsSchema } from './useNutrientsSchema';

export type QuickEntryForm = UseFormReturn<
  { title: string; nutrients: NutrientTexts },
  unknown,
  Pick<QuickEntry, 'title' | 'nutrients'>
>;

export function useQuickEntryForm(entry?: QuickEntry): QuickEntryForm {
  const { schema, checkNutrients, formatNutrients } = useNutrientsSchema();
  const formSchema = z
    .object({ title: z.string().trim(), nutrients: schema })
    .transform((fields, context) => {
      checkNutrients(fields.nutrients, null, context);
      return fields;
    });

  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: entry?.title ?? '', nutrients: formatNutrients(entry?.nutrients) },
  });
}
