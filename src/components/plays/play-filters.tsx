import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import Eye from 'lucide-react-native/icons/eye';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { GamePickerSheet } from '@/components/games/game-picker-sheet';
import { PlayerPickerSheet } from '@/components/players/player-picker-sheet';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import type { Game } from '@/schemas/game';
import type { Player } from '@/schemas/player';

export interface FilterSelection {
  /** Undefined while the search field is closed. */
  searchText?: string;
  game?: Game;
  player?: Player;
  includesVoided?: boolean;
}

interface PlayFiltersProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

function ActiveFilterChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement {
  return (
    <Chip
      isSelected
      icon={X}
      label={label}
      aria-label={`Remove filter: ${label}`}
      onPress={onRemove}
    />
  );
}

export function PlayFilters({ selection, onChange }: PlayFiltersProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'game' | 'player' | null>(null);
  const { searchText, game, player, includesVoided } = selection;
  const updateSelection = (changes: FilterSelection): void =>
    onChange({ ...selection, ...changes });
  const closePicker = (): void => setOpenPicker(null);

  return (
    <>
      {searchText !== undefined && (
        <SearchField
          autoFocus
          label="Search plays"
          placeholder="Game, player, location or notes"
          value={searchText}
          onChangeText={(text) => updateSelection({ searchText: text })}
        />
      )}
      <ChipScroller>
        {searchText === undefined ? (
          <Chip icon={Search} label="Search" onPress={() => updateSelection({ searchText: '' })} />
        ) : (
          <ActiveFilterChip
            label="Search"
            onRemove={() => updateSelection({ searchText: undefined })}
          />
        )}
        {game ? (
          <ActiveFilterChip
            label={game.name}
            onRemove={() => updateSelection({ game: undefined })}
          />
        ) : (
          <Chip icon={Dices} label="Game" onPress={() => setOpenPicker('game')} />
        )}
        {player ? (
          <ActiveFilterChip
            label={player.nickname}
            onRemove={() => updateSelection({ player: undefined })}
          />
        ) : (
          <Chip icon={User} label="Player" onPress={() => setOpenPicker('player')} />
        )}
        <Chip
          role="checkbox"
          icon={includesVoided ? Check : Eye}
          label="Voided"
          aria-label="Show voided"
          isSelected={includesVoided}
          onPress={() => updateSelection({ includesVoided: !includesVoided })}
        />
      </ChipScroller>
      {openPicker === 'game' && (
        <GamePickerSheet
          onPick={(pickedGame) => updateSelection({ game: pickedGame })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'player' && (
        <PlayerPickerSheet
          onPick={(pickedPlayer) => updateSelection({ player: pickedPlayer })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
