import type { CatalogStatistics } from '@dayring/core/food/search/catalogRows';
import type { Recipe } from '@dayring/core/recipes/recipe';
import { mapValues } from 'es-toolkit';
import Database from 'libsql';

import { insertRows } from './insertRows';
import { SCHEMA } from './schema';
import { writeEverydayFoods } from './writeEverydayFoods';
import { writeImportedFoods } from './writeImportedFoods';
import { writeVocabulary } from './writeVocabulary';
import { createArtClassifier } from '../importing/artClassifier';
import type { ImportedFood } from '../importing/importedFood';
import type { EverydayFood } from '../records/resolveFoods';

export interface CatalogContent {
  everydayFoods: readonly EverydayFood[];
  /** Best first. */
  importedFoods: readonly ImportedFood[];
  recipes: readonly Recipe[];
}

/** Creates the SQLite file at `databasePath`, which must not exist. */
export function writeDatabase(
  databasePath: string,
  { everydayFoods, importedFoods, recipes }: CatalogContent,
): CatalogStatistics {
  const database = new Database(databasePath);
  try {
    // A failed build is discarded, so it needs no journal.
    database.exec(
      `PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -65536; BEGIN; ${SCHEMA}`,
    );
    const entries = {
      everyday: writeEverydayFoods(database, everydayFoods),
      ...writeImportedFoods(database, importedFoods, createArtClassifier(everydayFoods)),
    };
    writeVocabulary(
      database,
      [...entries.everyday, ...entries.usdaGeneric],
      [...entries.usdaBranded, ...entries.openFoodFacts],
    );

    const statistics: CatalogStatistics = {
      foodCount: everydayFoods.length + importedFoods.length,
      recipeCount: recipes.length,
      foodCountsBySource: mapValues(entries, (sourceEntries) => sourceEntries.length),
    };
    const recipeRows = recipes.map((recipe) => [JSON.stringify(recipe)]);
    insertRows(database, 'recipes', recipeRows);
    insertRows(database, 'metadata', [[JSON.stringify(statistics)]]);
    database.exec('COMMIT; VACUUM');
    return statistics;
  } finally {
    database.close();
  }
}
