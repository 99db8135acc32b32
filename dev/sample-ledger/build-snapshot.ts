import { toZonedTimestamp } from '@/lib/timestamps';
import { findBestScore, isScoreMode } from '@/lib/winners';
import type { Game } from '@/schemas/game';
import type { PlaySnapshot } from '@/schemas/play';
import type { Player } from '@/schemas/player';

export interface PlayOutline {
  game: Game;
  players: Player[];
  playedAt: Date;
  durationMinutes: number;
  location: string;
  notes: string;
  /** In seat order. Outside the score modes, a positive value marks a winner and is not stored. */
  scores: number[];
}

export function buildSnapshot({ game, players, scores, ...outline }: PlayOutline): PlaySnapshot {
  const { resultMode } = game;
  const bestScore = isScoreMode(resultMode) ? findBestScore(resultMode, scores) : null;
  const participants = players.map((player, index) => {
    const score = scores[index] ?? 0;
    return {
      playerId: player.id,
      nicknameAtPlay: player.nickname,
      score: bestScore === null ? null : score,
      isWinner: bestScore === null ? score > 0 : score === bestScore,
      seat: index + 1,
    };
  });
  const teamOutcome = participants.every(({ isWinner }) => isWinner) ? 'won' : 'lost';
  return {
    ...outline,
    gameId: game.id,
    gameNameAtPlay: game.name,
    resultMode,
    playedAt: toZonedTimestamp(outline.playedAt),
    coopOutcome: resultMode === 'coop' ? teamOutcome : null,
    participants,
  };
}
