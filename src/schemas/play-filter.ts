export interface PlayFilter {
  gameId?: string;
  playerId?: string;
  /** A wall-clock day as `yyyy-MM-dd`. */
  day?: string;
  /** The earliest instant, in epoch milliseconds. */
  sinceMs?: number;
  /** Every word must occur in the game name, a nickname, the location or the notes. */
  searchText?: string;
  includesVoided?: boolean;
}
