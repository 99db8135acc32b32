import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PickerList } from '@/components/catalog/picker-list';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { usePlayerList } from '@/hooks/use-player-list';
import type { Player } from '@/schemas/player';

import { PlayerChecklist } from './player-checklist';
import { PLAYER_ROW_HEIGHT, PlayerRow } from './player-row';

interface PlayerPickerSheetProps {
  /**
   * If given, the sheet picks the players of a play: `onPick` toggles one, new players can be
   * added, and the sheet stays open. Otherwise it picks one of all players and closes.
   */
  selectedIds?: string[];
  onPick: (player: Player) => void;
  onClose: () => void;
}

function SinglePlayerList({ onPick }: { onPick: (player: Player) => void }): ReactElement {
  const [search, setSearch] = useState('');
  const query = usePlayerList({ search, sort: 'lastPlayed' });
  return (
    <View className="flex-1 gap-2">
      <SearchField label="Search players" value={search} onChangeText={setSearch} />
      <QueryView query={query} skeletonHeights={Array(3).fill(PLAYER_ROW_HEIGHT)}>
        {(players) => (
          <PickerList
            data={players}
            search={search}
            renderItem={({ item }) => <PlayerRow player={item} onPress={onPick} />}
            emptyMessage={search ? 'No player matches your search.' : 'No players yet.'}
          />
        )}
      </QueryView>
    </View>
  );
}

/** Lists the players of the most recent plays first. */
export function PlayerPickerSheet({
  selectedIds,
  onPick,
  onClose,
}: PlayerPickerSheetProps): ReactElement {
  if (selectedIds) {
    const doneButton = <Button label="Done" size="compact" onPress={onClose} />;
    const title = selectedIds.length === 0 ? 'Who played?' : `Who played? (${selectedIds.length})`;
    return (
      <Sheet title={title} size="tall" headerAction={doneButton} onClose={onClose}>
        <PlayerChecklist selectedIds={selectedIds} onToggle={onPick} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a player" size="tall" onClose={onClose}>
      <SinglePlayerList
        onPick={(player) => {
          onPick(player);
          onClose();
        }}
      />
    </Sheet>
  );
}
