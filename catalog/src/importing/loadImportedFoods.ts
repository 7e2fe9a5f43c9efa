import {
  type ImportedFood,
  importSourceFood,
  importStandardReferenceFood,
  isUsableFood,
} from './importedFood';
import { mergeDuplicates, removeEverydayNamesakes } from './mergeDuplicates';
import { readSourceFoods } from './readSourceFoods';
import type { EverydayFood } from '../records/resolveFoods';
import type { StandardReferenceFood } from '../usda/readStandardReference';

/** Search reads only the first matches of a source, so short names go first, and then the larger brands. */
function sortBestFirst(foods: readonly ImportedFood[]): ImportedFood[] {
  const brandSizes = new Map<string | undefined, number>();
  for (const { brand } of foods) {
    if (brand !== undefined) brandSizes.set(brand, (brandSizes.get(brand) ?? 0) + 1);
  }
  return foods
    .map((food) => ({
      food,
      wordCount: food.namePhrase.words.length,
      brandSize: brandSizes.get(food.brand) ?? 0,
    }))
    .sort((first, second) => first.wordCount - second.wordCount || second.brandSize - first.brandSize)
    .map(({ food }) => food);
}

/**
 * Returns the foods of SR28 and of `foodDataFiles`, tidied, without duplicates and best first.
 * SR28 is read first, so its foods have the same ids in a plain clone's catalogue and in the full one.
 */
export async function loadImportedFoods(
  standardReference: Iterable<StandardReferenceFood>,
  foodDataFiles: readonly string[],
  everydayFoods: readonly EverydayFood[],
): Promise<ImportedFood[]> {
  const foods = Array.from(standardReference, importStandardReferenceFood);
  for (const filePath of foodDataFiles) {
    for await (const sourceFood of readSourceFoods(filePath)) foods.push(importSourceFood(sourceFood));
  }
  return sortBestFirst(removeEverydayNamesakes(mergeDuplicates(foods.filter(isUsableFood)), everydayFoods));
}
