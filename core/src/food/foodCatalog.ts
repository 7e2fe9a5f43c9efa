import { normalizeBarcode } from './barcode';
import type { CatalogDatabase } from './catalogDatabase';
import type { Food } from './food';
import type { Recipe } from '../recipes/recipe';
import {
  type CatalogStatistics,
  decodeEverydayFood,
  decodeImportedFood,
  type EverydayFoodRow,
  type ImportedFoodRow,
  SELECT_IMPORTED_FOODS,
} from './search/catalogRows';
import { findMatches, type FoodMatch, type SearchOptions } from './search/findMatches';
import { findNames, type NameMatch, type NameOptions } from './search/findNames';

/** The read-only food and recipe catalogue. The phone, the browser preview and the server share this code. */
export interface FoodCatalog {
  /** Searches as the user types: personal foods first, then everyday, generic and branded foods. */
  searchFoods(query: string, options: SearchOptions): Promise<Food[]>;
  /** Finds the foods that a finished `phrase` names, best first. "ham" does not match "hamburger" here. */
  matchFoods(phrase: string, options: SearchOptions): Promise<FoodMatch[]>;
  /** Finds the personal, everyday and generic names within a longer description. Each has the word at `requiredIndex`. */
  findNames(words: readonly string[], requiredIndex: number, options: NameOptions): Promise<NameMatch[]>;
  /** Returns the foods in the order of `ids`, and leaves out the ids that the catalogue lacks. */
  getFoods(ids: readonly string[]): Promise<Food[]>;
  /** Returns null when `code` is invalid or unknown. The food's `barcode` is the normalized `code`. */
  findFoodByBarcode(code: string): Promise<Food | null>;
  listRecipes(): Promise<Recipe[]>;
  getStatistics(): Promise<CatalogStatistics>;
}

const IMPORTED_FOOD_ID = /^[a-z]+:(\d+)$/;

export function createFoodCatalog(database: CatalogDatabase): FoodCatalog {
  return {
    async searchFoods(query, options) {
      const matches = await findMatches(database, query, 'typing', options);
      return matches.map((match) => match.food);
    },

    matchFoods: (phrase, options) => findMatches(database, phrase, 'finished', options),

    findNames: (words, requiredIndex, options) => findNames(database, words, requiredIndex, options),

    async getFoods(ids) {
      const importedNumbers = ids.flatMap((id) => IMPORTED_FOOD_ID.exec(id)?.[1] ?? []).map(Number);
      const [everydayRows, importedRows] = await Promise.all([
        database.selectRows<Pick<EverydayFoodRow, 'food'>>(
          'SELECT food FROM everyday_foods WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(ids)],
        ),
        database.selectRows<ImportedFoodRow>(
          `${SELECT_IMPORTED_FOODS} WHERE food.number IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(importedNumbers)],
        ),
      ]);
      const foods = [...everydayRows.map(decodeEverydayFood), ...importedRows.map(decodeImportedFood)];
      const foodsById = new Map(foods.map((food) => [food.id, food]));
      return ids.flatMap((id) => foodsById.get(id) ?? []);
    },

    async findFoodByBarcode(code) {
      const barcode = normalizeBarcode(code);
      if (barcode === null) return null;
      const [row] = await database.selectRows<ImportedFoodRow>(
        `${SELECT_IMPORTED_FOODS}
          WHERE food.position = (SELECT position FROM barcodes WHERE code = CAST(? AS INTEGER))`,
        [barcode],
      );
      return row === undefined ? null : { ...decodeImportedFood(row), barcode };
    },

    async listRecipes() {
      const rows = await database.selectRows<{ recipe: string }>(
        'SELECT recipe FROM recipes ORDER BY rowid',
        [],
      );
      return rows.map((row) => JSON.parse(row.recipe));
    },

    async getStatistics() {
      const [row] = await database.selectRows<{ statistics: string }>('SELECT statistics FROM metadata', []);
      if (row === undefined) throw new Error('the metadata table of the catalogue is empty');
      return JSON.parse(row.statistics);
    },
  };
}
