import type { Participant, PlaySnapshot } from '@/schemas/play';

import { formatNameList, formatNumber, formatOrdinal, joinDetails } from '../format-values';
import { COOP_OUTCOME_LABELS } from '../labels';
import { roundScore } from '../score';
import { isScoreMode } from '../winners';

export interface RankedParticipant extends Participant {
  rank: number;
}

/** Orders by score, best first. Equal scores share a rank unless the tie was broken. */
export function rankParticipants({ resultMode, participants }: PlaySnapshot): RankedParticipant[] {
  const direction = resultMode === 'lowest' ? 1 : -1;
  const compareResults = (first: Participant, second: Participant): number =>
    Number(second.isWinner) - Number(first.isWinner) ||
    direction * ((first.score ?? 0) - (second.score ?? 0));

  return participants
    .map((participant) => ({
      ...participant,
      rank: 1 + participants.filter((other) => compareResults(other, participant) < 0).length,
    }))
    .sort((first, second) => first.rank - second.rank || first.seat - second.seat);
}

export function formatNicknames(participants: Participant[]): string {
  return formatNameList(participants.map(({ nicknameAtPlay }) => nicknameAtPlay));
}

/** "Bo and Zoe · 71", "Team won" or "No winner". */
export function formatResult({ coopOutcome, participants }: PlaySnapshot): string {
  if (coopOutcome) return COOP_OUTCOME_LABELS[coopOutcome];
  const winners = participants.filter(({ isWinner }) => isWinner);
  const score = winners[0]?.score;
  if (score === undefined) return 'No winner';
  return joinDetails(formatNicknames(winners), score !== null && formatNumber(score));
}

/** "7 ahead of Bo" in a score mode, otherwise who played. */
export function formatResultDetail(snapshot: PlaySnapshot): string {
  const ranking = rankParticipants(snapshot);
  const runnerUp = ranking.find(({ isWinner }) => !isWinner);
  if (!isScoreMode(snapshot.resultMode) || !runnerUp) {
    if (ranking.length === 1) return 'Solo play';
    return formatNicknames(snapshot.participants);
  }
  const margin = roundScore(Math.abs((ranking[0]?.score ?? 0) - (runnerUp.score ?? 0)));
  return margin === 0
    ? `Won the tie with ${runnerUp.nicknameAtPlay}`
    : `${formatNumber(margin)} ahead of ${runnerUp.nicknameAtPlay}`;
}

/** The accessible name of a participant: "Ann, winner, 1st, score 92". */
export function describeParticipant({
  nicknameAtPlay,
  isWinner,
  score,
  rank,
}: RankedParticipant): string {
  const scoreParts = score === null ? [] : [formatOrdinal(rank), `score ${formatNumber(score)}`];
  return [nicknameAtPlay, ...(isWinner ? ['winner'] : []), ...scoreParts].join(', ');
}
