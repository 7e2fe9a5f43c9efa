import { MEAL_SLOTS } from '@dayring/core/diary/mealSlot';
import { PORTION_UNITS, portionSchema } from '@dayring/core/food/amount';
import { dietSchema } from '@dayring/core/food/diet';
import { FOOD_ART_NAMES } from '@dayring/core/food/foodArt';
import { nutrientsSchema } from '@dayring/core/food/nutrients';
import { z } from 'zod';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be kebab-case');
const textSchema = z.string().trim().min(1);
const artSchema = z.enum(FOOD_ART_NAMES, 'must be one of FOOD_ART_NAMES');

const translatedTextSchema = z.strictObject({
  en: textSchema.regex(/^[^а-яё]*$/i, 'must not contain Cyrillic letters'),
  ru: textSchema.regex(/[а-яё]/i, 'must be translated into Russian'),
});

/** Grams by unit. A record schema keeps the order of the keys, and the first is the usual portion. */
const portionsSchema = z
  .record(z.string(), z.number())
  .transform((gramsByUnit) => Object.entries(gramsByUnit).map(([unit, grams]) => ({ unit, grams })))
  .pipe(z.array(portionSchema.extend({ unit: z.string().pipe(z.enum(PORTION_UNITS)) })).min(1));

const ingredientsSchema = z
  .record(idSchema, z.number().positive())
  .transform((gramsById) => Object.entries(gramsById).map(([foodId, grams]) => ({ foodId, grams })))
  .refine((ingredients) => ingredients.length > 0, 'must not be empty');

const everydayFields = {
  id: idSchema,
  name: translatedTextSchema,
  /** An alias that equals a query says that this record is what people mean by the query. */
  aliases: z
    .strictObject({ en: z.array(textSchema).default([]), ru: z.array(textSchema).default([]) })
    .prefault({}),
  portions: portionsSchema,
  art: artSchema,
  /** 100 is the most often logged. */
  popularity: z.int().min(1).max(100),
  liquid: z.boolean().default(false),
  /** Per 100 g. Only the energy check reads it. */
  alcoholGrams: z.number().min(0).max(100).optional(),
};

export const foodRecordSchema = z
  .strictObject({
    ...everydayFields,
    diet: dietSchema,
    usda: z
      .string()
      .regex(/^\d{5}$/, 'must be a five-digit NDB number')
      .optional(),
    per100: nutrientsSchema.strict().optional(),
    /** The sugar alcohols in 100 g. Only the energy check reads it. */
    polyolGrams: z.number().min(0).max(100).optional(),
    /** Where the figures of `per100` come from. */
    source: textSchema.optional(),
  })
  .refine(
    (food) => (food.usda === undefined) !== (food.per100 === undefined),
    'must have either usda or per100',
  )
  .refine((food) => food.per100 === undefined || food.source !== undefined, 'must have a source for per100');
export type FoodRecord = z.infer<typeof foodRecordSchema>;

export const dishRecordSchema = z.strictObject({
  ...everydayFields,
  ingredients: ingredientsSchema,
  /** The weight after cooking. */
  yieldGrams: z.number().positive(),
});
export type DishRecord = z.infer<typeof dishRecordSchema>;

export const recipeRecordSchema = z.strictObject({
  id: idSchema,
  title: translatedTextSchema,
  description: translatedTextSchema,
  sourceUrl: z.url({ protocol: /^https$/ }),
  servings: z.int().positive(),
  minutes: z.int().positive(),
  slots: z.array(z.enum(MEAL_SLOTS)).min(1),
  art: artSchema,
  /** The energy of a serving as the source states it. Only the checker reads it. */
  sourceKcal: z.number().positive().optional(),
  /** For the whole recipe. */
  ingredients: ingredientsSchema,
});
export type RecipeRecord = z.infer<typeof recipeRecordSchema>;
