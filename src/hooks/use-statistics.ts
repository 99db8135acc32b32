import type { UseQueryResult } from '@tanstack/react-query';

import type { Game } from '@/schemas/game';
import type { ListedPlay } from '@/schemas/play';
import type { PlayFilter } from '@/schemas/play-filter';
import type { Player } from '@/schemas/player';
import {
  SUMMARY_PERIOD_SETTING,
  type DailyPlayCounts,
  type GameStatistics,
  type PlayerStatistics,
  type Summary,
} from '@/schemas/statistics';
import type { TonightGame } from '@/schemas/tonight';
import { getGame } from '@/services/games/game-queries';
import { getPlayer } from '@/services/players/player-queries';
import { listRecentPlays } from '@/services/plays/list-plays';
import { getDailyPlayCounts } from '@/services/statistics/get-daily-play-counts';
import { getGameStatistics } from '@/services/statistics/get-game-statistics';
import { getPlayerStatistics } from '@/services/statistics/get-player-statistics';
import { getSummary } from '@/services/statistics/get-summary';
import { listUnplayedGames } from '@/services/statistics/owned-games';

import { useLedgerQuery } from './use-ledger-query';
import { useSetting } from './use-setting';

/** Summarizes the period that the user chose last. */
export function useSummary(): UseQueryResult<Summary> {
  const { value: period, isLoaded } = useSetting(SUMMARY_PERIOD_SETTING);
  return useLedgerQuery(['summary', period], (context) => getSummary(context, period), {
    isEnabled: isLoaded,
    keepsPreviousData: true,
  });
}

export function useDailyPlayCounts(
  firstDay: string,
  lastDay: string,
): UseQueryResult<DailyPlayCounts> {
  return useLedgerQuery(
    ['dailyPlayCounts', firstDay, lastDay],
    (context) => getDailyPlayCounts(context, firstDay, lastDay),
    { keepsPreviousData: true },
  );
}

export function useUnplayedGames(): UseQueryResult<TonightGame[]> {
  return useLedgerQuery(['unplayedGames'], listUnplayedGames);
}

export function useGameDetail(
  gameId: string,
): UseQueryResult<{ game: Game; statistics: GameStatistics }> {
  return useLedgerQuery(['gameDetail', gameId], async (context) => {
    const game = await getGame(context, gameId);
    return { game, statistics: await getGameStatistics(context, game) };
  });
}

export function usePlayerDetail(
  playerId: string,
): UseQueryResult<{ player: Player; statistics: PlayerStatistics }> {
  return useLedgerQuery(['playerDetail', playerId], async (context) => ({
    player: await getPlayer(context, playerId),
    statistics: await getPlayerStatistics(context, playerId),
  }));
}

export function useRecentPlays(filter: PlayFilter, limit: number): UseQueryResult<ListedPlay[]> {
  return useLedgerQuery(['recentPlays', filter, limit], (context) =>
    listRecentPlays(context, filter, limit),
  );
}
