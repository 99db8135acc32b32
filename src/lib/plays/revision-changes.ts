import type { Participant, PlaySnapshot } from '@/schemas/play';

import { formatPlayedAt, type DateOptions } from '../format-dates';
import { formatDuration, formatNumber } from '../format-values';
import { COOP_OUTCOME_LABELS, RESULT_MODE_LABELS } from '../labels';
import { formatNicknames } from './play-result';

function formatFields(snapshot: PlaySnapshot, options: DateOptions): Record<string, string> {
  const { coopOutcome, durationMinutes, participants } = snapshot;
  return {
    Game: snapshot.gameNameAtPlay,
    Scoring: RESULT_MODE_LABELS[snapshot.resultMode],
    Date: formatPlayedAt(snapshot.playedAt, options),
    Duration: durationMinutes > 0 ? formatDuration(durationMinutes) : 'not timed',
    Location: snapshot.location || 'none',
    Winner: coopOutcome
      ? COOP_OUTCOME_LABELS[coopOutcome]
      : formatNicknames(participants.filter(({ isWinner }) => isWinner)) || 'nobody',
  };
}

function describeParticipantChanges(previous: Participant[], next: Participant[]): string[] {
  const findIn = (list: Participant[], { playerId }: Participant): Participant | undefined =>
    list.find((other) => other.playerId === playerId);
  const added = next.filter((participant) => !findIn(previous, participant));
  const removed = previous.filter((participant) => !findIn(next, participant));

  const changes: string[] = [];
  if (added.length > 0) changes.push(`Added ${formatNicknames(added)}`);
  if (removed.length > 0) changes.push(`Removed ${formatNicknames(removed)}`);
  const isReordered = next.some(({ playerId }, index) => playerId !== previous[index]?.playerId);
  if (changes.length === 0 && isReordered) changes.push('Seat order changed');

  for (const participant of next) {
    const previousScore = findIn(previous, participant)?.score ?? null;
    if (previousScore === null || participant.score === null || previousScore === participant.score)
      continue;
    changes.push(
      `${participant.nicknameAtPlay}’s score ${formatNumber(previousScore)} → ${formatNumber(participant.score)}`,
    );
  }
  return changes;
}

/** Returns one line per difference, such as "Duration 15 min → 1 h 15 min". */
export function describeChanges(
  previous: PlaySnapshot,
  next: PlaySnapshot,
  options: DateOptions,
): string[] {
  const previousFields = formatFields(previous, options);
  const fieldChanges = Object.entries(formatFields(next, options))
    .filter(([label, text]) => text !== previousFields[label])
    .map(([label, text]) => `${label} ${previousFields[label]} → ${text}`);
  return [
    ...describeParticipantChanges(previous.participants, next.participants),
    ...fieldChanges,
    ...(previous.notes === next.notes ? [] : ['Notes edited']),
  ];
}
