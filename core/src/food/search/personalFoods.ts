import { intersection, uniq } from 'es-toolkit';

import type { QueryTerm } from './parseQuery';
import { createFoodPhrases, listIndexTerms, type Phrase } from './phrase';
import type { Food } from '../food';

/** A food that the user created or has logged. */
export interface PersonalFood {
  food: Food;
  useCount: number;
}

export interface IndexedFood extends PersonalFood {
  phrases: Phrase[];
}

/** An inverted index of the user's foods, so that a keystroke costs little however many there are. */
export interface PersonalIndex {
  foodsById: ReadonlyMap<string, IndexedFood>;
  /** Returns the words and stems that begin with `prefix`. */
  listWords(prefix: string): string[];
  /** Returns the foods that have every required term: matches of a whole word first, then the most used. */
  findFoods(terms: readonly QueryTerm[]): IndexedFood[];
}

const phrasesByFood = new WeakMap<Food, Phrase[]>();
const indexesByList = new WeakMap<readonly PersonalFood[], PersonalIndex>();

function getPhrases(food: Food): Phrase[] {
  const phrases =
    phrasesByFood.get(food) ?? createFoodPhrases(uniq([food.name.en, food.name.ru]), food.brand);
  phrasesByFood.set(food, phrases);
  return phrases;
}

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group === undefined) groups.set(key, [item]);
  else group.push(item);
}

function createPersonalIndex(personalFoods: readonly PersonalFood[]): PersonalIndex {
  const foodsById = new Map<string, IndexedFood>();
  const foodsByWord = new Map<string, IndexedFood[]>();
  const wordsByInitial = new Map<string, string[]>();
  for (const { food, useCount } of personalFoods) {
    const indexedFood = { food, useCount, phrases: getPhrases(food) };
    foodsById.set(food.id, indexedFood);
    for (const word of listIndexTerms(indexedFood.phrases)) appendToGroup(foodsByWord, word, indexedFood);
  }
  for (const word of foodsByWord.keys()) appendToGroup(wordsByInitial, word.charAt(0), word);

  function listWords(prefix: string): string[] {
    return wordsByInitial.get(prefix.charAt(0))?.filter((word) => word.startsWith(prefix)) ?? [];
  }

  function listFoodsByUse(words: string[]): IndexedFood[] {
    return words
      .flatMap((word) => foodsByWord.get(word) ?? [])
      .sort((first, second) => second.useCount - first.useCount);
  }

  function findFoodsWithTerm({ strengthsByStem, prefix }: QueryTerm): IndexedFood[] {
    const completions = prefix === null ? [] : listWords(prefix);
    return uniq([...listFoodsByUse([...strengthsByStem.keys()]), ...listFoodsByUse(completions)]);
  }

  function findFoods(terms: readonly QueryTerm[]): IndexedFood[] {
    const [firstFoods = [], ...otherFoods] = terms.filter((term) => !term.isOptional).map(findFoodsWithTerm);
    return otherFoods.reduce((commonFoods, foods) => intersection(commonFoods, foods), firstFoods);
  }

  return { foodsById, listWords, findFoods };
}

/** The index is cached by the identity of `personalFoods`, and a food's words by the identity of the food. */
export function getPersonalIndex(personalFoods: readonly PersonalFood[]): PersonalIndex {
  const index = indexesByList.get(personalFoods) ?? createPersonalIndex(personalFoods);
  indexesByList.set(personalFoods, index);
  return index;
}
