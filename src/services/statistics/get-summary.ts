import { getWindowStartMs } from '@/lib/statistics/periods';
import { computeHIndex, countMilestones } from '@/lib/statistics/play-counts';
import { selectGameTotals } from '@/repositories/statistics/game-totals';
import { selectPlayerTotals } from '@/repositories/statistics/player-totals';
import type { Summary, SummaryPeriod } from '@/schemas/statistics';

import type { ServiceContext } from '../service-context';

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export async function getSummary(context: ServiceContext, period: SummaryPeriod): Promise<Summary> {
  const startMs = getWindowStartMs(period, context.getCurrentTime());
  const games = await selectGameTotals(context.database, startMs);
  const playCounts = games.map((game) => game.playCount);
  return {
    period,
    startMs,
    playCount: sumValues(playCounts),
    totalMinutes: sumValues(games.map((game) => game.totalMinutes)),
    games,
    players: await selectPlayerTotals(context.database, startMs),
    coopRecord: {
      playCount: sumValues(games.map((game) => game.coopPlayCount)),
      winCount: sumValues(games.map((game) => game.coopWinCount)),
    },
    hIndex: computeHIndex(playCounts),
    milestones: countMilestones(playCounts),
  };
}
