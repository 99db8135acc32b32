import * as z from 'zod';

import { createCountInputSchema } from './fields';
import type { Game } from './game';
import { LIMITS } from './limits';
import type { Setting } from './setting';

export const MINUTES_STEP = 15;

export const minutesInputSchema = createCountInputSchema(LIMITS.minutes);

const tonightCriteriaSchema = z.object({
  playerCount: z.int().min(1).max(LIMITS.gamePlayerCount),
  availableMinutes: z.int().min(1).max(LIMITS.minutes),
});
export type TonightCriteria = z.infer<typeof tonightCriteriaSchema>;

export const TONIGHT_CRITERIA_SETTING: Setting<TonightCriteria> = {
  key: 'tonightCriteria',
  schema: tonightCriteriaSchema,
  defaultValue: { playerCount: 4, availableMinutes: 60 },
};

export type TonightGame = Pick<
  Game,
  'id' | 'name' | 'minPlayers' | 'maxPlayers' | 'typicalMinutes' | 'photoPath'
> & {
  /** A wall-clock day as `yyyy-MM-dd`. */
  lastPlayedOn: string | null;
};

export interface NearestMatch {
  gameName: string;
  /** The smallest change to the searched criteria under which the game fits. */
  criteria: TonightCriteria;
}

export interface TonightResult {
  criteria: TonightCriteria;
  games: TonightGame[];
  /** Null if `games` has entries or if no game is owned. */
  nearestMatch: NearestMatch | null;
}
