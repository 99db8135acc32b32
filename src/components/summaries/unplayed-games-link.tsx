import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUnplayedGames } from '@/hooks/use-statistics';
import { formatCount } from '@/lib/format-values';

export function UnplayedGamesLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <QueryView query={useUnplayedGames()} skeletonHeights={[60]}>
      {(games) => (
        <RowGroup>
          <MenuRow
            icon={PackageOpen}
            label="Never played"
            value={formatCount(games.length, 'game')}
            description="Games you own that have no plays"
            onPress={() => navigation.push('UnplayedGames')}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}
