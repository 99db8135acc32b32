export type SqlValue = string | number | null;

/** One SQLite connection. The Kysely instance above it serializes all access. */
export interface SqlConnection {
  /** Runs one statement that returns no rows, and returns the number of changed rows. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the ledger database, and creates it if it does not exist. */
  open(): Promise<SqlConnection>;
  /** Moves the closed database and its journal files into the `quarantine` directory. */
  moveToQuarantine(fileNamePrefix: string): Promise<void>;
}
