import { SEARCH_TABLES } from '@dayring/core/food/search/catalogRows';
import { NEGATION_MARK } from '@dayring/core/food/search/phrase';

// The build and the query split and fold text with the same code, so FTS5 only has to split at spaces.
const FTS_OPTIONS = `content='', tokenize="ascii tokenchars '.${NEGATION_MARK}'"`;
/** For tables that are never ranked by FTS5. It stores only which rows have a term. */
const COMPACT_FTS_OPTIONS = `${FTS_OPTIONS}, detail=none, columnsize=0`;

/** A `position` orders a table best first, and is the rowid in the table's full-text index. */
export const SCHEMA = `
  CREATE TABLE metadata (statistics TEXT NOT NULL);
  CREATE TABLE recipes (recipe TEXT NOT NULL);

  CREATE TABLE everyday_foods (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    popularity INTEGER NOT NULL,
    food TEXT NOT NULL,
    phrases TEXT NOT NULL
  );
  CREATE TABLE everyday_phrases (unordered_key TEXT, position INTEGER, PRIMARY KEY (unordered_key, position)) WITHOUT ROWID;
  CREATE TABLE everyday_compounds (compound_key TEXT PRIMARY KEY, phrase TEXT NOT NULL) WITHOUT ROWID;
  CREATE VIRTUAL TABLE ${SEARCH_TABLES.everyday} USING fts5(terms, ${FTS_OPTIONS}, prefix='1');

  CREATE TABLE brands (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE imported_foods (
    position INTEGER PRIMARY KEY,
    dataset INTEGER NOT NULL, -- An index into DATASETS
    number INTEGER NOT NULL,
    name TEXT NOT NULL,
    brand_id INTEGER,
    art INTEGER NOT NULL, -- An index into FOOD_ART_NAMES
    is_liquid INTEGER NOT NULL,
    portions TEXT NOT NULL,
    kcal INTEGER NOT NULL,
    protein INTEGER NOT NULL, -- Decigrams, as are the next four
    fat INTEGER NOT NULL,
    carbs INTEGER NOT NULL,
    fiber INTEGER,
    sugar INTEGER,
    sodium INTEGER -- Milligrams
  );
  CREATE INDEX imported_foods_by_number ON imported_foods (number);
  CREATE TABLE barcodes (code INTEGER PRIMARY KEY, position INTEGER NOT NULL);
  CREATE VIRTUAL TABLE ${SEARCH_TABLES.usdaGeneric} USING fts5(terms, ${COMPACT_FTS_OPTIONS}, prefix='1 2');
  CREATE VIRTUAL TABLE ${SEARCH_TABLES.usdaBranded} USING fts5(terms, ${COMPACT_FTS_OPTIONS}, prefix='1 2');
  CREATE VIRTUAL TABLE ${SEARCH_TABLES.openFoodFacts} USING fts5(terms, ${COMPACT_FTS_OPTIONS}, prefix='1 2');

  CREATE TABLE vocabulary (term TEXT PRIMARY KEY, frequency INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE spellings (position INTEGER PRIMARY KEY, word TEXT NOT NULL, frequency INTEGER NOT NULL);
  CREATE VIRTUAL TABLE spelling_search USING fts5(terms, ${COMPACT_FTS_OPTIONS});
`;
