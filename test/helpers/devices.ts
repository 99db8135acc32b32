import { sql } from 'kysely';

import { createSqlJsDatabaseFile } from '@dev/stand-ins/sql-js-database-file';
import { STORAGE_DIRECTORIES, type FileLocation } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';
import { readBackup } from '@/services/backups/read-backup';
import { listStoredBackups } from '@/services/backups/stored-backups';
import { launchApp } from '@/services/launch/launch-app';
import type { ServiceContext } from '@/services/service-context';

import { listFileNames, readFile } from './files';
import { createTestPlatform, type TestContext } from './test-context';

export async function expectDatabaseIntegrity({ database }: ServiceContext) {
  const integrity = await sql`PRAGMA integrity_check`.execute(database);
  expect(integrity.rows).toEqual([{ integrity_check: 'ok' }]);
  expect((await sql`PRAGMA foreign_key_check`.execute(database)).rows).toEqual([]);
}

/** Captures the database and all files. Each call of the result returns a device in that state. */
export async function captureDevice(device: Pick<TestContext, 'files' | 'databaseFile'>) {
  const databaseBytes = device.databaseFile.exportBytes();
  const contents = new Map<FileLocation, Buffer>();
  for (const directory of STORAGE_DIRECTORIES) {
    for (const name of await listFileNames(device, directory)) {
      contents.set({ directory, name }, await readFile(device, { directory, name }));
    }
  }
  return async (bytes = databaseBytes) => {
    const platform = createTestPlatform();
    for (const [location, content] of contents) await platform.files.writeBytes(location, content);
    return { ...platform, databaseFile: createSqlJsDatabaseFile(platform.files, bytes) };
  };
}

/** Fails if any listed backup or checkpoint is partial or otherwise cannot be restored. */
export async function expectRestorableBackups(platform: CorePlatform) {
  const operation = { ...platform, reportProgress: async () => {} };
  for (const { location, header } of await listStoredBackups(platform, 'backups', 'checkpoints')) {
    expect((await readBackup(operation, location)).header).toEqual(header);
  }
}

/** Launches the app, and fails unless its ledger opens. */
export async function launchLedger(platform: CorePlatform) {
  const state = await launchApp(platform);
  if ('error' in state) throw state.error;
  return state;
}
