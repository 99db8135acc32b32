import initializeSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { FileStorage } from '@/platform/file-storage';
import type { DatabaseFile, SqlConnection, SqlValue } from '@/platform/sql-connection';

export interface SqlJsDatabaseFile extends DatabaseFile {
  /** Closes any open connection as a killed process would, and returns the committed bytes. */
  exportBytes(): Uint8Array | undefined;
}

function isInTransaction(database: SqlJsDatabase): boolean {
  // sql.js does not expose sqlite3_get_autocommit. BEGIN fails only inside a transaction.
  try {
    database.run('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

/** sql.js cannot export a file that is not a database, and no statement can have changed one. */
function isReadable(database: SqlJsDatabase): boolean {
  try {
    database.run('PRAGMA schema_version');
    return true;
  } catch {
    return false;
  }
}

function selectRows<Row>(database: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((columnName, index) => (row[columnName] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. Committed data survives `close` and the next `open`. */
export function createSqlJsDatabaseFile(
  files: FileStorage,
  initialBytes?: Uint8Array,
): SqlJsDatabaseFile {
  let bytes = initialBytes;
  let openDatabase: SqlJsDatabase | undefined;

  function exportBytes(): Uint8Array | undefined {
    if (openDatabase) {
      if (isReadable(openDatabase)) {
        if (isInTransaction(openDatabase)) openDatabase.run('ROLLBACK');
        bytes = openDatabase.export();
      }
      openDatabase.close();
      openDatabase = undefined;
    }
    return bytes;
  }

  async function open(): Promise<SqlConnection> {
    const { Database } = await initializeSqlJs();
    const database = new Database(exportBytes()?.slice());
    openDatabase = database;
    return {
      runStatement: async (sql, parameters) => database.run(sql, parameters).getRowsModified(),
      selectRows: async (sql, parameters) => selectRows(database, sql, parameters),
      isInTransaction: async () => isInTransaction(database),
      close: async () => void exportBytes(),
    };
  }

  async function moveToQuarantine(fileNamePrefix: string): Promise<void> {
    if (bytes)
      await files.writeBytes({ directory: 'quarantine', name: `${fileNamePrefix}.db` }, bytes);
    bytes = undefined;
  }

  return { open, moveToQuarantine, exportBytes };
}
