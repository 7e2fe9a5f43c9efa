import { uniq } from 'es-toolkit';

import type { QueryTerm } from './parseQuery';
import { createFoodPhrases, listIndexTerms, type Phrase } from './phrase';
import type { Food } from '../food';

/** A food that the user created or has logged. */
export interface PersonalFood {
  food: Food;
  useCount: number;
}

interface IndexedFood {
  food: Food;
  phrases: Phrase[];
  /** The food's words and stems, each between spaces. */
  indexText: string;
}

const indexedFoods = new WeakMap<Food, IndexedFood>();

function getIndexedFood(food: Food): IndexedFood {
  let indexedFood = indexedFoods.get(food);
  if (indexedFood === undefined) {
    const phrases = createFoodPhrases(uniq([food.name.en, food.name.ru]), food.brand);
    indexedFood = { food, phrases, indexText: ` ${listIndexTerms(phrases).join(' ')} ` };
    indexedFoods.set(food, indexedFood);
  }
  return indexedFood;
}

/** Returns the foods that have every required term. A food's words are cached by the identity of its object. */
export function filterPersonalFoods(
  personalFoods: readonly PersonalFood[],
  terms: readonly QueryTerm[],
): IndexedFood[] {
  let candidates = personalFoods.map(({ food }) => getIndexedFood(food));
  for (const { prefix, strengthsByStem, isOptional } of terms) {
    if (isOptional) continue;
    const substrings = [...strengthsByStem.keys()].map((stem) => ` ${stem} `);
    if (prefix !== null) substrings.push(` ${prefix}`);
    candidates = candidates.filter(({ indexText }) =>
      substrings.some((substring) => indexText.includes(substring)),
    );
  }
  return candidates;
}

/** Returns the words of `personalFoods` that begin with `prefix`. */
export function listPersonalWords(personalFoods: readonly PersonalFood[], prefix: string): string[] {
  const words = personalFoods
    .map(({ food }) => getIndexedFood(food).indexText)
    .filter((indexText) => indexText.includes(` ${prefix}`))
    .flatMap((indexText) => indexText.split(' '));
  return uniq(words.filter((word) => word.startsWith(prefix)));
}
