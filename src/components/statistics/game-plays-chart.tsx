import type { ReactElement } from 'react';

import { GameCover } from '@/components/ui/game-cover';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, formatNumber } from '@/lib/format-values';
import type { GamePlayCount } from '@/schemas/statistics';

import { BarChart } from './bar-chart';

/** `games` is ordered by play count, descending. */
export function GamePlaysChart({ games }: { games: GamePlayCount[] }): ReactElement {
  const navigation = useAppNavigation();
  const maxPlayCount = games[0]?.playCount ?? 1;
  return (
    <BarChart
      items={games}
      toRow={({ gameId, name, photoPath, playCount }) => ({
        id: gameId,
        image: (
          <GameCover game={{ id: gameId, name, photoPath }} size={34} className="rounded-lg" />
        ),
        label: name,
        valueText: formatNumber(playCount),
        valueDescription: formatCount(playCount, 'play'),
        fraction: playCount / maxPlayCount,
        onPress: () => navigation.push('GameDetail', { gameId }),
      })}
    />
  );
}
