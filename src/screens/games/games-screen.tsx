import Dices from 'lucide-react-native/icons/dices';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { SortButton } from '@/components/catalog/sort-button';
import { GameBrowser } from '@/components/games/game-browser';
import { GAME_ROW_HEIGHT } from '@/components/games/game-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGameCount } from '@/hooks/use-game-list';
import { useSetting } from '@/hooks/use-setting';
import { GAME_LAYOUT_SETTING, GAME_SORT_SETTING } from '@/schemas/catalog';

const SKELETON_HEIGHTS = [48, 36, ...Array(5).fill(GAME_ROW_HEIGHT)];

function EmptyCatalog(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView className="justify-center">
      <EmptyState
        isIllustrated
        icon={Dices}
        title="No games yet"
        message="Add the games on your shelf, and Boxlid will tell you which ones fit tonight."
      >
        <Button
          label="Add your first game"
          icon={Plus}
          onPress={() => navigation.navigate('GameEdit')}
        />
        <Button
          label="Import from BG Stats or BoardGameGeek"
          variant="link"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function GamesScreen(): ReactElement {
  const sort = useSetting(GAME_SORT_SETTING);
  const layout = useSetting(GAME_LAYOUT_SETTING);
  const countQuery = useGameCount(sort.isLoaded && layout.isLoaded);
  const hasGames = Boolean(countQuery.data);
  const isGrid = layout.value === 'grid';
  const layoutButton = (
    <IconButton
      icon={isGrid ? List : LayoutGrid}
      label={isGrid ? 'Show as list' : 'Show as grid'}
      onPress={() => layout.setValue(isGrid ? 'rows' : 'grid')}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title="Games"
        width="wide"
        leading={hasGames && <SortButton value={sort.value} onChange={sort.setValue} />}
        trailing={hasGames && layoutButton}
      />
      <QueryView query={countQuery} width="wide" skeletonHeights={SKELETON_HEIGHTS}>
        {(gameCount) =>
          gameCount === 0 ? (
            <EmptyCatalog />
          ) : (
            <GameBrowser gameCount={gameCount} sort={sort.value} layout={layout.value} />
          )
        }
      </QueryView>
    </Screen>
  );
}
