import type {
  ActiveParticipantRow,
  Database,
  PlayRevisionRow,
  PlayRow,
  RevisionParticipantRow,
} from '@/database/tables';
import { toSearchKey } from '@/lib/text';
import { getWallClockDay } from '@/lib/timestamps';
import type { Play, PlayRevision } from '@/schemas/play';

import { insertRows, toIdList, upsertRows } from './batches';

type PlayIdentity = Pick<Play, 'id' | 'createdAt'>;

function toRevisionRow({ snapshot, ...revision }: PlayRevision): PlayRevisionRow {
  return {
    id: revision.id,
    play_id: revision.playId,
    seq: revision.seq,
    kind: revision.kind,
    reason: revision.reason,
    recorded_at: revision.recordedAt,
    game_id: snapshot.gameId,
    game_name_at_play: snapshot.gameNameAtPlay,
    result_mode: snapshot.resultMode,
    played_at: snapshot.playedAt,
    duration_minutes: snapshot.durationMinutes,
    location: snapshot.location,
    notes: snapshot.notes,
    coop_outcome: snapshot.coopOutcome,
  };
}

function toParticipantRows({ id, snapshot }: PlayRevision): RevisionParticipantRow[] {
  return snapshot.participants.map((participant) => ({
    revision_id: id,
    seat: participant.seat,
    player_id: participant.playerId,
    nickname_at_play: participant.nicknameAtPlay,
    score: participant.score,
    is_winner: participant.isWinner ? 1 : 0,
  }));
}

function toPlayRow(play: PlayIdentity, { id, kind, snapshot }: PlayRevision): PlayRow {
  const nicknames = snapshot.participants.map(({ nicknameAtPlay }) => nicknameAtPlay);
  const searchableTexts = [
    snapshot.gameNameAtPlay,
    ...nicknames,
    snapshot.location,
    snapshot.notes,
  ];
  return {
    id: play.id,
    created_at: play.createdAt,
    latest_revision_id: id,
    is_active: kind === 'void' ? 0 : 1,
    game_id: snapshot.gameId,
    game_name_at_play: snapshot.gameNameAtPlay,
    result_mode: snapshot.resultMode,
    played_at_ms: Date.parse(snapshot.playedAt),
    played_on: getWallClockDay(snapshot.playedAt),
    duration_minutes: snapshot.durationMinutes,
    coop_outcome: snapshot.coopOutcome,
    search_text: toSearchKey(searchableTexts.join('\n')),
  };
}

function toActiveParticipantRows(
  play: PlayRow,
  latestRevision: PlayRevision,
): ActiveParticipantRow[] {
  if (play.is_active === 0) return [];
  return toParticipantRows(latestRevision).map((participant) => ({
    play_id: play.id,
    player_id: participant.player_id,
    game_id: play.game_id,
    result_mode: play.result_mode,
    played_at_ms: play.played_at_ms,
    play_created_at: play.created_at,
    nickname_at_play: participant.nickname_at_play,
    score: participant.score,
    is_winner: participant.is_winner,
  }));
}

/**
 * Appends `revisions` and rebuilds the derived rows of `plays`, which may be new or existing.
 * This is the only writer of play data. The last of a play's `revisions` becomes its latest.
 */
export async function appendRevisions(
  transaction: Database,
  plays: PlayIdentity[],
  revisions: PlayRevision[],
): Promise<void> {
  const latestRevisions = new Map(revisions.map((revision) => [revision.playId, revision]));
  const playRows: PlayRow[] = [];
  const activeParticipantRows: ActiveParticipantRow[] = [];
  for (const play of plays) {
    const latestRevision = latestRevisions.get(play.id);
    if (!latestRevision) throw new Error(`revisions has no entry for play ${play.id}`);
    const playRow = toPlayRow(play, latestRevision);
    playRows.push(playRow);
    activeParticipantRows.push(...toActiveParticipantRows(playRow, latestRevision));
  }

  await transaction
    .deleteFrom('active_participants')
    .where('play_id', 'in', toIdList(plays.map(({ id }) => id)))
    .execute();
  await insertRows(transaction, 'play_revisions', revisions.map(toRevisionRow));
  await insertRows(transaction, 'revision_participants', revisions.flatMap(toParticipantRows));
  await upsertRows(transaction, 'plays', playRows);
  await insertRows(transaction, 'active_participants', activeParticipantRows);
}
