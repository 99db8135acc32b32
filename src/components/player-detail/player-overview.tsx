import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FactRow } from '@/components/statistics/fact-row';
import { NotesCard } from '@/components/statistics/notes-card';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { StatisticStrip } from '@/components/ui/statistic-strip';
import { Text } from '@/components/ui/text';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatDaysAgo } from '@/lib/format-dates';
import { formatNumber, formatPercentage } from '@/lib/format-values';
import type { Player } from '@/schemas/player';
import type { PlayerStatistics } from '@/schemas/statistics';

interface PlayerOverviewProps {
  player: Player;
  statistics: PlayerStatistics;
}

export function PlayerOverview({ player, statistics }: PlayerOverviewProps): ReactElement {
  const { now } = useDateOptions();
  const { playCount, winCount, lastPlayedOn, longestWinStreak } = statistics;
  return (
    <>
      <View className="items-center gap-1">
        <PlayerAvatar playerId={player.id} nickname={player.nickname} size={84} />
        <Text variant="title" role="heading" aria-level={2} className="max-w-full text-center">
          {player.nickname}
        </Text>
        <Text variant="caption" className="text-center">
          {lastPlayedOn ? `Last played ${formatDaysAgo(lastPlayedOn, now)}` : 'Has not played yet'}
        </Text>
        {!player.active && <Badge label="Inactive" />}
      </View>
      <StatisticStrip
        statistics={[
          { label: 'Plays', value: formatNumber(playCount) },
          { label: 'Wins', value: formatNumber(winCount) },
          { label: 'Win rate', value: formatPercentage(winCount, playCount) },
        ]}
      />
      {playCount > 0 && (
        <RowGroup>
          <FactRow
            icon={Flame}
            label="Longest winning streak"
            value={formatNumber(longestWinStreak)}
            description="Most plays won in a row"
          />
        </RowGroup>
      )}
      <NotesCard notes={player.notes} />
    </>
  );
}
