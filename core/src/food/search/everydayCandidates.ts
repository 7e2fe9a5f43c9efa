import type { EverydayFoodRow } from './catalogRows';
import type { Phrase } from './phrase';
import type { CatalogDatabase, SqlValue } from '../catalogDatabase';

export type EverydayCandidate = Omit<EverydayFoodRow, 'phrases'> & { phrases: Phrase[] };

/** Reading and parsing a row costs more than ranking it. A cache is bounded by the number of everyday foods. */
const cachesByDatabase = new WeakMap<CatalogDatabase, Map<number, EverydayCandidate>>();

/** Returns the everyday foods whose `position` column `positionsSql` selects, in the order of the catalogue. */
export async function loadEverydayCandidates(
  database: CatalogDatabase,
  positionsSql: string,
  parameters: SqlValue[],
): Promise<EverydayCandidate[]> {
  const cache = cachesByDatabase.get(database) ?? new Map<number, EverydayCandidate>();
  cachesByDatabase.set(database, cache);

  const [result] = await database.selectRows<{ positions: string }>(
    `SELECT json_group_array(DISTINCT position) AS positions FROM (${positionsSql})`,
    parameters,
  );
  const positions: number[] = JSON.parse(result?.positions ?? '[]');
  const missingPositions = positions.filter((position) => !cache.has(position));
  if (missingPositions.length > 0) {
    const rows = await database.selectRows<EverydayFoodRow & { position: number }>(
      `SELECT position, id, popularity, food, phrases FROM everyday_foods
        WHERE position IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(missingPositions)],
    );
    for (const { position, ...row } of rows)
      cache.set(position, { ...row, phrases: JSON.parse(row.phrases) });
  }
  return positions.sort((first, second) => first - second).flatMap((position) => cache.get(position) ?? []);
}
