import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import { calculateFingerprint } from './calculateFingerprint';
import { type CatalogContent, writeDatabase } from './writeDatabase';
import { CatalogError } from '../catalogError';
import { loadImportedFoods } from '../importing/loadImportedFoods';
import { findFoodDataDirectory, listFoodDataFiles } from '../importing/readSourceFoods';
import { DATABASE_FILE_NAME, MANIFEST_FILE_NAME, OUTPUT_DIRECTORY, RECORDS_DIRECTORY } from '../paths';
import { loadRecords } from '../records/loadRecords';
import { formatProblem } from '../records/readRecordFiles';
import { readStandardReference } from '../usda/readStandardReference';

/** A catalogue for the app stores has more foods than this. */
const STORE_FOOD_COUNT_THRESHOLD = 50_000;

const manifestSchema = z.object({ version: z.string(), foodCount: z.number() });
export type CatalogManifest = z.infer<typeof manifestSchema>;

export interface BuildOptions {
  recordsDirectory?: string;
  /** Null builds a plain clone's catalogue. The default follows FOOD_DATA_DIRECTORY. */
  foodDataDirectory?: string | null;
  outputDirectory?: string;
  /** Called before the work starts, and not when the catalogue is up to date. */
  onStart?: () => void;
}

export interface BuildResult {
  manifest: CatalogManifest;
  databasePath: string;
  wasUpToDate: boolean;
}

/** Returns null when the manifest is missing or damaged, which a new build repairs. */
async function readManifest(manifestPath: string): Promise<CatalogManifest | null> {
  const [, manifest] = await attemptAsync(async () =>
    manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8'))),
  );
  return manifest;
}

async function loadContent(
  recordsDirectory: string,
  foodDataFiles: readonly string[],
): Promise<CatalogContent> {
  const standardReference = readStandardReference();
  const { everydayFoods, recipes, problems } = loadRecords(recordsDirectory, standardReference);
  if (problems.length > 0) {
    throw new CatalogError(
      [...problems.map(formatProblem), `Problems in the records: ${problems.length}`].join('\n'),
    );
  }
  const importedFoods = await loadImportedFoods(standardReference.values(), foodDataFiles, everydayFoods);
  return { everydayFoods, importedFoods, recipes: recipes.map(({ recipe }) => recipe) };
}

/** Builds the database and its manifest unless they are up to date. A failed build leaves the previous files. */
export async function buildCatalog({
  recordsDirectory = RECORDS_DIRECTORY,
  foodDataDirectory = findFoodDataDirectory(process.env.FOOD_DATA_DIRECTORY),
  outputDirectory = OUTPUT_DIRECTORY,
  onStart,
}: BuildOptions = {}): Promise<BuildResult> {
  const databasePath = path.join(outputDirectory, DATABASE_FILE_NAME);
  const foodDataFiles = foodDataDirectory === null ? [] : listFoodDataFiles(foodDataDirectory);
  const version = calculateFingerprint(recordsDirectory, foodDataFiles);
  const previousManifest = await readManifest(path.join(outputDirectory, MANIFEST_FILE_NAME));
  if (previousManifest?.version === version && existsSync(databasePath)) {
    return { manifest: previousManifest, databasePath, wasUpToDate: true };
  }

  onStart?.();
  const content = await loadContent(recordsDirectory, foodDataFiles);
  await mkdir(outputDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(outputDirectory, '.build-'));
  try {
    const { foodCount } = writeDatabase(path.join(temporaryDirectory, DATABASE_FILE_NAME), content);
    const manifest = { version, foodCount };
    await writeFile(path.join(temporaryDirectory, MANIFEST_FILE_NAME), `${JSON.stringify(manifest)}\n`);
    // The manifest moves last, so that an interruption cannot mark the previous database as up to date.
    for (const fileName of [DATABASE_FILE_NAME, MANIFEST_FILE_NAME]) {
      await rename(path.join(temporaryDirectory, fileName), path.join(outputDirectory, fileName));
    }
    return { manifest, databasePath, wasUpToDate: false };
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

export function isFullCatalog({ foodCount }: CatalogManifest): boolean {
  return foodCount > STORE_FOOD_COUNT_THRESHOLD;
}

export function assertStoreCatalog(manifest: CatalogManifest): void {
  if (isFullCatalog(manifest)) return;
  throw new CatalogError(
    `A store build needs a foodCount above ${STORE_FOOD_COUNT_THRESHOLD}, received ${manifest.foodCount}. ` +
      'Run "npm run catalog:download" first.',
  );
}

export function describeCatalog(manifest: CatalogManifest): string {
  const count = `Food catalogue: ${manifest.foodCount.toLocaleString('en')} foods`;
  return isFullCatalog(manifest)
    ? `${count}.`
    : `${count}. For about 400,000 branded products and their barcodes, run "npm run catalog:download".`;
}
