import { sql, type RawBuilder } from 'kysely';

// Correlated subqueries that cost one index seek per row. A summary window has no upper bound, so
// a group's most recent play in the window is also its most recent play of all.

function getLatestPlayColumn<Value>(column: string, gameIdColumn: string): RawBuilder<Value> {
  return sql`(
    SELECT ${sql.ref(`latest.${column}`)} FROM plays AS latest
    WHERE latest.game_id = ${sql.ref(gameIdColumn)} AND latest.is_active = 1
    ORDER BY latest.played_at_ms DESC, latest.created_at DESC, latest.id DESC LIMIT 1
  )`;
}

/** The game must have an active play. */
export function getLatestGameName(gameIdColumn: string): RawBuilder<string> {
  return getLatestPlayColumn('game_name_at_play', gameIdColumn);
}

export function getGameLastPlayedOn(gameIdColumn: string): RawBuilder<string | null> {
  return getLatestPlayColumn('played_on', gameIdColumn);
}

function getLatestParticipantColumn<Value>(
  column: string,
  playerIdColumn: string,
): RawBuilder<Value> {
  return sql`(
    SELECT ${sql.ref(`latest.${column}`)} FROM active_participants AS latest
    WHERE latest.player_id = ${sql.ref(playerIdColumn)}
    ORDER BY latest.played_at_ms DESC, latest.play_created_at DESC, latest.play_id DESC LIMIT 1
  )`;
}

/** The player must have an active play. */
export function getLatestNickname(playerIdColumn: string): RawBuilder<string> {
  return getLatestParticipantColumn('nickname_at_play', playerIdColumn);
}

export function getPlayerLastPlayedOn(playerIdColumn: string): RawBuilder<string | null> {
  const playId = getLatestParticipantColumn('play_id', playerIdColumn);
  return sql`(SELECT played_on FROM plays WHERE plays.id = ${playId})`;
}
