import type { Database, PlayRevisionRow, RevisionParticipantRow } from '@/database/tables';
import { groupByKey } from '@/lib/arrays';
import type { Participant, PlayRevision } from '@/schemas/play';

import { toIdList } from './batches';

function toParticipant(row: RevisionParticipantRow): Participant {
  return {
    playerId: row.player_id,
    nicknameAtPlay: row.nickname_at_play,
    score: row.score,
    isWinner: row.is_winner === 1,
    seat: row.seat,
  };
}

function toRevision(row: PlayRevisionRow, participantRows: RevisionParticipantRow[]): PlayRevision {
  return {
    id: row.id,
    playId: row.play_id,
    seq: row.seq,
    kind: row.kind,
    reason: row.reason,
    recordedAt: row.recorded_at,
    snapshot: {
      gameId: row.game_id,
      gameNameAtPlay: row.game_name_at_play,
      resultMode: row.result_mode,
      playedAt: row.played_at,
      durationMinutes: row.duration_minutes,
      location: row.location,
      notes: row.notes,
      coopOutcome: row.coop_outcome,
      participants: participantRows.map(toParticipant),
    },
  };
}

/** Returns the revisions whose `column` is one of `ids`, ordered by play id and then by `seq`. */
export async function selectRevisions(
  database: Database,
  column: 'id' | 'play_id',
  ids: string[],
): Promise<PlayRevision[]> {
  const revisionRows = await database
    .selectFrom('play_revisions')
    .selectAll()
    .where(column, 'in', toIdList(ids))
    .orderBy('play_id')
    .orderBy('seq')
    .execute();
  const participantRows = await database
    .selectFrom('revision_participants')
    .selectAll()
    .where('revision_id', 'in', toIdList(revisionRows.map(({ id }) => id)))
    .orderBy('revision_id')
    .orderBy('seat')
    .execute();

  const participantsByRevision = groupByKey(participantRows, (row) => row.revision_id);
  return revisionRows.map((row) => toRevision(row, participantsByRevision.get(row.id) ?? []));
}
