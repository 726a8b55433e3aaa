export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseServices {
  /** Opens or creates `fileName` in the `SQLite` subdirectory of the document directory. */
  openSqliteConnection: (fileName: string) => Promise<SqliteConnection>;
  /** Opens an empty database that exists only until it is closed. */
  openScratchConnection: () => Promise<SqliteConnection>;
}
