import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { convertBrandedArchive } from './convertBrandedArchive';
import { convertGenericArchive } from './convertGenericArchive';
import { convertOpenFoodFacts } from './convertOpenFoodFacts';
import { type CsvArchive, openCsvArchive } from './csvArchive';
import { createDownloadStream, type DownloadProgress } from './downloadStream';
import { CatalogError } from '../catalogError';
import type { SourceFood } from '../importing/sourceFood';
import { readGzipLines } from '../readLines';

export const USDA_ARCHIVE_NAMES = {
  srLegacy: 'FoodData_Central_sr_legacy_food_csv_2018-04.zip',
  survey: 'FoodData_Central_survey_food_csv_2024-10-31.zip',
  foundation: 'FoodData_Central_foundation_food_csv_2024-10-31.zip',
  branded: 'FoodData_Central_branded_food_csv_2024-10-31.zip',
};

export type DownloadEvent =
  | ({ type: 'progress'; fileName: string } & DownloadProgress)
  | { type: 'converting'; fileName: string }
  | { type: 'written'; fileName: string; foodCount: number }
  | { type: 'skipped'; fileName: string };

export interface DownloadOptions {
  /** The address of the directory that has the archives, with a trailing slash. */
  usdaBaseUrl: string;
  openFoodFactsUrl: string;
  outputDirectory: string;
  onEvent(event: DownloadEvent): void;
}

type Foods = AsyncIterable<SourceFood>;

/** Runs `convert` on the body of `url`, and names `url` in any failure. */
async function* convertDownload(
  url: string,
  options: DownloadOptions,
  convert: (body: Readable) => Foods,
): Foods {
  const fileName = path.posix.basename(url);
  try {
    yield* convert(
      createDownloadStream(url, (progress) => options.onEvent({ type: 'progress', fileName, ...progress })),
    );
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const reason = error.cause instanceof Error ? `${error.message} (${error.cause.message})` : error.message;
    throw new CatalogError(`Could not read ${url}: ${reason}. Run the command again to continue.`, {
      cause: error,
    });
  }
}

/** A ZIP file has its table of contents at the end, so it is saved to disk and read from there. */
function readUsdaArchive(
  archiveName: string,
  convert: (archive: CsvArchive) => Foods,
  options: DownloadOptions,
): Foods {
  const archivePath = path.join(options.outputDirectory, `${archiveName}.part`);
  return convertDownload(new URL(archiveName, options.usdaBaseUrl).href, options, async function* (body) {
    let archive: CsvArchive | undefined;
    try {
      await pipeline(body, createWriteStream(archivePath));
      options.onEvent({ type: 'converting', fileName: archiveName });
      archive = await openCsvArchive(archivePath);
      yield* convert(archive);
    } finally {
      archive?.close();
      await rm(archivePath, { force: true });
    }
  });
}

async function* readGenericFoods(options: DownloadOptions): Foods {
  const { srLegacy, survey, foundation } = USDA_ARCHIVE_NAMES;
  for (const archiveName of [srLegacy, survey, foundation])
    yield* readUsdaArchive(archiveName, convertGenericArchive, options);
}

function readOpenFoodFacts(options: DownloadOptions): Foods {
  return convertDownload(options.openFoodFactsUrl, options, (body) =>
    convertOpenFoodFacts(readGzipLines(body)),
  );
}

/** The file gets its name only when it is whole, so the build never reads half a download. */
async function writeFoodFile(
  fileName: string,
  foods: Foods,
  { outputDirectory, onEvent }: DownloadOptions,
): Promise<void> {
  const filePath = path.join(outputDirectory, fileName);
  if (existsSync(filePath)) {
    onEvent({ type: 'skipped', fileName });
    return;
  }

  let foodCount = 0;
  async function* formatLines(): AsyncGenerator<string> {
    for await (const food of foods) {
      foodCount++;
      yield `${JSON.stringify(food)}\n`;
    }
    if (foodCount === 0) throw new CatalogError(`The source of ${fileName} has no usable food.`);
  }
  const temporaryPath = `${filePath}.part`;
  try {
    await pipeline(formatLines, createGzip(), createWriteStream(temporaryPath));
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  onEvent({ type: 'written', fileName, foodCount });
}

/** Writes the three food data files into `outputDirectory`, except those that an earlier run finished. */
export async function downloadFoodData(options: DownloadOptions): Promise<void> {
  await mkdir(options.outputDirectory, { recursive: true });
  const brandedFoods = readUsdaArchive(USDA_ARCHIVE_NAMES.branded, convertBrandedArchive, options);
  await writeFoodFile('usda-generic.jsonl.gz', readGenericFoods(options), options);
  await writeFoodFile('usda-branded.jsonl.gz', brandedFoods, options);
  await writeFoodFile('open-food-facts-ru.jsonl.gz', readOpenFoodFacts(options), options);
}
