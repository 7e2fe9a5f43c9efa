import { z } from 'zod';

/** From the least to the most restrictive. */
export const DIETS = ['omni', 'vegetarian', 'vegan'] as const;
export const dietSchema = z.enum(DIETS);
export type Diet = z.infer<typeof dietSchema>;

/** `foodDiet` is the most restrictive diet that allows the food. */
export function isAllowedInDiet(foodDiet: Diet, userDiet: Diet): boolean {
  return DIETS.indexOf(foodDiet) >= DIETS.indexOf(userDiet);
}
