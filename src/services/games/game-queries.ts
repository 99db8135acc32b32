import { AppError } from '@/lib/errors';
import { hasGameRevisions, selectGameListItems } from '@/repositories/game-catalog';
import { selectGamesByIds } from '@/repositories/game-records';
import { countRows } from '@/repositories/record-counts';
import type { GamePage, GameQuery } from '@/schemas/catalog';
import type { Game } from '@/schemas/game';

import type { ServiceContext } from '../service-context';

export const GAME_PAGE_SIZE = 60;

export async function listGames(
  { database }: ServiceContext,
  query: GameQuery = {},
  offset = 0,
): Promise<GamePage> {
  const games = await selectGameListItems(database, query, { offset, limit: GAME_PAGE_SIZE });
  return { games, nextOffset: games.length < GAME_PAGE_SIZE ? null : offset + GAME_PAGE_SIZE };
}

export function countGames({ database }: ServiceContext): Promise<number> {
  return countRows(database, 'games');
}

export async function getGame({ database }: ServiceContext, gameId: string): Promise<Game> {
  const [game] = await selectGamesByIds(database, [gameId]);
  if (game) return game;
  throw new AppError(`Game ${gameId} does not exist`, {
    userMessage: 'This game is no longer in your ledger.',
  });
}

export async function canDeleteGame(context: ServiceContext, gameId: string): Promise<boolean> {
  return !(await hasGameRevisions(context.database, gameId));
}
