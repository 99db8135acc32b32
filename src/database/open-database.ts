import { Kysely, sql } from 'kysely';

import type { DatabaseFile } from '@/platform/sql-connection';

import { migrateDatabase } from './migrate-database';
import { createSqliteDialect } from './sqlite-dialect';
import type { Database, Tables } from './tables';

const CONNECTION_PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  'foreign_keys = ON',
  // Without this, INSERT OR REPLACE bypasses the append-only delete triggers.
  'recursive_triggers = ON',
  // 32 MiB at most. With the default of 2 MiB, a large restore writes each index page many times.
  'cache_size = -32768',
  // Multi-row inserts otherwise spill their statement journals to temporary files.
  'temp_store = MEMORY',
];

export async function openDatabase(
  databaseFile: DatabaseFile,
  beforeCreate?: () => Promise<void>,
): Promise<Database> {
  const connection = await databaseFile.open();
  const database = new Kysely<Tables>({ dialect: createSqliteDialect(connection) });
  try {
    for (const pragma of CONNECTION_PRAGMAS) await sql.raw(`PRAGMA ${pragma}`).execute(database);
    await migrateDatabase(database, beforeCreate);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
