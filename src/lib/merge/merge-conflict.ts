import type { Game } from '@/schemas/game';
import type { PlayRevision } from '@/schemas/play';
import type { Player } from '@/schemas/player';

export type MergeSide = 'local' | 'file';

/** Two different versions of one record, and the side whose version will be current. */
export interface VersionConflict<Version> {
  local: Version;
  file: Version;
  winner: MergeSide;
}

export type MergeConflict =
  | ({ type: 'game' } & VersionConflict<Game>)
  | ({ type: 'player' } & VersionConflict<Player>)
  /** The file adds revisions to a local play. The versions are each side's latest revision. */
  | ({ type: 'history'; hasDiverged: boolean } & VersionConflict<PlayRevision>)
  /** One revision id has different content on the two sides. */
  | { type: 'revision'; local: PlayRevision }
  | { type: 'nickname'; nickname: string; freeNickname: string };
