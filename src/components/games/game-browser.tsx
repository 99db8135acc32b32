import Dices from 'lucide-react-native/icons/dices';
import { useCallback, useState, type ReactElement } from 'react';

import { CatalogList, MIN_ROW_WIDTH } from '@/components/catalog/catalog-list';
import { NoMatches } from '@/components/catalog/no-matches';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { QueryView } from '@/components/ui/query-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGameList } from '@/hooks/use-game-list';
import { useLayout } from '@/hooks/use-layout';
import { COLLECTION_STATUS_LABELS } from '@/lib/labels';
import type { CatalogSort, GameLayout } from '@/schemas/catalog';
import type { CollectionStatus, Game } from '@/schemas/game';

import { GameFilters } from './game-filters';
import { GAME_ROW_HEIGHT, GameRow } from './game-row';
import { GameTile } from './game-tile';

/** `narrow` gives two columns on a 320 pt screen, and `wide` fits the longest status badge. */
const MIN_TILE_WIDTHS = { narrow: 136, wide: 170 };

interface GameBrowserProps {
  gameCount: number;
  sort: CatalogSort;
  layout: GameLayout;
}

/** The search field, the status filter and the games that match them. */
export function GameBrowser({ gameCount, sort, layout }: GameBrowserProps): ReactElement {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<CollectionStatus>();
  const search = searchText.trim();
  const minTileWidth = MIN_TILE_WIDTHS[useLayout().isWide ? 'wide' : 'narrow'];
  const { query, loadNextPage } = useGameList({ search, status, sort });

  const openGame = useCallback(
    (game: Game) => navigation.navigate('GameDetail', { gameId: game.id }),
    [navigation],
  );

  function addGame(name: string): void {
    navigation.navigate('GameEdit', { defaults: { name, collectionStatus: status ?? 'owned' } });
  }

  const emptyState = status ? (
    <EmptyState
      icon={Dices}
      title="No games here"
      message={`No game ${search && 'that matches your search '}is marked “${COLLECTION_STATUS_LABELS[status]}”.`}
    >
      <Button label="Show all games" variant="outline" onPress={() => setStatus(undefined)} />
    </EmptyState>
  ) : (
    <NoMatches title="No games found" search={search} onAdd={() => addGame(search)} />
  );

  return (
    <>
      <GameFilters
        gameCount={gameCount}
        searchText={searchText}
        status={status}
        onSearchChange={setSearchText}
        onStatusChange={setStatus}
      />
      <QueryView query={query} width="wide" skeletonHeights={Array(5).fill(GAME_ROW_HEIGHT)}>
        {(games) => (
          <CatalogList
            items={games}
            minItemWidth={layout === 'grid' ? minTileWidth : MIN_ROW_WIDTH}
            contentKey={[search, status, sort].join()}
            emptyState={query.isPlaceholderData ? null : emptyState}
            onEndReached={loadNextPage}
            renderItem={(game, width) =>
              layout === 'grid' ? (
                <GameTile
                  game={game}
                  width={width}
                  showsActivity={sort !== 'name'}
                  onPress={openGame}
                />
              ) : (
                <GameRow game={game} onPress={openGame} />
              )
            }
          />
        )}
      </QueryView>
      <FloatingButton label="Add a game" onPress={() => addGame('')} />
    </>
  );
}
