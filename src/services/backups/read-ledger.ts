import { processInChunks } from '@/lib/progress';
import { selectAllGames, selectAllPlayers, selectAllPlays } from '@/repositories/ledger';
import { selectRevisions } from '@/repositories/revision-reads';
import type { LedgerRecords } from '@/schemas/ledger';
import type { PlayRevision } from '@/schemas/play';

import type { Operation } from '../operation';

/** Returns every record, ordered by id. Revisions are ordered by play id and then by `seq`. */
export async function readLedger(operation: Operation): Promise<LedgerRecords> {
  const { database } = operation;
  const games = await selectAllGames(database);
  const players = await selectAllPlayers(database);
  const plays = await selectAllPlays(database);

  const revisions: PlayRevision[] = [];
  await processInChunks(operation, 'Reading your ledger', plays, async (chunk) => {
    const playIds = chunk.map(({ id }) => id);
    for (const revision of await selectRevisions(database, 'play_id', playIds)) {
      revisions.push(revision);
    }
  });
  return { games, players, plays, revisions };
}
