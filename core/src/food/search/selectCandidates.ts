import {
  type ImportedFoodRow,
  type ImportedSource,
  SEARCH_TABLES,
  SELECT_IMPORTED_FOODS,
} from './catalogRows';
import { type EverydayCandidate, loadEverydayCandidates } from './everydayCandidates';
import type { QueryTerm } from './parseQuery';
import { createUnorderedKey, isStopWord } from './phrase';
import { isNumberWord } from '../../language/normalizeText';
import type { CatalogDatabase } from '../catalogDatabase';

// Rows are stored best first, so FTS5 stops after `limit` matches and never ranks a whole posting list.

/** Terms hold only letters, digits, "." and "_", so quoting them leaves no FTS5 syntax in a query. */
function createMatchExpression(terms: readonly QueryTerm[], operator: 'AND' | 'OR'): string {
  const termExpressions = terms.map(({ prefix, strengthsByStem }) => {
    const alternatives = [...strengthsByStem.keys()].map((stem) => `"${stem}"`);
    if (prefix !== null) alternatives.push(`"${prefix}"*`);
    return `(${alternatives.join(' OR ')})`;
  });
  // FTS5 rejects an empty expression, and an empty phrase matches nothing.
  return termExpressions.join(` ${operator} `) || '""';
}

/** Selects the most popular everyday foods that have every required term, and any that the query names exactly. */
export function selectEverydayCandidates(
  database: CatalogDatabase,
  terms: readonly QueryTerm[],
  limit: number,
): Promise<EverydayCandidate[]> {
  const requiredTerms = terms.filter((term) => !term.isOptional);
  return loadEverydayCandidates(
    database,
    `SELECT * FROM (SELECT rowid AS position FROM everyday_search(?) ORDER BY rowid LIMIT ?)
      UNION ALL SELECT position FROM everyday_phrases WHERE unordered_key = ?`,
    [createMatchExpression(requiredTerms, 'AND'), limit, createUnorderedKey(terms.map((term) => term.stem))],
  );
}

/** Selects the everyday foods that have the most, and the rarest, of the terms. */
export function selectPartialCandidates(
  database: CatalogDatabase,
  terms: readonly QueryTerm[],
  limit: number,
): Promise<EverydayCandidate[]> {
  const namingTerms = terms.filter((term) => !term.isOptional && !isNumberWord(term.word));
  return loadEverydayCandidates(
    database,
    'SELECT rowid AS position FROM everyday_search(?) ORDER BY rank LIMIT ?',
    [createMatchExpression(namingTerms, 'OR'), limit],
  );
}

/** Selects the generic foods with the shortest names that have `term`, and those that also have one of `otherTerms`. */
export function selectGenericCandidates(
  database: CatalogDatabase,
  term: QueryTerm,
  otherTerms: readonly QueryTerm[],
  limit: number,
): Promise<ImportedFoodRow[]> {
  const expression = createMatchExpression([term], 'AND');
  const selectPositions = `SELECT * FROM (SELECT rowid FROM ${SEARCH_TABLES.usdaGeneric}(?) ORDER BY rowid LIMIT ?)`;
  return database.selectRows(
    `${SELECT_IMPORTED_FOODS} WHERE food.position IN (${selectPositions} UNION ALL ${selectPositions})
      ORDER BY food.position`,
    [expression, limit, `${expression} AND (${createMatchExpression(otherTerms, 'OR')})`, limit],
  );
}

/** Selects the foods of `source` that have every term, those with the shortest names first. */
export function selectImportedCandidates(
  database: CatalogDatabase,
  source: ImportedSource,
  terms: readonly QueryTerm[],
  limit: number,
): Promise<ImportedFoodRow[]> {
  const indexedTerms = terms.filter((term) => !(term.isOptional && isStopWord(term.word)));
  return database.selectRows(
    `${SELECT_IMPORTED_FOODS}
      WHERE food.position IN (SELECT rowid FROM ${SEARCH_TABLES[source]}(?) ORDER BY rowid LIMIT ?)
      ORDER BY food.position`,
    [createMatchExpression(indexedTerms, 'AND'), limit],
  );
}
