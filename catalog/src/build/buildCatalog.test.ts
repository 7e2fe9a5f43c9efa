import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { assertStoreCatalog, buildCatalog, describeCatalog } from './buildCatalog';
import {
  createFoodRecord,
  createSourceFood,
  createTemporaryDirectory,
  writeFoodData,
  writeRecords,
} from '../test/fixtures';

const TOFU = createFoodRecord('Tofu', 'Тофу');
const PRODUCT = createSourceFood('fdc:1', 'Smoked Tofu');

function createOptions() {
  return {
    recordsDirectory: writeRecords({ foods: [TOFU] }),
    foodDataDirectory: null,
    outputDirectory: createTemporaryDirectory(),
  };
}

describe('buildCatalog', () => {
  it('skips the build when no input changed', async () => {
    const options = createOptions();
    const { manifest } = await buildCatalog(options);

    expect(await buildCatalog(options)).toMatchObject({ manifest, wasUpToDate: true });
  });

  it('builds a new version when food data is added', async () => {
    const options = createOptions();
    const first = await buildCatalog(options);

    const second = await buildCatalog({ ...options, foodDataDirectory: writeFoodData([PRODUCT]) });

    expect(second.manifest.version).not.toBe(first.manifest.version);
    expect(second.manifest.foodCount).toBe(first.manifest.foodCount + 1);
  });

  it('keeps the previous files when a record is invalid', async () => {
    const options = createOptions();
    const { manifest } = await buildCatalog(options);
    const recordsDirectory = writeRecords({ foods: [{ ...TOFU, art: 'unknown' }] });

    await expect(buildCatalog({ ...options, recordsDirectory })).rejects.toThrow(/sample\.yaml: tofu: art/);

    expect(readdirSync(options.outputDirectory)).toEqual(['catalog.db', 'manifest.json']);
    expect(JSON.parse(readFileSync(path.join(options.outputDirectory, 'manifest.json'), 'utf8'))).toEqual(
      manifest,
    );
  });

  it('names the line of invalid food data', async () => {
    const foodDataDirectory = writeFoodData([PRODUCT, { id: 'fdc:2' }]);

    await expect(buildCatalog({ ...createOptions(), foodDataDirectory })).rejects.toThrow(
      /foods\.jsonl, line 2/,
    );
  });

  it('rejects a truncated food data file', async () => {
    const foodDataDirectory = createTemporaryDirectory();
    writeFileSync(
      path.join(foodDataDirectory, 'foods.jsonl.gz'),
      gzipSync(JSON.stringify(PRODUCT)).subarray(0, 40),
    );

    await expect(buildCatalog({ ...createOptions(), foodDataDirectory })).rejects.toThrow(
      /unexpected end of file/,
    );
  });
});

describe('assertStoreCatalog', () => {
  it('refuses 50,000 foods', () => {
    expect(() => assertStoreCatalog({ version: 'a', foodCount: 50_000 })).toThrow(/catalog:download/);
  });

  it('accepts 50,001 foods', () => {
    expect(() => assertStoreCatalog({ version: 'a', foodCount: 50_001 })).not.toThrow();
  });
});

describe('describeCatalog', () => {
  it('tells a plain clone its count and how to get the rest', () => {
    expect(describeCatalog({ version: 'a', foodCount: 10_800 })).toMatch(
      /10,800 foods.*npm run catalog:download/,
    );
  });
});
