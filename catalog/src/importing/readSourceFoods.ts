import { createReadStream, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { type SourceFood, sourceFoodSchema } from './sourceFood';
import { CatalogError } from '../catalogError';
import { DOWNLOAD_DIRECTORY, SHARED_FOOD_DATA_DIRECTORY } from '../paths';
import { readGzipLines, readLines } from '../readLines';

export function listFoodDataFiles(directory: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => /\.jsonl(\.gz)?$/.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/**
 * Returns `configuredDirectory`, which is the value of FOOD_DATA_DIRECTORY, or else the first of
 * `defaultDirectories` that has food data. Null, which an empty value asks for, builds a plain clone's catalogue.
 */
export function findFoodDataDirectory(
  configuredDirectory: string | undefined,
  defaultDirectories = [DOWNLOAD_DIRECTORY, SHARED_FOOD_DATA_DIRECTORY],
): string | null {
  if (configuredDirectory === undefined) {
    return defaultDirectories.find((directory) => listFoodDataFiles(directory).length > 0) ?? null;
  }
  if (configuredDirectory === '') return null;
  if (!existsSync(configuredDirectory)) {
    throw new CatalogError(`FOOD_DATA_DIRECTORY "${configuredDirectory}" does not exist`);
  }
  return configuredDirectory;
}

export async function* readSourceFoods(filePath: string): AsyncGenerator<SourceFood> {
  const fileStream = createReadStream(filePath);
  const lines = filePath.endsWith('.gz') ? readGzipLines(fileStream) : readLines(fileStream);
  let lineNumber = 0;
  try {
    for await (const line of lines) {
      lineNumber++;
      if (line.trim() !== '') yield sourceFoodSchema.parse(JSON.parse(line));
    }
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new CatalogError(`${filePath}, line ${lineNumber}: ${reason}`, { cause: error });
  }
}
