import type { ResultMode } from '@/schemas/game';

import type { Finding } from './findings';

export type ImportFormat = 'bgStatsExport' | 'bgStatsPlayFile' | 'bggCollection';

/** One row or entry of a file. Several may share an `id`. Null marks a value that is absent. */
export interface SourceGame {
  id: string;
  name: string;
  minPlayers: number | null;
  maxPlayers: number | null;
  typicalMinutes: number | null;
  resultMode: ResultMode | null;
  isOwned: boolean;
  isPreviouslyOwned: boolean;
  isWishlisted: boolean;
  isPureExpansion: boolean;
  /** True if the file has a play count for the game, but not the plays themselves. */
  hasUndatedPlays: boolean;
  /** The number of rows or copies that this entry stands for. */
  copyCount: number;
  comments: string[];
  modifiedAt: string;
}

export interface SourcePlayer {
  id: string;
  name: string;
  isGuest: boolean;
  modifiedAt: string;
}

export interface SourceParticipant {
  player: SourcePlayer;
  scoreText: string;
  isWinner: boolean;
  team: string | null;
}

export interface SourcePlay {
  id: string;
  gameId: string;
  /** The mode that the file asks for, which the recorded result may contradict. */
  resultMode: ResultMode;
  playedAt: string;
  enteredAt: string;
  modifiedAt: string;
  durationMinutes: number;
  location: string;
  comments: string;
  variants: string[];
  expansionNames: string[];
  isIgnored: boolean;
  /** No player is repeated. Empty if the file lists nobody. */
  participants: SourceParticipant[];
}

/** The content of a file under ledger ids, before the ledger's limits and rules are applied. */
export interface ImportSource {
  format: ImportFormat;
  games: SourceGame[];
  /** The named players. Guests appear only as participants. */
  players: SourcePlayer[];
  plays: SourcePlay[];
  unusableRecords: Finding[];
}

/**
 * The timestamp of a record that its file does not date. It is the same on every device and older
 * than any edit, so in a merge an edited record always wins over an untouched import.
 */
export const UNDATED_TIMESTAMP = '2000-01-01T00:00:00.000Z';
