import { processInChunks, type ProgressReporter } from '@/lib/progress';
import type { Game } from '@/schemas/game';
import type { LedgerRecords } from '@/schemas/ledger';
import type { Player } from '@/schemas/player';

import { convertSnapshot, createPlayHistory } from './convert-play';
import { createReporter, type Finding } from './findings';
import { getSeatedParticipants } from './guests';
import type { ImportSource } from './import-source';
import type { ImportCounts, PlanContext, RecordPlan } from './plan-context';
import { planGames } from './plan-games';
import { planPlayers } from './plan-players';

export interface ImportPlan {
  /** The records to add, and the games whose assumed result mode is replaced. */
  changes: LedgerRecords;
  counts: Record<'games' | 'players' | 'plays', ImportCounts>;
  findings: Finding[];
}

function getPlannedRecord<LedgerRecord>(
  plan: RecordPlan<LedgerRecord>,
  sourceId: string,
): LedgerRecord {
  const record = plan.recordsBySourceId.get(sourceId);
  if (!record) throw new Error(`recordsBySourceId has no entry for ${sourceId}`);
  return record;
}

async function planPlays(
  { reporter, newPlays, findings }: PlanContext,
  gamePlan: RecordPlan<Game>,
  playerPlan: RecordPlan<Player>,
): Promise<Pick<LedgerRecords, 'plays' | 'revisions'>> {
  const changes: Pick<LedgerRecords, 'plays' | 'revisions'> = { plays: [], revisions: [] };
  await processInChunks(reporter, 'Converting plays', newPlays, (chunk) => {
    for (const sourcePlay of chunk) {
      const game = getPlannedRecord(gamePlan, sourcePlay.gameId);
      const report = createReporter(findings, {
        subject: game.name,
        playedAt: sourcePlay.playedAt,
      });
      const participants = getSeatedParticipants(sourcePlay).map((participant) => {
        if (participant.player.isGuest) report('playWithGuests');
        return { ...participant, player: getPlannedRecord(playerPlan, participant.player.id) };
      });
      if (sourcePlay.isIgnored) report('playVoided');

      const snapshot = convertSnapshot(sourcePlay, game, participants, report);
      const { play, revisions } = createPlayHistory(sourcePlay, snapshot);
      changes.plays.push(play);
      changes.revisions.push(...revisions);
    }
  });
  return changes;
}

/** Decides what `source` adds to `ledger`. The preview and the import both use this plan. */
export async function planImport(
  reporter: ProgressReporter,
  source: ImportSource,
  ledger: LedgerRecords,
): Promise<ImportPlan> {
  const ledgerPlayIds = new Set(ledger.plays.map(({ id }) => id));
  const sourcePlayIds = new Set(source.plays.map(({ id }) => id));
  const context: PlanContext = {
    reporter,
    source,
    ledger,
    newPlays: source.plays.filter(({ id }) => !ledgerPlayIds.has(id)),
    importedSnapshots: ledger.revisions
      .filter(({ playId, seq }) => seq === 1 && sourcePlayIds.has(playId))
      .map(({ snapshot }) => snapshot),
    findings: [...source.unusableRecords],
  };

  const gamePlan = await planGames(context);
  const playerPlan = planPlayers(context);
  const { plays, revisions } = await planPlays(context, gamePlan, playerPlan);
  return {
    changes: {
      games: gamePlan.changedRecords,
      players: playerPlan.changedRecords,
      plays,
      revisions,
    },
    counts: {
      games: gamePlan.counts,
      players: playerPlan.counts,
      plays: { added: plays.length, existing: source.plays.length - plays.length },
    },
    findings: context.findings,
  };
}
