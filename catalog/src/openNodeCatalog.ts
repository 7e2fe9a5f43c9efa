import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { CatalogDatabase, SqlValue } from '@dayring/core/food/catalogDatabase';
import { createFoodCatalog, type FoodCatalog } from '@dayring/core/food/foodCatalog';
import { memoize } from 'es-toolkit';
import Database from 'libsql';

export type NodeDatabase = CatalogDatabase & { close(): void };
export type NodeCatalog = FoodCatalog & { close(): void };

export function openNodeDatabase(databasePath: string): NodeDatabase {
  if (!existsSync(databasePath)) {
    throw new Error(`databasePath "${databasePath}" does not exist: run "npm run catalog:build"`);
  }
  // libsql ignores the readonly option, but honours the mode of a file URI.
  const connection = new Database(`${pathToFileURL(databasePath).href}?mode=ro`);
  const prepareStatement = memoize((sql: string) => connection.prepare(sql));
  return {
    selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      prepareStatement(sql).all(parameters) as Row[],
    close: () => connection.close(),
  };
}

/** Opens the catalogue for the server, tests and benchmarks. */
export function openNodeCatalog(databasePath: string): NodeCatalog {
  const database = openNodeDatabase(databasePath);
  return { ...createFoodCatalog(database), close: database.close };
}
