export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseServices {
  openSqliteConnection: () => Promise<SqliteConnection>;
  /** Opens an empty database that exists only until it is closed. */
  openScratchConnection: () => Promise<SqliteConnection>;
}
