import { useCallback, useState, type ReactElement } from 'react';

import { CatalogList, MIN_ROW_WIDTH } from '@/components/catalog/catalog-list';
import { NoMatches } from '@/components/catalog/no-matches';
import { FloatingButton } from '@/components/ui/floating-button';
import { QueryView } from '@/components/ui/query-view';
import { ScreenSection } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePlayerList } from '@/hooks/use-player-list';
import { formatCount } from '@/lib/format-values';
import type { CatalogSort } from '@/schemas/catalog';
import type { Player } from '@/schemas/player';

import { PLAYER_ROW_HEIGHT, PlayerRow } from './player-row';

interface PlayerBrowserProps {
  playerCount: number;
  sort: CatalogSort;
}

/** The search field and the players that match it. */
export function PlayerBrowser({ playerCount, sort }: PlayerBrowserProps): ReactElement {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const query = usePlayerList({ search, sort });

  const openPlayer = useCallback(
    (player: Player) => navigation.navigate('PlayerDetail', { playerId: player.id }),
    [navigation],
  );

  const emptyState = (
    <NoMatches
      title="No players found"
      search={search}
      onAdd={() => navigation.navigate('PlayerEdit', { nickname: search })}
    />
  );

  return (
    <>
      <ScreenSection width="wide" className="pb-3">
        <SearchField
          label="Search players"
          placeholder={`Search ${formatCount(playerCount, 'player')}`}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="words"
        />
      </ScreenSection>
      <QueryView query={query} width="wide" skeletonHeights={Array(6).fill(PLAYER_ROW_HEIGHT)}>
        {(players) => (
          <CatalogList
            items={players}
            minItemWidth={MIN_ROW_WIDTH}
            contentKey={[search, sort].join()}
            emptyState={query.isPlaceholderData ? null : emptyState}
            renderItem={(player) => <PlayerRow player={player} onPress={openPlayer} />}
          />
        )}
      </QueryView>
      <FloatingButton label="Add a player" onPress={() => navigation.navigate('PlayerEdit')} />
    </>
  );
}
