import { groupByKey } from '@/lib/arrays';
import { parseScoreOrNull } from '@/lib/score';
import { isResultConsistent, isScoreMode } from '@/lib/winners';
import type { ResultMode } from '@/schemas/game';
import type { PlaySnapshot } from '@/schemas/play';
import type { Player } from '@/schemas/player';

import type { SourceParticipant } from './import-source';

/** A participant of the file, as the ledger player that it resolved to. */
export interface ResolvedParticipant extends Omit<SourceParticipant, 'player'> {
  player: Player;
}

type PlayResult = Pick<PlaySnapshot, 'resultMode' | 'coopOutcome' | 'participants'>;

function buildResult(resultMode: ResultMode, participants: ResolvedParticipant[]): PlayResult {
  const teamOutcome = participants.some(({ isWinner }) => isWinner) ? 'won' : 'lost';
  return {
    resultMode,
    coopOutcome: resultMode === 'coop' ? teamOutcome : null,
    participants: participants.map(({ player, scoreText, isWinner }, index) => ({
      playerId: player.id,
      nicknameAtPlay: player.nickname,
      score: isScoreMode(resultMode) ? parseScoreOrNull(scoreText) : null,
      isWinner,
      seat: index + 1,
    })),
  };
}

/** Keeps the recorded winners. If they contradict `resultMode`, the result has no scores. */
export function convertResult(
  resultMode: ResultMode,
  participants: ResolvedParticipant[],
): PlayResult {
  const result = buildResult(resultMode, participants);
  return isResultConsistent(result) ? result : buildResult('none', participants);
}

/** Returns a line for the notes, or no line if nobody has a score. Unreadable text is kept. */
export function describeScores(participants: ResolvedParticipant[]): string[] {
  const scores = participants
    .filter(({ scoreText }) => scoreText !== '')
    .map(
      ({ player, scoreText }) => `${player.nickname} ${parseScoreOrNull(scoreText) ?? scoreText}`,
    );
  return scores.length > 0 ? [`Scores: ${scores.join(', ')}`] : [];
}

/** Returns a line for each team, numbered in the order of the seats. */
export function describeTeams(participants: ResolvedParticipant[]): string[] {
  const members = participants.filter(({ team }) => team !== null);
  return [...groupByKey(members, ({ team }) => team).values()].map(
    (team, index) => `Team ${index + 1}: ${team.map(({ player }) => player.nickname).join(', ')}`,
  );
}
