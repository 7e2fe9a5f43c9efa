import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chunk, sortBy } from 'es-toolkit';
import sharp from 'sharp';

import { EXERCISES_PER_SHEET, renderContactSheet } from './contactSheet';
import { listExercises } from './exerciseLibrary';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { light: { type: 'boolean', default: false }, filter: { type: 'string', default: '' } },
});
const [outputDirectory] = positionals;
if (!outputDirectory) {
  console.error('Usage: npm run exercises:sheets -- OUTPUT_DIRECTORY [--light] [--filter ID_SUBSTRING]');
  process.exit(1);
}

const exercises = listExercises().filter(({ id }) => id.includes(values.filter));
const sheets = chunk(sortBy(exercises, ['movementId']), EXERCISES_PER_SHEET);
await mkdir(outputDirectory, { recursive: true });
for (const [index, sheet] of sheets.entries()) {
  const svg = renderContactSheet(sheet, values.light ? 'light' : 'dark');
  const fileName = `sheet-${String(index + 1).padStart(2, '0')}.png`;
  await sharp(Buffer.from(svg)).toFile(path.join(outputDirectory, fileName));
}
console.log(`Wrote ${sheets.length} sheets of ${exercises.length} exercises to ${outputDirectory}`);
