import { findLongestWinStreak } from '@/lib/statistics/play-counts';
import {
  selectHeadToHead,
  selectMostPlayedGames,
  selectPlayerAggregates,
  selectPlayerLastPlayedOn,
} from '@/repositories/statistics/player-statistics';
import type { PlayerStatistics } from '@/schemas/statistics';

import type { ServiceContext } from '../service-context';

const MOST_PLAYED_GAME_COUNT = 5;

export async function getPlayerStatistics(
  { database }: ServiceContext,
  playerId: string,
): Promise<PlayerStatistics> {
  const { winFlags, ...record } = await selectPlayerAggregates(database, playerId);
  return {
    ...record,
    lastPlayedOn: await selectPlayerLastPlayedOn(database, playerId),
    longestWinStreak: findLongestWinStreak(winFlags),
    mostPlayedGames: await selectMostPlayedGames(database, playerId, MOST_PLAYED_GAME_COUNT),
    opponents: await selectHeadToHead(database, playerId),
  };
}
