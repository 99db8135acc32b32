import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { CoopRecordCard } from '@/components/statistics/coop-record-card';
import { FactRow } from '@/components/statistics/fact-row';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { StatisticStrip } from '@/components/ui/statistic-strip';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatDay } from '@/lib/format-dates';
import { formatDuration, formatNameList, formatNumber, joinDetails } from '@/lib/format-values';
import { isScoreMode } from '@/lib/winners';
import type { Game } from '@/schemas/game';
import type { GameStatistics, ScoreStatistics } from '@/schemas/statistics';

const MAX_HOLDER_NAMES = 3;

function BestScoreRow({ scores }: { scores: ScoreStatistics }): ReactElement | null {
  const navigation = useAppNavigation();
  const { now } = useDateOptions();
  const [firstHolder] = scores.holders;
  if (!firstHolder) return null;

  const names = scores.holders.slice(0, MAX_HOLDER_NAMES).map(({ nickname }) => nickname);
  const otherCount = scores.holders.length - names.length;
  return (
    <MenuRow
      icon={Crown}
      label={`Best score by ${formatNameList(otherCount > 0 ? [...names, `${otherCount} more`] : names)}`}
      description={joinDetails(
        formatNumber(scores.bestScore),
        formatDay(firstHolder.playedOn, now),
      )}
      onPress={() => navigation.push('PlayDetail', { playId: firstHolder.playId })}
    />
  );
}

function getScoreCells(scores: ScoreStatistics | null): { label: string; value: string }[] {
  return [
    { label: 'Best score', value: scores ? formatNumber(scores.bestScore) : '—' },
    {
      label: 'Average',
      value: scores ? formatNumber(Number(scores.averageScore.toFixed(1))) : '—',
    },
  ];
}

interface GameFiguresProps {
  game: Game;
  statistics: GameStatistics;
}

export function GameFigures({ game, statistics }: GameFiguresProps): ReactElement {
  const { now } = useDateOptions();
  const { playCount, lastPlayedOn, averageMinutes, scores, players, coopRecord } = statistics;
  return (
    <>
      <StatisticStrip
        statistics={[
          { label: 'Plays', value: formatNumber(playCount) },
          ...(isScoreMode(game.resultMode)
            ? getScoreCells(scores)
            : [{ label: 'Players', value: formatNumber(players.length) }]),
        ]}
      />
      {coopRecord.playCount > 0 && <CoopRecordCard record={coopRecord} />}
      {lastPlayedOn !== null && (
        <RowGroup>
          {scores && <BestScoreRow scores={scores} />}
          <FactRow icon={CalendarCheck} label="Last played" value={formatDay(lastPlayedOn, now)} />
          <FactRow
            icon={Hourglass}
            label="Average duration"
            value={averageMinutes === null ? '—' : formatDuration(Math.round(averageMinutes))}
          />
        </RowGroup>
      )}
    </>
  );
}
