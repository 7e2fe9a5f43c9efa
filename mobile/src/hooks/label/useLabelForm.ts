import { MEAL_SLOTS, type MealSlot } from '@dayring/core/diary/mealSlot';
import { GRAMS_RANGE } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { FOOD_ART_NAMES, type FoodArtName } from '@dayring/core/food/foodArt';
import { type Nutrients, nutrientsSchema, scaleNutrients } from '@dayring/core/food/nutrients';
import { NUTRIENT_RANGES } from '@dayring/core/food/ownFood';
import {
  convertLabelValue,
  LABEL_COLUMNS,
  type LabelColumn,
} from '@dayring/core/photo/label/convertLabelValue';
import {
  type LabelBasis,
  type LabelReading,
  listShownNutrients,
} from '@dayring/core/photo/label/labelReading';
import { DISPLAY_UNITS, type DisplayUnit } from '@dayring/core/units/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { isUndefined, mapValues, omitBy } from 'es-toolkit';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../app/useFormat';
import { allowEmpty, useNumberSchema } from '../app/useNumberSchema';
import { useCurrentSlot } from '../diary/useCurrentSlot';
import { useNutrientsSchema } from '../food/useNutrientsSchema';

export interface LabelFormValues {
  name: string;
  art: FoodArtName;
  basis: LabelBasis;
  servingGrams: string;
  /** Each value keeps the text of the column in which it was read or last typed. The other column is derived. */
  nutrients: Record<keyof Nutrients, { text: string; column: LabelColumn }>;
  /** What the user has been asked to check and has not yet touched. */
  doubtfulNames: (keyof Nutrients | 'basis' | 'servingGrams')[];
  /** What was eaten, in the unit of `useEatenUnit`. */
  amount: string;
  slot: MealSlot;
}

export interface LabelFormOutput {
  foodFields: Pick<Food, 'name' | 'art' | 'isLiquid' | 'per100' | 'portions'>;
  grams: number;
  slot: MealSlot;
}

export type LabelForm = UseFormReturn<LabelFormValues, unknown, LabelFormOutput>;

export function useEatenUnit({ isLiquid }: LabelReading): DisplayUnit {
  return useFormat().units[isLiquid ? 'volume' : 'foodWeight'];
}

export function markAsChecked(form: LabelForm, name: LabelFormValues['doubtfulNames'][number]): void {
  form.setValue(
    'doubtfulNames',
    form.getValues('doubtfulNames').filter((doubtfulName) => doubtfulName !== name),
  );
}

function useLabelSchema(reading: LabelReading): z.ZodType<LabelFormOutput, LabelFormValues> {
  const { t } = useTranslation('food');
  const createNumberSchema = useNumberSchema();
  const { checkNutrients } = useNutrientsSchema();
  const servingSchema = createNumberSchema(GRAMS_RANGE, {
    unit: DISPLAY_UNITS.metric[reading.isLiquid ? 'volume' : 'foodWeight'],
  });
  const baseSchema = z.object({
    name: z.string().trim().min(1, t('editor.nameRequired')),
    art: z.enum(FOOD_ART_NAMES),
    nutrients: z.object({
      ...mapValues(reading.fields, (_field, name) =>
        z.object({ text: createNumberSchema(NUTRIENT_RANGES[name]), column: z.enum(LABEL_COLUMNS) }),
      ),
      ...mapValues(reading.details, (_detail, name) =>
        z.object({
          text: allowEmpty(createNumberSchema(NUTRIENT_RANGES[name])),
          column: z.enum(LABEL_COLUMNS),
        }),
      ),
    }),
    doubtfulNames: z.custom<LabelFormValues['doubtfulNames']>(),
    amount: createNumberSchema(GRAMS_RANGE, { unit: useEatenUnit(reading) }),
    slot: z.enum(MEAL_SLOTS),
  });

  return z
    .discriminatedUnion('basis', [
      baseSchema.extend({ basis: z.literal('serving'), servingGrams: servingSchema }),
      baseSchema.extend({
        basis: z.literal(['100g', '100ml']),
        servingGrams: z.string().transform((text) => servingSchema.safeParse(text).data ?? null),
      }),
    ])
    .transform(({ name, art, basis, servingGrams, nutrients, amount, slot }, context): LabelFormOutput => {
      const printedGrams = basis === 'serving' ? servingGrams : 100;
      const values = mapValues(nutrients, ({ text: value, column }) =>
        value === undefined ? undefined : convertLabelValue(value, column, 'printed', printedGrams),
      );
      const printed = nutrientsSchema.parse(omitBy(values, isUndefined));
      checkNutrients(printed, printedGrams, context);
      return {
        foodFields: {
          name: { en: name, ru: name },
          art,
          isLiquid: basis === 'serving' ? reading.isLiquid : basis === '100ml',
          per100: scaleNutrients(printed, 100 / printedGrams),
          portions: servingGrams === null ? [] : [{ unit: 'serving', grams: servingGrams }],
        },
        grams: amount,
        slot,
      };
    });
}

export function useLabelForm(reading: LabelReading): LabelForm {
  const { formatInput } = useFormat();
  const eatenUnit = useEatenUnit(reading);
  const schema = useLabelSchema(reading);
  const slot = useCurrentSlot();

  const { basis } = reading;
  const values = { ...reading.fields, ...reading.details };
  // The form shows the serving only when the values depend on it, so a doubtful one is otherwise dropped.
  const serving = basis === 'serving' || !reading.servingGrams?.isDoubtful ? reading.servingGrams : null;
  const doubtfulNames: LabelFormValues['doubtfulNames'] = listShownNutrients(reading).filter(
    (name) => values[name]?.isDoubtful,
  );
  if (reading.isBasisDoubtful) doubtfulNames.push('basis');
  if (serving?.isDoubtful) doubtfulNames.push('servingGrams');

  return useForm<LabelFormValues, unknown, LabelFormOutput>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: '',
      art: 'plate',
      basis,
      servingGrams: formatInput(serving?.value),
      nutrients: mapValues(values, (field) => ({
        text: formatInput(field?.value),
        column: 'printed' as const,
      })),
      doubtfulNames,
      amount: formatInput(serving?.value ?? 100, eatenUnit),
      slot,
    },
  });
}
