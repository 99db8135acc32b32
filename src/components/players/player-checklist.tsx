import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PickerList } from '@/components/catalog/picker-list';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { usePlayerList } from '@/hooks/use-player-list';
import { getUserMessage } from '@/lib/errors';
import { formatQuotedSearch } from '@/lib/format-catalog';
import { toIdentityKey } from '@/lib/text';
import type { Player } from '@/schemas/player';
import { NEW_PLAYER_VALUES } from '@/schemas/player-form';
import { createPlayer, reactivatePlayer } from '@/services/players/player-commands';

import { PLAYER_ROW_HEIGHT, PlayerRow } from './player-row';

interface PlayerChecklistProps {
  selectedIds: string[];
  onToggle: (player: Player) => void;
}

/** Inactive players appear only while selected or searched for, so that nobody is added twice. */
export function PlayerChecklist({ selectedIds, onToggle }: PlayerChecklistProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const search = searchText.trim();
  const query = usePlayerList({ search, sort: 'lastPlayed' });
  const searchKey = toIdentityKey(search);
  const canAdd =
    search !== '' &&
    !query.data?.some(({ active, nickname }) => active && toIdentityKey(nickname) === searchKey);

  function changeSearch(text: string): void {
    setSearchText(text);
    setErrorMessage(undefined);
  }

  function togglePlayer(player: Player): void {
    onToggle(player);
    changeSearch('');
  }

  const callbacks = {
    onSuccess: togglePlayer,
    onError: (error: Error) => setErrorMessage(getUserMessage(error)),
  };
  const creation = useLedgerMutation(createPlayer, callbacks);
  const reactivation = useLedgerMutation(reactivatePlayer, callbacks);

  return (
    <View className="flex-1 gap-2">
      <SearchField
        label="Search or add a player"
        value={searchText}
        onChangeText={changeSearch}
        autoCapitalize="words"
      />
      <FieldMessage message={errorMessage} />
      {canAdd && (
        <Button
          label={`Add ${formatQuotedSearch(search)}`}
          icon={UserPlus}
          variant="tinted"
          size="compact"
          isBusy={creation.isPending}
          onPress={() => creation.mutate({ ...NEW_PLAYER_VALUES, nickname: search })}
        />
      )}
      <QueryView query={query} skeletonHeights={Array(3).fill(PLAYER_ROW_HEIGHT)}>
        {(players) => (
          <PickerList
            data={players.filter(({ id, active }) => active || search || selectedIds.includes(id))}
            search={search}
            emptyMessage={
              search ? 'No player matches your search.' : 'Type a nickname above to add a player.'
            }
            renderItem={({ item: player }) => {
              const isChecked = selectedIds.includes(player.id);
              const needsReactivation = !player.active && !isChecked;
              return (
                <PlayerRow
                  player={player}
                  isChecked={isChecked}
                  caption={needsReactivation ? 'Tap to reactivate' : undefined}
                  onPress={needsReactivation ? reactivation.mutate : togglePlayer}
                />
              );
            }}
          />
        )}
      </QueryView>
    </View>
  );
}
