import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile, SqlConnection } from '../sql-connection';
import { getFile } from './file-paths';

export const DATABASE_NAME = 'boxlid.db';

/** The database moves last: a stale journal beside a new database would be replayed into it. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export async function openConnection(): Promise<SqlConnection> {
  // Without useNewConnection, a reloaded bundle could inherit a cached connection mid-transaction.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    runStatement: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

async function moveToQuarantine(fileNamePrefix: string): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    const file = new File(Paths.document, 'SQLite', `${DATABASE_NAME}${suffix}`);
    if (file.exists) {
      await file.move(getFile({ directory: 'quarantine', name: `${fileNamePrefix}.db${suffix}` }));
    }
  }
}

export const databaseFile: DatabaseFile = { open: openConnection, moveToQuarantine };
