import { format } from 'date-fns/format';

import type { ResultMode } from '@/schemas/game';
import type { LedgerRecords } from '@/schemas/ledger';

const SCORING_SETTINGS: Record<ResultMode, number> = { highest: 1, lowest: 2, none: 3, coop: 6 };

function toLocalTimestamp(timestamp: string): string {
  return format(timestamp, 'yyyy-MM-dd HH:mm:ss');
}

function numberRecords(ids: string[]): Map<string, number> {
  return new Map([...new Set(ids)].map((id, index) => [id, index + 1]));
}

/** Writes the latest version of each play of `ledger` as BG Stats would export it. */
export function createBgStatsExport({ games, players, plays, revisions }: LedgerRecords): string {
  const latestRevisionIds = new Set(plays.map(({ latestRevisionId }) => latestRevisionId));
  const latestRevisions = revisions.filter(({ id }) => latestRevisionIds.has(id));
  const gameNumbers = numberRecords(games.map(({ id }) => id));
  const playerNumbers = numberRecords(players.map(({ id }) => id));
  const locationNumbers = numberRecords(latestRevisions.map(({ snapshot }) => snapshot.location));

  return JSON.stringify({
    games: games.map((game) => ({
      id: gameNumbers.get(game.id),
      bggId: gameNumbers.get(game.id),
      uuid: game.id,
      name: game.name,
      modificationDate: toLocalTimestamp(game.updatedAt),
      cooperative: game.resultMode === 'coop',
      noPoints: game.resultMode === 'none',
      highestWins: game.resultMode !== 'lowest',
      minPlayerCount: game.minPlayers,
      maxPlayerCount: game.maxPlayers,
      maxPlayTime: game.typicalMinutes,
      copies: game.collectionStatus === 'owned' ? [{ statusOwned: true }] : [],
    })),
    players: players.map((player) => ({
      id: playerNumbers.get(player.id),
      uuid: player.id,
      name: player.nickname,
      modificationDate: toLocalTimestamp(player.updatedAt),
    })),
    locations: [...locationNumbers].map(([name, id]) => ({ id, name })),
    plays: latestRevisions.map(({ playId, kind, recordedAt, snapshot }) => ({
      uuid: playId,
      playDate: toLocalTimestamp(snapshot.playedAt),
      entryDate: toLocalTimestamp(recordedAt),
      gameRefId: gameNumbers.get(snapshot.gameId),
      locationRefId: locationNumbers.get(snapshot.location),
      durationMin: snapshot.durationMinutes,
      comments: snapshot.notes,
      ignored: kind === 'void',
      scoringSetting: SCORING_SETTINGS[snapshot.resultMode],
      playerScores: snapshot.participants.map(({ playerId, score, isWinner }) => ({
        playerRefId: playerNumbers.get(playerId),
        score: score?.toString() ?? null,
        winner: isWinner,
      })),
    })),
  });
}
