import { groupByKey, indexById } from '@/lib/arrays';
import { processInChunks } from '@/lib/progress';
import type { Game } from '@/schemas/game';
import { LIMITS } from '@/schemas/limits';

import { convertGame, replaceAssumedMode } from './convert-game';
import { createReporter } from './findings';
import { matchRecords } from './match-records';
import { mergeSourceGames } from './merge-source-games';
import type { PlanContext, RecordPlan } from './plan-context';

export async function planGames(context: PlanContext): Promise<RecordPlan<Game>> {
  const { source, ledger, findings } = context;
  const sourceGames = mergeSourceGames(source.games);
  const ledgerIds = matchRecords(sourceGames, {
    currentNames: ledger.games,
    importedNames: context.importedSnapshots.map((snapshot) => ({
      id: snapshot.gameId,
      name: snapshot.gameNameAtPlay,
    })),
    maxNameLength: LIMITS.gameNameLength,
  });
  const ledgerGames = indexById(ledger.games);
  const playedGameIds = new Set(ledger.revisions.map(({ snapshot }) => snapshot.gameId));
  const playsByGame = groupByKey(source.plays, ({ gameId }) => gameId);

  const plan: RecordPlan<Game> = {
    changedRecords: [],
    recordsBySourceId: new Map(),
    counts: { added: 0, existing: ledgerIds.size },
  };
  await processInChunks(context.reporter, 'Comparing games', sourceGames, (chunk) => {
    for (const sourceGame of chunk) {
      const report = createReporter(findings, { subject: sourceGame.name });
      const plays = playsByGame.get(sourceGame.id) ?? [];
      const ledgerGame = ledgerGames.get(ledgerIds.get(sourceGame.id) ?? '');

      if (ledgerGame) {
        plan.recordsBySourceId.set(sourceGame.id, ledgerGame);
        if (ledgerGame.id !== sourceGame.id) report('gameMatched');
        const updatedGame = replaceAssumedMode(ledgerGame, sourceGame);
        if (updatedGame && !playedGameIds.has(ledgerGame.id)) {
          plan.changedRecords.push(updatedGame);
          report('gameModeSet');
        }
      } else if (sourceGame.isPureExpansion && plays.length === 0) {
        report('expansionOmitted');
      } else {
        const game = convertGame(sourceGame, plays, report);
        plan.recordsBySourceId.set(sourceGame.id, game);
        plan.changedRecords.push(game);
        plan.counts.added += 1;
      }
    }
  });
  return plan;
}
