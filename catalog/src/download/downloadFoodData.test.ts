import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { omit, pick } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { type DownloadEvent, downloadFoodData, USDA_ARCHIVE_NAMES } from './downloadFoodData';
import { listFoodDataFiles, readSourceFoods } from '../importing/readSourceFoods';
import type { SourceFood } from '../importing/sourceFood';
import { createTemporaryDirectory } from '../test/fixtures';
import { OFFICIAL_FILES, OPEN_FOOD_FACTS_FILE_NAME } from '../test/officialFiles';

/** Serves `files` on loopback, downloads them, and returns the events. */
async function downloadFixtures(files: Record<string, Uint8Array>, outputDirectory: string) {
  const server = createServer((request, response) => {
    const file = files[request.url!.slice(1)];
    response.statusCode = file ? 200 : 404;
    response.end(file);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const events: DownloadEvent[] = [];
  try {
    await downloadFoodData({
      usdaBaseUrl: baseUrl,
      openFoodFactsUrl: baseUrl + OPEN_FOOD_FACTS_FILE_NAME,
      outputDirectory,
      onEvent: (event) => events.push(event),
    });
    return events;
  } finally {
    server.close();
  }
}

describe('a complete download', () => {
  const outputDirectory = createTemporaryDirectory();
  const foodsById: Record<string, SourceFood> = {};
  let events: DownloadEvent[];

  beforeAll(async () => {
    events = await downloadFixtures(OFFICIAL_FILES, outputDirectory);
    for (const filePath of listFoodDataFiles(outputDirectory)) {
      for await (const food of readSourceFoods(filePath)) foodsById[food.id] = food;
    }
  });

  it('leaves only the three data files', () => {
    expect(readdirSync(outputDirectory)).toEqual([
      'open-food-facts-ru.jsonl.gz',
      'usda-branded.jsonl.gz',
      'usda-generic.jsonl.gz',
    ]);
  });

  it('reports the received and total bytes', () => {
    const fileName = USDA_ARCHIVE_NAMES.branded;
    const byteCount = OFFICIAL_FILES[fileName]!.length;

    expect(events).toContainEqual({
      type: 'progress',
      fileName,
      receivedBytes: byteCount,
      totalBytes: byteCount,
    });
  });

  it('converts an SR Legacy food', () => {
    expect(foodsById['fdc:1']).toMatchObject({
      source: 'sr_legacy',
      category: 'Fruits and Fruit Juices',
      per100: { kcal: 57, carbsGrams: 15, fiberGrams: 3.1, sugarGrams: null },
      portions: [
        { label: '1 medium (3" dia)', amount: 178 },
        { label: '0.5 cup, sliced', amount: 70 },
      ],
    });
  });

  it('converts a survey food, whose nutrients are identified by number', () => {
    expect(foodsById['fdc:2']).toMatchObject({
      per100: { kcal: 61 },
      portions: [{ label: '1 cup', amount: 244 }],
    });
  });

  it('takes the specific Atwater energy of a foundation food that has no other', () => {
    expect(foodsById['fdc:3']?.per100.kcal).toBe(379);
  });

  it('keeps the figures of a product per 100 g, and its serving as a portion', () => {
    expect(foodsById['fdc:6']).toMatchObject({
      per100: { kcal: 400 },
      portions: [{ label: '1 bar', amount: 40 }],
    });
  });

  it('restores the leading zero of a barcode', () => {
    expect(foodsById['fdc:7']?.barcodes).toEqual(['0042100005264']);
  });

  it('converts a product of Open Food Facts', () => {
    expect(foodsById['off:4600000000015']).toMatchObject({
      name: 'Кефир "Утро',
      brand: 'Луг',
      unit: 'ml',
      per100: { kcal: 50, sodiumMilligrams: 50 },
      portions: [{ amount: 200 }],
    });
  });

  it.each([
    ['only kilojoules are stated', 'off:4600000000022'],
    ['the kcal field holds kilojoules', 'off:4600000000039'],
  ])('computes kcal when %s', (_, id) => {
    expect(foodsById[id]?.per100.kcal).toBeCloseTo(350, 0);
  });

  it.each([
    ['a laboratory sample', 'fdc:4'],
    ['an earlier revision of a label', 'fdc:5'],
    ['energy that disagrees with the macros', 'off:4600000000046'],
    ['a product without figures', 'off:4600000000053'],
    ['a product that is not sold in Russia', 'off:3000000000014'],
  ])('leaves out %s', (_, id) => {
    expect(foodsById).not.toHaveProperty([id]);
  });
});

describe('a failed download', () => {
  it('names the address and the HTTP status', async () => {
    await expect(downloadFixtures({}, createTemporaryDirectory())).rejects.toThrow(/sr_legacy.*HTTP 404/);
  });

  it.each([
    [USDA_ARCHIVE_NAMES.survey, []],
    [OPEN_FOOD_FACTS_FILE_NAME, ['usda-branded.jsonl.gz', 'usda-generic.jsonl.gz']],
  ])('keeps only whole files when %s is truncated', async (fileName, expectedFileNames) => {
    const outputDirectory = createTemporaryDirectory();
    const files = { ...OFFICIAL_FILES, [fileName]: OFFICIAL_FILES[fileName]!.subarray(0, -30) };

    await expect(downloadFixtures(files, outputDirectory)).rejects.toThrow(fileName);

    expect(readdirSync(outputDirectory)).toEqual(expectedFileNames);
  });

  it('continues with the missing file on the next run', async () => {
    const outputDirectory = createTemporaryDirectory();
    await expect(
      downloadFixtures(omit(OFFICIAL_FILES, [OPEN_FOOD_FACTS_FILE_NAME]), outputDirectory),
    ).rejects.toThrow(/404/);

    const events = await downloadFixtures(pick(OFFICIAL_FILES, [OPEN_FOOD_FACTS_FILE_NAME]), outputDirectory);

    expect(events.at(-1)).toEqual({ type: 'written', fileName: 'open-food-facts-ru.jsonl.gz', foodCount: 3 });
  });
});
