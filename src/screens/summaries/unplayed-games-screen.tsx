import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';

import { OwnedGameList } from '@/components/tonight/owned-game-list';
import { OWNED_GAME_ROW_HEIGHT } from '@/components/tonight/owned-game-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useUnplayedGames } from '@/hooks/use-statistics';
import { formatCount } from '@/lib/format-values';

export function UnplayedGamesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Never played" width="wide" leading={<BackButton />} />
      <QueryView
        query={useUnplayedGames()}
        width="wide"
        skeletonHeights={Array(4).fill(OWNED_GAME_ROW_HEIGHT)}
      >
        {(games) => (
          <OwnedGameList
            games={games}
            header={
              games.length > 0 ? (
                <SectionHeader variant="label" title={formatCount(games.length, 'owned game')} />
              ) : (
                <EmptyState
                  icon={PackageOpen}
                  title="Nothing is waiting"
                  message="A game that you own is listed here until its first play."
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
