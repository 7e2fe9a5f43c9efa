import path from 'node:path';

import { LOCALES } from '@dayring/core/language/locale';
import { foldCase } from '@dayring/core/language/normalizeText';

import { type Located, readRecordFiles, type RecordProblem } from './readRecordFiles';
import { dishRecordSchema, foodRecordSchema, recipeRecordSchema } from './recordSchemas';
import { type EverydayFood, resolveDishes, resolveFoods } from './resolveFoods';
import { type ResolvedRecipe, resolveRecipes } from './resolveRecipes';
import type { StandardReferenceFood } from '../usda/readStandardReference';

export interface LoadedRecords {
  everydayFoods: EverydayFood[];
  recipes: ResolvedRecipe[];
  problems: RecordProblem[];
}

function findDuplicates<Fields extends { id: string }>(
  records: readonly Located<Fields>[],
  fieldName: string,
  getValue: (record: Fields) => string,
): RecordProblem[] {
  const firstRecordsByValue = new Map<string, Located<Fields>>();
  return records.flatMap((record) => {
    const value = getValue(record);
    const firstRecord = firstRecordsByValue.get(foldCase(value));
    if (firstRecord === undefined) {
      firstRecordsByValue.set(foldCase(value), record);
      return [];
    }
    const message = `${fieldName}: "${value}" duplicates ${firstRecord.id} in ${path.basename(firstRecord.filePath)}`;
    return [{ filePath: record.filePath, id: record.id, message }];
  });
}

/** Reads, checks and computes the foods, dishes and recipes under `recordsDirectory`. */
export function loadRecords(
  recordsDirectory: string,
  standardReference: ReadonlyMap<string, StandardReferenceFood>,
): LoadedRecords {
  const problems: RecordProblem[] = [];
  const foodRecords = readRecordFiles(path.join(recordsDirectory, 'foods'), foodRecordSchema, problems);
  const dishRecords = readRecordFiles(path.join(recordsDirectory, 'dishes'), dishRecordSchema, problems);
  const recipeRecords = readRecordFiles(path.join(recordsDirectory, 'recipes'), recipeRecordSchema, problems);

  const everydayRecords = [...foodRecords, ...dishRecords];
  problems.push(
    ...findDuplicates(everydayRecords, 'id', ({ id }) => id),
    ...LOCALES.flatMap((locale) =>
      findDuplicates(everydayRecords, `name.${locale}`, ({ name }) => name[locale]),
    ),
    ...findDuplicates(recipeRecords, 'id', ({ id }) => id),
    ...findDuplicates(recipeRecords, 'sourceUrl', ({ sourceUrl }) => sourceUrl),
    ...LOCALES.flatMap((locale) =>
      findDuplicates(recipeRecords, `title.${locale}`, ({ title }) => title[locale]),
    ),
  );

  const foodsById = resolveDishes(
    dishRecords,
    resolveFoods(foodRecords, standardReference, problems),
    problems,
  );
  const recipes = resolveRecipes(recipeRecords, foodsById, problems);
  return { everydayFoods: [...foodsById.values()], recipes, problems };
}
