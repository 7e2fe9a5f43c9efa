import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceCatalogDatabase } from './deviceCatalogDatabase';

jest.mock('@dayring/catalog/output/catalog.db', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ getAllAsync: async () => [{ name: 'Egg' }] })),
}));

function bundleCatalog(hash: string, directory = Paths.document) {
  const bundledFile = new File(directory, `bundled-${hash}.db`);
  bundledFile.create({ overwrite: true, intermediates: true });
  const asset = { hash, downloadAsync: async () => ({ localUri: bundledFile.uri }) };
  jest.mocked(Asset.fromModule).mockReturnValue(asset as unknown as Asset);
  return bundledFile;
}

it('replaces the copy of an earlier catalogue', async () => {
  bundleCatalog('old');
  await createDeviceCatalogDatabase().selectRows('SELECT 1', []);
  bundleCatalog('new');

  await createDeviceCatalogDatabase().selectRows('SELECT 1', []);

  expect(new Directory(Paths.cache, 'catalog').list().map(({ name }) => name)).toEqual(['new.db']);
});

it('leaves no second copy of an asset that was unpacked into the cache', async () => {
  const unpackedFile = bundleCatalog('unpacked', Paths.cache);

  await createDeviceCatalogDatabase().selectRows('SELECT 1', []);

  expect(unpackedFile.exists).toBe(false);
});

it('opens again after a failure', async () => {
  bundleCatalog('current');
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk is full'));
  const database = createDeviceCatalogDatabase();
  await expect(database.selectRows('SELECT 1', [])).rejects.toThrow('disk is full');

  expect(await database.selectRows('SELECT 1', [])).toEqual([{ name: 'Egg' }]);
});
