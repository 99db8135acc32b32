import type { ReactElement } from 'react';

import { BarChart } from '@/components/statistics/bar-chart';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, formatNumber } from '@/lib/format-values';
import type { HeadToHead } from '@/schemas/statistics';

export function HeadToHeadChart({ opponents }: { opponents: HeadToHead[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <BarChart
      hasTracks
      items={opponents}
      toRow={({ opponentId, nickname, winCount, lossCount }) => ({
        id: opponentId,
        image: <PlayerAvatar playerId={opponentId} nickname={nickname} />,
        label: `Against ${nickname}`,
        valueText: `${formatNumber(winCount)} – ${formatNumber(lossCount)}`,
        valueDescription: `${formatCount(winCount, 'win')} and ${formatCount(lossCount, 'loss', 'losses')}`,
        fraction: winCount / (winCount + lossCount),
        onPress: () => navigation.push('PlayerDetail', { playerId: opponentId }),
      })}
    />
  );
}
