import { escapeRegExp } from 'es-toolkit';

import type { MealContext } from '../mealContext';

/** Removes the commas from each own food's name in `text`, so that "Pancakes, protein" is not a list of two foods. */
export function joinOwnNames(text: string, { personalFoods, locale }: MealContext): string {
  return personalFoods
    .filter(({ food }) => food.source !== 'catalog')
    .map(({ food }) => food.name[locale])
    .filter((name) => name.includes(', '))
    .reduce(
      (joinedText, name) =>
        joinedText.replaceAll(new RegExp(escapeRegExp(name), 'gi'), (match) => match.replaceAll(', ', ' ')),
      text,
    );
}
