import type { ReactElement } from 'react';

import { EmptyPeriod } from '@/components/summaries/empty-period';
import { GameTotalsTable } from '@/components/summaries/game-totals-table';
import { PeriodControl } from '@/components/summaries/period-control';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView, ScreenSection } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useSummary } from '@/hooks/use-statistics';

export function GameTotalsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Plays per game" leading={<BackButton />} />
      <ScreenSection className="pb-3">
        <PeriodControl />
      </ScreenSection>
      <QueryView query={useSummary()} width="readable" skeletonHeights={Array(8).fill(44)}>
        {({ period, games }) =>
          games.length > 0 ? (
            <GameTotalsTable key={period} games={games} />
          ) : (
            <ScreenScrollView>
              <EmptyPeriod period={period} />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}
