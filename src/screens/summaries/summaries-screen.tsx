import type { ReactElement } from 'react';

import { DaysPlayed } from '@/components/summaries/days-played';
import { Milestones } from '@/components/summaries/milestones';
import { PeriodControl } from '@/components/summaries/period-control';
import { PeriodFigures } from '@/components/summaries/period-figures';
import { UnplayedGamesLink } from '@/components/summaries/unplayed-games-link';
import { QueryView } from '@/components/ui/query-view';
import { Columns, Screen, ScreenScrollView, ScreenSection } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useSummary } from '@/hooks/use-statistics';

export function SummariesScreen(): ReactElement {
  const query = useSummary();
  return (
    <Screen>
      <ScreenHeader title="Summaries" width="wide" leading={<BackButton />} />
      <ScreenSection className="pb-3">
        <PeriodControl />
      </ScreenSection>
      <ScreenScrollView width="wide">
        <QueryView query={query} skeletonHeights={[74, 280, 280]}>
          {(summary) => (
            <Columns
              first={<PeriodFigures summary={summary} />}
              second={
                <>
                  <DaysPlayed />
                  {summary.playCount > 0 && <Milestones summary={summary} />}
                  <UnplayedGamesLink />
                </>
              }
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
