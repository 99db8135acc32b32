import { createFormValues } from '@/lib/plays/form-values';
import type { Game } from '@/schemas/game';
import type { PlaySnapshot } from '@/schemas/play';
import type { PlayFormValues } from '@/schemas/play-form';
import type { Player } from '@/schemas/player';

import { insertGame, insertPlayers } from './records';
import { createTestContext, TEST_START_TIME } from './test-context';

/** A ledger with one game and the players Ann, Bo and Jo. */
export async function createLedger(gameOverrides: Partial<Game> = {}) {
  const context = await createTestContext();
  const game = await insertGame(context, gameOverrides);
  const players = await insertPlayers(context, 'Ann', 'Bo', 'Jo');
  const [ann, bo, jo] = players;
  return { context, game, players, ann, bo, jo };
}

export function toInput({ gameNameAtPlay, ...snapshot }: PlaySnapshot, overrides = {}) {
  return { ...snapshot, ...overrides };
}

export function buildFormValues(
  game: Game,
  players: Player[],
  scoreTexts: string[] = [],
  overrides: Partial<PlayFormValues> = {},
) {
  return {
    ...createFormValues(game, new Date(TEST_START_TIME)),
    players: players.map(({ id, nickname }) => ({ id, nickname })),
    scoreTexts: Object.fromEntries(players.map(({ id }, index) => [id, scoreTexts[index]])),
    ...overrides,
  };
}
