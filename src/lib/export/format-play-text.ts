import { format } from 'date-fns/format';

import { formatWallClockTime, parseDay } from '@/lib/format-dates';
import { formatDuration, formatNumber, joinDetails } from '@/lib/format-values';
import { COOP_OUTCOME_LABELS, RESULT_MODE_LABELS } from '@/lib/labels';
import { rankParticipants, type RankedParticipant } from '@/lib/plays/play-result';
import { getWallClockDay } from '@/lib/timestamps';
import type { PlaySnapshot } from '@/schemas/play';

function formatParticipant(participant: RankedParticipant, isCooperative: boolean): string {
  const { rank, nicknameAtPlay, score, isWinner } = participant;
  const line =
    score === null ? `- ${nicknameAtPlay}` : `${rank}. ${nicknameAtPlay}: ${formatNumber(score)}`;
  return isWinner && !isCooperative ? `${line} (winner)` : line;
}

/** Returns one play as a block without empty lines, so that an empty line can separate plays. */
export function formatPlayText(snapshot: PlaySnapshot, uses24HourClock = true): string {
  const { playedAt, durationMinutes, coopOutcome, notes } = snapshot;
  const day = format(parseDay(getWallClockDay(playedAt)), 'EEE d MMM yyyy');
  const lines = [
    snapshot.gameNameAtPlay,
    joinDetails(
      `${day}, ${formatWallClockTime(playedAt, uses24HourClock)}`,
      durationMinutes > 0 && formatDuration(durationMinutes),
      snapshot.location,
    ),
    joinDetails(
      RESULT_MODE_LABELS[snapshot.resultMode],
      coopOutcome && COOP_OUTCOME_LABELS[coopOutcome],
    ),
    ...rankParticipants(snapshot).map((participant) =>
      formatParticipant(participant, coopOutcome !== null),
    ),
  ];
  const noteLines = notes.split(/[\r\n]/).filter((line) => line.trim() !== '');
  if (noteLines.length > 0) lines.push(`Notes: ${noteLines.join('\n  ')}`);
  return lines.join('\n');
}
