import type { ReactElement } from 'react';

import { PlayerAvatar } from '@/components/ui/player-avatar';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, formatNumber } from '@/lib/format-values';
import type { PlayerTotals } from '@/schemas/statistics';

import { BarChart } from './bar-chart';

/** `players` is ordered by win count, descending. */
export function PlayerWinsChart({ players }: { players: PlayerTotals[] }): ReactElement {
  const navigation = useAppNavigation();
  const maxWinCount = players[0]?.winCount || 1;
  return (
    <BarChart
      items={players}
      toRow={({ playerId, nickname, winCount, playCount }) => ({
        id: playerId,
        image: <PlayerAvatar playerId={playerId} nickname={nickname} />,
        label: nickname,
        valueText: `${formatNumber(winCount)} of ${formatNumber(playCount)}`,
        valueDescription: `${formatCount(winCount, 'win')} in ${formatCount(playCount, 'play')}`,
        fraction: winCount / maxWinCount,
        onPress: () => navigation.push('PlayerDetail', { playerId }),
      })}
    />
  );
}
