import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { Game } from '@/schemas/game';
import type { Play } from '@/schemas/play';
import type { Player } from '@/schemas/player';

import { toGame } from './game-records';
import { toPlayer } from './player-records';

export async function selectAllGames(database: Database): Promise<Game[]> {
  return (await database.selectFrom('games').selectAll().orderBy('id').execute()).map(toGame);
}

export async function selectAllPlayers(database: Database): Promise<Player[]> {
  return (await database.selectFrom('players').selectAll().orderBy('id').execute()).map(toPlayer);
}

export async function selectAllPlays(database: Database): Promise<Play[]> {
  const rows = await database
    .selectFrom('plays')
    .select(['id', 'created_at', 'is_active', 'latest_revision_id'])
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.created_at,
    status: row.is_active === 1 ? 'active' : 'voided',
    latestRevisionId: row.latest_revision_id,
  }));
}

const TABLES_IN_DELETION_ORDER = [
  'active_participants',
  'revision_participants',
  'play_revisions',
  'plays',
  'games',
  'players',
] as const;

/** Lifts the append-only triggers, so it must run inside a transaction. Settings are kept. */
export async function deleteAllRecords(transaction: Database): Promise<void> {
  const { rows: triggers } = await sql<{ name: string; definition: string }>`
    SELECT name, sql AS definition FROM sqlite_schema
    WHERE type = 'trigger' AND name GLOB '*_reject_delete'
  `.execute(transaction);

  for (const { name } of triggers) await sql`DROP TRIGGER ${sql.id(name)}`.execute(transaction);
  for (const tableName of TABLES_IN_DELETION_ORDER) {
    await transaction.deleteFrom(tableName).execute();
  }
  for (const { definition } of triggers) await sql.raw(definition).execute(transaction);
}
