export type SqlValue = string | number | null;

/** A read-only connection to the catalogue file: expo-sqlite on the phone, libsql in Node. */
export interface CatalogDatabase {
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
