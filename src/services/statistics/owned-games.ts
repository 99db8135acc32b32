import {
  selectFittingGames,
  selectNearestMatch,
  selectUnplayedGames,
} from '@/repositories/statistics/owned-games';
import type { TonightCriteria, TonightGame, TonightResult } from '@/schemas/tonight';

import type { ServiceContext } from '../service-context';

export async function findTonightGames(
  { database }: ServiceContext,
  criteria: TonightCriteria,
): Promise<TonightResult> {
  const games = await selectFittingGames(database, criteria);
  const nearestMatch = games.length === 0 ? await selectNearestMatch(database, criteria) : null;
  return { criteria, games, nearestMatch };
}

export function listUnplayedGames({ database }: ServiceContext): Promise<TonightGame[]> {
  return selectUnplayedGames(database);
}
