import type { SqlValue } from '@dayring/core/food/catalogDatabase';
import type Database from 'libsql';

/** Each of `rows` has a value for every column of `table`, in the order of the schema. */
export function insertRows(database: Database.Database, table: string, rows: Iterable<SqlValue[]>): void {
  let statement: Database.Statement | undefined;
  for (const row of rows) {
    statement ??= database.prepare(`INSERT INTO ${table} VALUES (${row.map(() => '?').join()})`);
    statement.run(row);
  }
}

export interface SearchEntry {
  position: number;
  terms: readonly string[];
}

export function insertSearchEntries(
  database: Database.Database,
  table: string,
  entries: readonly SearchEntry[],
): void {
  // libsql binds every number as a real, which FTS5 rejects as a rowid.
  const statement = database.prepare(`INSERT INTO ${table} (rowid, terms) VALUES (CAST(? AS INTEGER), ?)`);
  for (const { position, terms } of entries) statement.run([position, terms.join(' ')]);
  database.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}
