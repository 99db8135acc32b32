import type { Game } from './game';
import type { Play, PlayRevision } from './play';
import type { Player } from './player';

export interface LedgerRecords {
  games: Game[];
  players: Player[];
  plays: Play[];
  /** Each play's revisions are in `seq` order. */
  revisions: PlayRevision[];
}
