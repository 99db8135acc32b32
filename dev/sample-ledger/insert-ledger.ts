import { upsertGames } from '@/repositories/game-records';
import { upsertPlayers } from '@/repositories/player-records';
import { appendRevisions } from '@/repositories/revision-writes';
import type { LedgerRecords } from '@/schemas/ledger';
import type { ServiceContext } from '@/services/service-context';

/** Adds `records` to a ledger that has none of their plays, in one transaction. */
export function insertLedger({ database }: ServiceContext, records: LedgerRecords): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await upsertGames(transaction, records.games);
    await upsertPlayers(transaction, records.players);
    await appendRevisions(transaction, records.plays, records.revisions);
  });
}
