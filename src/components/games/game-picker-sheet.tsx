import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PickerList } from '@/components/catalog/picker-list';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useGameList } from '@/hooks/use-game-list';
import { formatQuotedSearch } from '@/lib/format-catalog';
import type { Game } from '@/schemas/game';

import { GAME_ROW_HEIGHT, GameRow } from './game-row';
import { QuickGameForm } from './quick-game-form';

interface GamePickerSheetProps {
  /** Offers to add a game without leaving the sheet. */
  canAdd?: boolean;
  /** `onClose` is called next. */
  onPick: (game: Game) => void;
  onClose: () => void;
}

/** Lists the most recently played games first. */
export function GamePickerSheet({ canAdd, onPick, onClose }: GamePickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const search = searchText.trim();
  const { query, loadNextPage } = useGameList({ search, sort: 'lastPlayed' });

  function pickGame(game: Game): void {
    onPick(game);
    onClose();
  }

  return (
    <Sheet
      title={isAdding ? 'New game' : 'Choose a game'}
      size="tall"
      hasUnsavedInput={isAdding}
      onClose={onClose}
    >
      {isAdding ? (
        <QuickGameForm
          initialName={search}
          onCreate={pickGame}
          onCancel={() => setIsAdding(false)}
        />
      ) : (
        <View className="flex-1 gap-2">
          <SearchField label="Search games" value={searchText} onChangeText={setSearchText} />
          <QueryView query={query} skeletonHeights={Array(3).fill(GAME_ROW_HEIGHT)}>
            {(games) => (
              <PickerList
                data={games}
                search={search}
                renderItem={({ item }) => <GameRow game={item} onPress={pickGame} />}
                onEndReached={loadNextPage}
                emptyMessage={search ? 'No game matches your search.' : 'No games yet.'}
                ListHeaderComponent={
                  canAdd ? (
                    <Button
                      label={search ? `Add ${formatQuotedSearch(search)}` : 'New game'}
                      icon={Plus}
                      variant="tinted"
                      size="compact"
                      className="mb-2"
                      onPress={() => setIsAdding(true)}
                    />
                  ) : null
                }
              />
            )}
          </QueryView>
        </View>
      )}
    </Sheet>
  );
}
