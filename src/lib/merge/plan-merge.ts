import { groupByKey, indexById } from '@/lib/arrays';
import { processInChunks, type ProgressReporter } from '@/lib/progress';
import type { LedgerRecords } from '@/schemas/ledger';

import { mergeByUpdateTime } from './merge-by-update-time';
import type { MergeConflict } from './merge-conflict';
import { mergeHistory } from './merge-history';
import { resolveNicknames } from './resolve-nicknames';

export interface MergePlan {
  /** The games and players to upsert, the revisions to append, and the plays that they belong to. */
  changes: LedgerRecords;
  conflicts: MergeConflict[];
}

/** The preview and the restore both call this, so they cannot disagree. It writes nothing. */
export async function planMerge(
  environment: ProgressReporter & { generateId: () => string },
  local: LedgerRecords,
  file: LedgerRecords,
): Promise<MergePlan> {
  const gameMerge = mergeByUpdateTime(local.games, file.games);
  const playerMerge = mergeByUpdateTime(local.players, file.players);
  const nicknames = resolveNicknames(local.players, playerMerge.incoming);
  const { changes, conflicts }: MergePlan = {
    changes: { games: gameMerge.incoming, players: nicknames.players, plays: [], revisions: [] },
    conflicts: [
      ...gameMerge.conflicts.map((conflict) => ({ type: 'game' as const, ...conflict })),
      ...playerMerge.conflicts.map((conflict) => ({ type: 'player' as const, ...conflict })),
      ...nicknames.conflicts,
    ],
  };

  const localPlaysById = indexById(local.plays);
  const localRevisionsById = indexById(local.revisions);
  const localHistories = groupByKey(local.revisions, ({ playId }) => playId);
  const fileHistories = groupByKey(file.revisions, ({ playId }) => playId);
  await processInChunks(environment, 'Comparing plays', file.plays, (plays) => {
    for (const play of plays) {
      const merge = mergeHistory({
        localHistory: localHistories.get(play.id) ?? [],
        fileHistory: fileHistories.get(play.id) ?? [],
        localRevisionsById,
        generateId: environment.generateId,
      });
      conflicts.push(...merge.conflicts);
      changes.revisions.push(...merge.appendedRevisions);
      if (merge.appendedRevisions.length > 0) {
        changes.plays.push(localPlaysById.get(play.id) ?? play);
      }
    }
  });
  return { changes, conflicts };
}
