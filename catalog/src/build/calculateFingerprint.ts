import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CATALOG_DIRECTORY } from '../paths';

const FINGERPRINT_LENGTH = 16;
const RECORD_DIRECTORY_NAMES = ['foods', 'dishes', 'recipes'];

// The code that decides what the file holds, relative to the catalog workspace.
const CODE_DIRECTORIES = ['src/build', 'src/importing', 'src/records', 'src/usda'];
const CODE_FILES = [
  'package.json',
  'src/roundNutrients.ts',
  '../core/src/food/amount.ts',
  '../core/src/food/barcode.ts',
  '../core/src/food/diet.ts',
  '../core/src/food/foodArt.ts',
  '../core/src/food/nutrients.ts',
  '../core/src/food/search/catalogRows.ts',
  '../core/src/food/search/phrase.ts',
  '../core/src/food/search/spelling.ts',
  '../core/src/language/normalizeText.ts',
  '../core/src/language/stemWord.ts',
];

function listFiles(directory: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => /(?<!\.test)\.(ts|yaml)$/.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** Hashes the content of everything that the catalogue is built from: records, food data and code. */
export function calculateFingerprint(recordsDirectory: string, foodDataFiles: readonly string[]): string {
  const filePaths = [
    ...RECORD_DIRECTORY_NAMES.flatMap((name) => listFiles(path.join(recordsDirectory, name))),
    ...foodDataFiles,
    ...CODE_DIRECTORIES.flatMap((directory) => listFiles(path.join(CATALOG_DIRECTORY, directory))),
    ...CODE_FILES.map((filePath) => path.join(CATALOG_DIRECTORY, filePath)),
  ];
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(path.basename(filePath)).update(readFileSync(filePath));
  return hash.digest('hex').slice(0, FINGERPRINT_LENGTH);
}
