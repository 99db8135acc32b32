import type { Kysely } from 'kysely';

import type { CollectionStatus, ResultMode } from '@/schemas/game';
import type { CoopOutcome, RevisionKind } from '@/schemas/play';

export type SqlBoolean = 0 | 1;

export interface GameRow {
  id: string;
  name: string;
  /** `toSearchKey(name)` */
  search_key: string;
  min_players: number;
  max_players: number;
  typical_minutes: number;
  result_mode: ResultMode;
  collection_status: CollectionStatus;
  notes: string;
  photo_path: string | null;
  created_at: string;
  updated_at: string;
}

export interface PlayerRow {
  id: string;
  nickname: string;
  /** `toIdentityKey(nickname)`, unique among active players. */
  identity_key: string;
  /** `toSearchKey(nickname)` */
  search_key: string;
  notes: string;
  is_active: SqlBoolean;
  created_at: string;
  updated_at: string;
}

/** Every column after `created_at` is derived from the play's latest revision. */
export interface PlayRow {
  id: string;
  created_at: string;
  latest_revision_id: string;
  is_active: SqlBoolean;
  game_id: string;
  game_name_at_play: string;
  result_mode: ResultMode;
  /** The instant, for ordering and time windows. */
  played_at_ms: number;
  /** The wall-clock day as `yyyy-MM-dd`, for month groups and the calendar. */
  played_on: string;
  duration_minutes: number;
  coop_outcome: CoopOutcome | null;
  /** The search keys of the game name, nicknames, location and notes. */
  search_text: string;
}

export interface PlayRevisionRow {
  id: string;
  play_id: string;
  seq: number;
  kind: RevisionKind;
  reason: string | null;
  recorded_at: string;
  game_id: string;
  game_name_at_play: string;
  result_mode: ResultMode;
  played_at: string;
  duration_minutes: number;
  location: string;
  notes: string;
  coop_outcome: CoopOutcome | null;
}

export interface RevisionParticipantRow {
  revision_id: string;
  seat: number;
  player_id: string;
  nickname_at_play: string;
  score: number | null;
  is_winner: SqlBoolean;
}

/** Derived: the participants of the latest revision of each active play. Never updated. */
export interface ActiveParticipantRow {
  play_id: string;
  player_id: string;
  game_id: string;
  result_mode: ResultMode;
  played_at_ms: number;
  play_created_at: string;
  nickname_at_play: string;
  score: number | null;
  is_winner: SqlBoolean;
}

/** Derived from `active_participants` by triggers. A player without active plays has no row. */
export interface PlayerTotalsRow {
  player_id: string;
  play_count: number;
  win_count: number;
}

/** Derived by triggers: the number of active plays that `winner_id` won and `loser_id` did not. */
export interface HeadToHeadTotalsRow {
  winner_id: string;
  loser_id: string;
  win_count: number;
}

/** Device-local preferences and drafts. Backups do not contain them. */
export interface SettingRow {
  key: string;
  value_json: string;
}

export interface Tables {
  games: GameRow;
  players: PlayerRow;
  plays: PlayRow;
  play_revisions: PlayRevisionRow;
  revision_participants: RevisionParticipantRow;
  active_participants: ActiveParticipantRow;
  player_totals: PlayerTotalsRow;
  head_to_head_totals: HeadToHeadTotalsRow;
  settings: SettingRow;
}

/** The database or a transaction on it. Querying the former inside the latter deadlocks. */
export type Database = Kysely<Tables>;
