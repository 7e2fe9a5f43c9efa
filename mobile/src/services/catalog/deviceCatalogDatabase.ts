import catalogAssetId from '@dayring/catalog/output/catalog.db';
import type { CatalogDatabase, SqlValue } from '@dayring/core/food/catalogDatabase';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Reads the bundled catalogue through expo-sqlite. The file never enters the JavaScript heap. */
export function createDeviceCatalogDatabase(): CatalogDatabase {
  let connection: Promise<SQLiteDatabase> | null = null;

  return {
    async selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      connection ??= openCatalog().catch((error: unknown) => {
        // The next query tries again, for instance after the user has freed some storage.
        connection = null;
        throw error;
      });
      return (await connection).getAllAsync<Row>(sql, parameters);
    },
  };
}

async function openCatalog(): Promise<SQLiteDatabase> {
  const asset = Asset.fromModule(catalogAssetId);
  // The cache directory is left out of device backups, and the copy can always be made again.
  const directory = new Directory(Paths.cache, 'catalog');
  const databaseFile = new File(directory, `${asset.hash}.db`);
  if (!databaseFile.exists) await installCatalog(asset, directory, databaseFile);
  return openDatabaseAsync(databaseFile.name, {}, directory.uri);
}

/** Replaces any earlier version. The final name appears only once the copy is complete. */
async function installCatalog(asset: Asset, directory: Directory, databaseFile: File): Promise<void> {
  if (directory.exists) directory.delete();
  directory.create();

  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync`);

  // Android unpacks the asset into the cache, where a second copy would stay after every update.
  if (localUri.startsWith(Paths.cache.uri)) return new File(localUri).move(databaseFile);

  const partialFile = new File(directory, 'partial.db');
  await new File(localUri).copy(partialFile);
  await partialFile.move(databaseFile);
}
