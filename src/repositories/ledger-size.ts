import { sql } from 'kysely';

import type { Database } from '@/database/tables';

export interface LedgerSize {
  activePlayCount: number;
  gameCount: number;
  playerCount: number;
}

export function selectLedgerSize(database: Database): Promise<LedgerSize> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM plays WHERE is_active = 1)`.as('activePlayCount'),
      sql<number>`(SELECT count(*) FROM games)`.as('gameCount'),
      sql<number>`(SELECT count(*) FROM players)`.as('playerCount'),
    ])
    .executeTakeFirstOrThrow();
}
