import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database, Tables } from '@/database/tables';
import type { LedgerCounts } from '@/schemas/backup';

export async function countRows(
  database: Database,
  tableName: keyof Tables,
  condition?: Expression<SqlBool>,
): Promise<number> {
  const query = database.selectFrom(tableName).select(database.fn.countAll<number>().as('count'));
  return (await (condition ? query.where(condition) : query).executeTakeFirstOrThrow()).count;
}

export function countActivePlays(database: Database): Promise<number> {
  return countRows(database, 'plays', sql`is_active = 1`);
}

export function countPlaysCreatedAfter(database: Database, timestamp: string): Promise<number> {
  return countRows(database, 'plays', sql`created_at > ${timestamp}`);
}

export function selectLedgerCounts(database: Database): Promise<LedgerCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM games)`.as('games'),
      sql<number>`(SELECT count(DISTINCT photo_path) FROM games)`.as('photos'),
      sql<number>`(SELECT count(*) FROM players)`.as('players'),
      sql<number>`(SELECT count(*) FROM plays)`.as('plays'),
      sql<number>`(SELECT count(*) FROM play_revisions)`.as('revisions'),
    ])
    .executeTakeFirstOrThrow();
}
