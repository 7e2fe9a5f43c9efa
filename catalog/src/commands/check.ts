// Usage: check.ts [FILE...]. Checks our own records, and reports on the given files or on all of them.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { countBy } from 'es-toolkit';

import { RECORDS_DIRECTORY } from '../paths';
import { compareRecipeEnergy, MAX_SOURCE_KCAL_ERROR_RATIO } from '../records/compareRecipeEnergy';
import { loadRecords } from '../records/loadRecords';
import { formatProblem } from '../records/readRecordFiles';
import type { ResolvedRecipe } from '../records/resolveRecipes';
import { readStandardReference } from '../usda/readStandardReference';

function formatCounts(values: string[]): string {
  const counts = Object.entries(countBy(values, (value) => value));
  return counts.map(([value, count]) => `${value} ${count}`).join(', ');
}

function printRecipeReport(recipes: ResolvedRecipe[]): void {
  console.log(`Recipes: ${recipes.length}`);
  console.log(`  By diet: ${formatCounts(recipes.map(({ recipe }) => recipe.diet))}`);
  console.log(`  By slot: ${formatCounts(recipes.flatMap(({ recipe }) => recipe.slots))}`);
  const { comparedCount, outliers } = compareRecipeEnergy(recipes);
  if (comparedCount === 0) return;
  const agreeingCount = comparedCount - outliers.length;
  const percentage = ((100 * agreeingCount) / comparedCount).toFixed(1);
  console.log(
    `  Within ${100 * MAX_SOURCE_KCAL_ERROR_RATIO}% of sourceKcal: ${agreeingCount} of ${comparedCount} (${percentage}%)`,
  );
  for (const { recipe, filePath, sourceKcal } of outliers) {
    const message = `computed ${recipe.perServing.kcal} kcal, sourceKcal ${sourceKcal}`;
    console.log(`    ${formatProblem({ filePath, id: recipe.id, message })}`);
  }
}

const selectedPaths = parseArgs({ allowPositionals: true }).positionals.map((filePath) =>
  path.resolve(filePath),
);

function isSelected({ filePath }: { filePath: string }): boolean {
  return selectedPaths.length === 0 || selectedPaths.includes(filePath);
}

const records = loadRecords(RECORDS_DIRECTORY, readStandardReference());
const recipes = records.recipes.filter(isSelected);
const problems = records.problems.filter(isSelected);

console.log(
  `In all files: ${formatCounts(records.everydayFoods.map(({ isDish }) => (isDish ? 'dishes' : 'foods')))}`,
);
if (recipes.length > 0) printRecipeReport(recipes);
for (const problem of problems) console.error(formatProblem(problem));
console.log(`Problems: ${problems.length}`);
if (problems.length > 0) process.exitCode = 1;
