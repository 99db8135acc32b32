import * as z from 'zod';

import type { CollectionStatus, Game } from './game';
import type { Player } from './player';
import type { Setting } from './setting';

const catalogSortSchema = z.enum(['name', 'lastPlayed', 'playCount']);
export type CatalogSort = z.infer<typeof catalogSortSchema>;

export interface CatalogQuery {
  /** Every word must occur in the name. Case and accents are ignored. */
  search?: string;
  sort?: CatalogSort;
}

export interface GameQuery extends CatalogQuery {
  status?: CollectionStatus;
}

/** Counts active plays only. */
export interface PlayActivity {
  playCount: number;
  /** The wall-clock day of the most recent play as `yyyy-MM-dd`. */
  lastPlayedOn: string | null;
}

export type GameListItem = Game & PlayActivity;
export type PlayerListItem = Player & PlayActivity;

export interface GamePage {
  games: GameListItem[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export const GAME_SORT_SETTING: Setting<CatalogSort> = {
  key: 'gameSort',
  schema: catalogSortSchema,
  defaultValue: 'name',
};

export const PLAYER_SORT_SETTING: Setting<CatalogSort> = {
  ...GAME_SORT_SETTING,
  key: 'playerSort',
};

const gameLayoutSchema = z.enum(['rows', 'grid']);
export type GameLayout = z.infer<typeof gameLayoutSchema>;

export const GAME_LAYOUT_SETTING: Setting<GameLayout> = {
  key: 'gameLayout',
  schema: gameLayoutSchema,
  defaultValue: 'rows',
};
