function createAppendOnlyTriggers(tableName: string): string[] {
  return ['update', 'delete'].map(
    (operation) => `CREATE TRIGGER ${tableName}_reject_${operation}
      BEFORE ${operation} ON ${tableName}
      BEGIN SELECT RAISE(ABORT, '${tableName} is append-only'); END`,
  );
}

/**
 * Adds `delta` to the totals of one participant, and to those of each pair that it forms with the
 * play's other rows. Row triggers fire one at a time, so each pair is counted once.
 */
function createTotalsTrigger(operation: string, row: 'NEW' | 'OLD', delta: 1 | -1): string {
  return `CREATE TRIGGER active_participants_count_${operation}
    AFTER ${operation} ON active_participants
    BEGIN
      INSERT INTO player_totals VALUES (${row}.player_id, ${delta}, ${delta} * ${row}.is_winner)
      ON CONFLICT DO UPDATE SET
        play_count = play_count + excluded.play_count, win_count = win_count + excluded.win_count;

      INSERT INTO head_to_head_totals
      SELECT iif(is_winner, player_id, ${row}.player_id), iif(is_winner, ${row}.player_id, player_id),
        ${delta}
      FROM active_participants WHERE play_id = ${row}.play_id AND is_winner != ${row}.is_winner
      ON CONFLICT DO UPDATE SET win_count = win_count + excluded.win_count;
    END`;
}

export const CREATE_LEDGER: string[] = [
  `CREATE TABLE games (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    search_key TEXT NOT NULL,
    min_players INTEGER NOT NULL,
    max_players INTEGER NOT NULL,
    typical_minutes INTEGER NOT NULL,
    result_mode TEXT NOT NULL,
    collection_status TEXT NOT NULL,
    notes TEXT NOT NULL,
    photo_path TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX games_by_name ON games (search_key, id)`,

  `CREATE TABLE players (
    id TEXT NOT NULL PRIMARY KEY,
    nickname TEXT NOT NULL,
    identity_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    notes TEXT NOT NULL,
    is_active INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE UNIQUE INDEX active_players_by_nickname ON players (identity_key) WHERE is_active = 1`,

  `CREATE TABLE plays (
    id TEXT NOT NULL PRIMARY KEY,
    created_at TEXT NOT NULL,
    latest_revision_id TEXT NOT NULL UNIQUE
      REFERENCES play_revisions (id) DEFERRABLE INITIALLY DEFERRED,
    is_active INTEGER NOT NULL,
    game_id TEXT NOT NULL REFERENCES games (id),
    game_name_at_play TEXT NOT NULL,
    result_mode TEXT NOT NULL,
    played_at_ms INTEGER NOT NULL,
    played_on TEXT NOT NULL,
    duration_minutes INTEGER NOT NULL,
    coop_outcome TEXT,
    search_text TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX plays_by_time ON plays (played_at_ms, created_at, id, is_active)`,
  `CREATE INDEX plays_by_game
    ON plays (game_id, played_at_ms, created_at, id, is_active, duration_minutes, coop_outcome,
      played_on, game_name_at_play)`,
  `CREATE INDEX plays_by_day ON plays (played_on, is_active, duration_minutes)`,
  `CREATE INDEX plays_by_creation ON plays (created_at)`,

  `CREATE TABLE play_revisions (
    id TEXT NOT NULL PRIMARY KEY,
    play_id TEXT NOT NULL REFERENCES plays (id) DEFERRABLE INITIALLY DEFERRED,
    seq INTEGER NOT NULL,
    kind TEXT NOT NULL,
    reason TEXT,
    recorded_at TEXT NOT NULL,
    game_id TEXT NOT NULL REFERENCES games (id),
    game_name_at_play TEXT NOT NULL,
    result_mode TEXT NOT NULL,
    played_at TEXT NOT NULL,
    duration_minutes INTEGER NOT NULL,
    location TEXT NOT NULL,
    notes TEXT NOT NULL,
    coop_outcome TEXT,
    UNIQUE (play_id, seq)
  ) STRICT`,
  `CREATE INDEX play_revisions_by_game ON play_revisions (game_id)`,
  ...createAppendOnlyTriggers('play_revisions'),

  `CREATE TABLE revision_participants (
    revision_id TEXT NOT NULL REFERENCES play_revisions (id),
    seat INTEGER NOT NULL,
    player_id TEXT NOT NULL REFERENCES players (id),
    nickname_at_play TEXT NOT NULL,
    score REAL,
    is_winner INTEGER NOT NULL,
    PRIMARY KEY (revision_id, seat),
    UNIQUE (player_id, revision_id)
  ) STRICT, WITHOUT ROWID`,
  ...createAppendOnlyTriggers('revision_participants'),

  `CREATE TABLE active_participants (
    play_id TEXT NOT NULL REFERENCES plays (id),
    player_id TEXT NOT NULL REFERENCES players (id),
    game_id TEXT NOT NULL,
    result_mode TEXT NOT NULL,
    played_at_ms INTEGER NOT NULL,
    play_created_at TEXT NOT NULL,
    nickname_at_play TEXT NOT NULL,
    score REAL,
    is_winner INTEGER NOT NULL,
    PRIMARY KEY (play_id, player_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX active_participants_by_player
    ON active_participants (player_id, played_at_ms, play_created_at, play_id, is_winner)`,
  `CREATE INDEX active_participants_by_player_and_game ON active_participants (player_id, game_id)`,

  `CREATE TABLE player_totals (
    player_id TEXT NOT NULL PRIMARY KEY,
    play_count INTEGER NOT NULL,
    win_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE head_to_head_totals (
    winner_id TEXT NOT NULL,
    loser_id TEXT NOT NULL,
    win_count INTEGER NOT NULL,
    PRIMARY KEY (winner_id, loser_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX head_to_head_totals_by_loser ON head_to_head_totals (loser_id)`,
  createTotalsTrigger('insert', 'NEW', 1),
  createTotalsTrigger('delete', 'OLD', -1),
  ...[
    ['player_totals', 'play_count', 'player_id = NEW.player_id'],
    ['head_to_head_totals', 'win_count', 'winner_id = NEW.winner_id AND loser_id = NEW.loser_id'],
  ].map(
    ([tableName, countColumn, keyCondition]) => `CREATE TRIGGER ${tableName}_delete_zero
      AFTER UPDATE ON ${tableName} WHEN NEW.${countColumn} = 0
      BEGIN DELETE FROM ${tableName} WHERE ${keyCondition}; END`,
  ),

  `CREATE TABLE settings (key TEXT NOT NULL PRIMARY KEY, value_json TEXT NOT NULL) STRICT`,
];
