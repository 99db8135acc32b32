import { groupByKey } from '@/lib/arrays';
import { processInChunks } from '@/lib/progress';
import { compareStrings } from '@/lib/text';
import { upsertGames } from '@/repositories/game-records';
import { deleteAllRecords } from '@/repositories/ledger';
import { upsertPlayers } from '@/repositories/player-records';
import { selectLedgerCounts } from '@/repositories/record-counts';
import { appendRevisions } from '@/repositories/revision-writes';
import { LAST_RESTORE_SETTING, type LedgerCounts } from '@/schemas/backup';
import type { LedgerRecords } from '@/schemas/ledger';

import { resetBackupStatus } from '../backups/external-backups';
import type { PhotoFile } from '../backups/serialize-payload';
import type { Operation } from '../operation';
import { requestPhotoCleanup } from '../photo-cleanup';
import { saveSetting } from '../settings';
import { stagePhotos } from './stage-photos';

export interface CommitRequest {
  restoreId: string;
  replacesLedger: boolean;
  changes: LedgerRecords;
  photos: PhotoFile[];
}

/** Stages the photos, then writes all records in one transaction. Returns the new counts. */
export async function commitChanges(
  operation: Operation,
  { restoreId, replacesLedger, changes, photos }: CommitRequest,
): Promise<LedgerCounts> {
  await requestPhotoCleanup(operation.files);
  const games = await stagePhotos(operation, changes.games, photos);
  const histories = groupByKey(changes.revisions, ({ playId }) => playId);
  // Written oldest first, rows are appended to the time indexes and touch far fewer pages.
  const orderedPlays = [...changes.plays].sort((first, second) =>
    compareStrings(first.createdAt, second.createdAt),
  );

  return operation.database.transaction().execute(async (transaction) => {
    const transactionContext = { ...operation, database: transaction };
    if (replacesLedger) {
      await deleteAllRecords(transaction);
      await resetBackupStatus(transactionContext);
    }
    await upsertGames(transaction, games);
    // Uniqueness is checked row by row, so players who swap nicknames are first made inactive.
    const inactivePlayers = changes.players.map((player) => ({ ...player, active: false }));
    await upsertPlayers(transaction, inactivePlayers);
    await upsertPlayers(transaction, changes.players);
    await processInChunks(operation, 'Writing plays', orderedPlays, (plays) => {
      const revisions = plays.flatMap(({ id }) => histories.get(id) ?? []);
      return appendRevisions(transaction, plays, revisions);
    });
    await saveSetting(transactionContext, LAST_RESTORE_SETTING, restoreId);
    return selectLedgerCounts(transaction);
  });
}
