import { isScoreMode } from '@/lib/winners';
import {
  selectGameAggregates,
  selectScoreStatistics,
} from '@/repositories/statistics/game-statistics';
import { selectPlayerTotalsForGame } from '@/repositories/statistics/player-totals';
import type { Game } from '@/schemas/game';
import type { GameStatistics } from '@/schemas/statistics';

import type { ServiceContext } from '../service-context';

export async function getGameStatistics(
  { database }: ServiceContext,
  { id, resultMode }: Pick<Game, 'id' | 'resultMode'>,
): Promise<GameStatistics> {
  const { coopPlayCount, coopWinCount, ...aggregates } = await selectGameAggregates(database, id);
  return {
    ...aggregates,
    scores: isScoreMode(resultMode) ? await selectScoreStatistics(database, id, resultMode) : null,
    players: await selectPlayerTotalsForGame(database, id),
    coopRecord: { playCount: coopPlayCount, winCount: coopWinCount },
  };
}
