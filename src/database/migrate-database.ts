import { sql } from 'kysely';

import { AppError } from '@/lib/errors';

import { CREATE_LEDGER } from './migrations/001-create-ledger';
import type { Database } from './tables';

/** Entry N - 1 migrates to schema version N. A released entry is never edited. */
const MIGRATIONS: string[][] = [CREATE_LEDGER];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends AppError {
  constructor(schemaVersion: number) {
    super(`Database user_version ${schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`, {
      userMessage: 'Your ledger was saved by a newer Boxlid. Update the app to open it.',
    });
  }
}

/** `beforeCreate` runs if the database is missing or empty, and can reject to leave it so. */
export async function migrateDatabase(
  database: Database,
  beforeCreate?: () => Promise<void>,
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const currentVersion = rows[0]?.user_version ?? 0;
  if (currentVersion > SCHEMA_VERSION) throw new NewerSchemaError(currentVersion);
  if (currentVersion === 0) await beforeCreate?.();

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
