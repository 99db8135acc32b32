import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { SortButton } from '@/components/catalog/sort-button';
import { PlayerBrowser } from '@/components/players/player-browser';
import { PLAYER_ROW_HEIGHT } from '@/components/players/player-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLedgerQuery } from '@/hooks/use-ledger-query';
import { useSetting } from '@/hooks/use-setting';
import { PLAYER_SORT_SETTING } from '@/schemas/catalog';
import { countPlayers } from '@/services/players/player-queries';

const SKELETON_HEIGHTS = [48, ...Array(6).fill(PLAYER_ROW_HEIGHT)];

function EmptyRoster(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView className="justify-center">
      <EmptyState
        isIllustrated
        icon={Users}
        title="No players yet"
        message="Start with yourself, then add the people you play with. A nickname is all it takes."
      >
        <Button
          label="Add your first player"
          icon={Plus}
          onPress={() => navigation.navigate('PlayerEdit')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function PlayersScreen(): ReactElement {
  const sort = useSetting(PLAYER_SORT_SETTING);
  const countQuery = useLedgerQuery(['playerCount'], countPlayers, { isEnabled: sort.isLoaded });
  const hasPlayers = Boolean(countQuery.data);
  return (
    <Screen>
      <ScreenHeader
        title="Players"
        width="wide"
        leading={hasPlayers && <SortButton value={sort.value} onChange={sort.setValue} />}
      />
      <QueryView query={countQuery} width="wide" skeletonHeights={SKELETON_HEIGHTS}>
        {(playerCount) =>
          playerCount === 0 ? (
            <EmptyRoster />
          ) : (
            <PlayerBrowser playerCount={playerCount} sort={sort.value} />
          )
        }
      </QueryView>
    </Screen>
  );
}
