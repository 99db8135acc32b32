import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';

import { INITIAL_ROW_COUNT } from '@/components/statistics/bar-chart';
import { CoopRecordCard } from '@/components/statistics/coop-record-card';
import { GamePlaysChart } from '@/components/statistics/game-plays-chart';
import { PlayerWinsChart } from '@/components/statistics/player-wins-chart';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { SectionHeader } from '@/components/ui/section-header';
import { StatisticStrip } from '@/components/ui/statistic-strip';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, formatDuration, formatNumber, joinDetails } from '@/lib/format-values';
import type { Summary } from '@/schemas/statistics';

import { EmptyPeriod } from './empty-period';

export function PeriodFigures({ summary }: { summary: Summary }): ReactElement {
  const navigation = useAppNavigation();
  const { period, playCount, totalMinutes, games } = summary;

  function openPlayList(): void {
    navigation.push('PlayList', {
      title: period === 'all' ? 'All plays' : `Last ${period} days`,
      filter: { sinceMs: summary.startMs ?? undefined },
    });
  }

  return (
    <>
      <StatisticStrip
        statistics={[
          { label: 'Plays', value: formatNumber(playCount) },
          { label: 'Minutes', value: formatNumber(totalMinutes) },
          { label: 'Games', value: formatNumber(games.length) },
        ]}
      />
      {playCount === 0 ? (
        <EmptyPeriod period={period} />
      ) : (
        <>
          <SectionHeader
            title="Plays per game"
            action={{ label: 'Full table', onPress: () => navigation.push('GameTotals') }}
          />
          <GamePlaysChart games={games.slice(0, INITIAL_ROW_COUNT)} />
          <SectionHeader title="Wins per player" />
          <PlayerWinsChart players={summary.players} />
        </>
      )}
      <CoopRecordCard record={summary.coopRecord} />
      {playCount > 0 && (
        <RowGroup>
          <MenuRow
            icon={List}
            label="See these plays"
            description={joinDetails(
              formatCount(playCount, 'play'),
              totalMinutes > 0 && formatDuration(totalMinutes),
            )}
            onPress={openPlayList}
          />
        </RowGroup>
      )}
    </>
  );
}
