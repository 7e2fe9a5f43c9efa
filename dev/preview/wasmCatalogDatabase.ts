import catalogAssetId from '@dayring/catalog/output/catalog.db';
import type { CatalogDatabase, SqlValue } from '@dayring/core/food/catalogDatabase';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';

declare global {
  /** Defined in public/index.html, because Metro cannot bundle sqlite-wasm. */
  function loadSqlite(): Promise<Sqlite3Static>;
}

/** Stands in for expo-sqlite, whose web build has no FTS5. */
export function createWasmCatalogDatabase(): CatalogDatabase {
  const getDatabase = once(openDatabase);
  return {
    async selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const database = await getDatabase();
      return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[];
    },
  };
}

async function openDatabase(): Promise<Database> {
  const [{ oo1, capi, wasm }, response] = await Promise.all([
    loadSqlite(),
    fetch(Asset.fromModule(catalogAssetId).uri),
  ]);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const database = new oo1.DB();
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      pointer,
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_READONLY,
    ),
  );
  return database;
}
