import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { createSqlJsDatabaseFile } from '@dev/stand-ins/sql-js-database-file';
import { SCHEMA_VERSION } from '@/database/migrate-database';
import { BACKUP_VERSION } from '@/schemas/backup';
import { exportBackup, getRecords, restoreFile } from '@test/helpers/backups';
import { expectDatabaseIntegrity, launchLedger } from '@test/helpers/devices';
import { createTestContext, createTestPlatform } from '@test/helpers/test-context';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../fixtures/compatibility', fileName));
}

function listVersions(latestVersion: number) {
  return Array.from({ length: latestVersion }, (_, index) => index + 1);
}

// Every fixture holds this one ledger.
const { photos, ...EXPECTED_RECORDS } = JSON.parse(`${readFixture('backup-v1.json')}`).payload;

test.each(listVersions(BACKUP_VERSION))('a version %i backup is restored', async (version) => {
  const context = await createTestContext();
  await restoreFile(context, readFixture(`backup-v${version}.json`), 'replace');
  const { payload } = JSON.parse(`${await exportBackup(context)}`);
  expect(payload).toEqual({ ...EXPECTED_RECORDS, photos });
});

describe.each(listVersions(SCHEMA_VERSION))('a version %i database', (version) => {
  async function openFixture() {
    const platform = createTestPlatform();
    const bytes = new Uint8Array(readFixture(`database-v${version}.db`));
    const databaseFile = createSqlJsDatabaseFile(platform.files, bytes);
    return (await launchLedger({ ...platform, databaseFile })).context;
  }

  test('opens with all its records', async () => {
    const context = await openFixture();
    expect(await getRecords(context)).toEqual(EXPECTED_RECORDS);
    await expectDatabaseIntegrity(context);
  });

  test('migrates to the schema of a new install', async () => {
    const query = sql`SELECT name, sql FROM sqlite_schema ORDER BY name`;
    const expectedSchema = await query.execute((await createTestContext()).database);
    expect(await query.execute((await openFixture()).database)).toEqual(expectedSchema);
  });
});
