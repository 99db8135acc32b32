import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, openConnection } from '@/platform/expo/database-file';
import type { FileStorage } from '@/platform/file-storage';
import type { DatabaseFile } from '@/platform/sql-connection';

/** The phone's connection, on expo-sqlite's WebAssembly build. Its files have no path. */
export function createBrowserDatabaseFile(files: FileStorage): DatabaseFile {
  return {
    open: openConnection,
    async moveToQuarantine(fileNamePrefix) {
      const database = await openDatabaseAsync(DATABASE_NAME);
      const bytes = await database.serializeAsync().finally(() => database.closeAsync());
      await files.writeBytes({ directory: 'quarantine', name: `${fileNamePrefix}.db` }, bytes);
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
