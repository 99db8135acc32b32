import type { PlayFormValues } from '@/schemas/play-form';

import { parseScoreOrNull } from '../score';
import { findBestScore, isScoreMode } from '../winners';

/** Returns null outside a score mode, and for text that is not a score. */
export function getFormScore(values: PlayFormValues, playerId: string): number | null {
  if (!isScoreMode(values.resultMode)) return null;
  return parseScoreOrNull(values.scoreTexts[playerId] ?? '');
}

export function findBestScorers(
  values: PlayFormValues,
): { score: number; playerIds: string[] } | null {
  if (!isScoreMode(values.resultMode)) return null;
  const playerIds = values.players.map(({ id }) => id);
  const scores = playerIds.map((id) => getFormScore(values, id));
  const score = findBestScore(values.resultMode, scores);
  if (score === null) return null;
  return { score, playerIds: playerIds.filter((_, index) => scores[index] === score) };
}

export function computeWinnerIds(values: PlayFormValues): string[] {
  const playerIds = values.players.map(({ id }) => id);
  if (values.resultMode === 'coop') return values.coopOutcome === 'won' ? playerIds : [];
  if (values.resultMode === 'none')
    return playerIds.filter((id) => values.markedWinnerIds.includes(id));

  const bestScorers = findBestScorers(values);
  if (!bestScorers) return [];
  const loserIds = values.tieBreak?.score === bestScorers.score ? values.tieBreak.loserIds : [];
  const winnerIds = bestScorers.playerIds.filter((id) => !loserIds.includes(id));
  return winnerIds.length > 0 ? winnerIds : bestScorers.playerIds;
}

/** A win flag is editable in no-score mode, and for the players who tie for the best score. */
export function canToggleWinner(values: PlayFormValues, playerId: string): boolean {
  if (values.resultMode === 'none') return true;
  const tiedIds = findBestScorers(values)?.playerIds ?? [];
  return tiedIds.length > 1 && tiedIds.includes(playerId);
}

export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** Unticking the last winner of a tie hands the win to the other tied players. */
export function toggleTiedWinner(
  values: PlayFormValues,
  playerId: string,
): PlayFormValues['tieBreak'] {
  const bestScorers = findBestScorers(values);
  if (!bestScorers) return null;
  const winnerIds = toggleId(computeWinnerIds(values), playerId);
  const loserIds =
    winnerIds.length > 0
      ? bestScorers.playerIds.filter((id) => !winnerIds.includes(id))
      : [playerId];
  return { score: bestScorers.score, loserIds };
}
