import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';

/** Lists, sorted, the first group of each match of `pattern` in every installed package's `fileName`. */
export function searchLibraryFiles(fileName: string, pattern: RegExp): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const matches = Object.keys(packages)
    .map((packageDirectory) => path.join(packageDirectory, fileName))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)]);
  return uniq(matches.flatMap((match) => match[1] ?? [])).sort();
}
