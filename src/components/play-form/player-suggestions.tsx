import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { PlayerPickerSheet } from '@/components/players/player-picker-sheet';
import { Chip, ChipGroup } from '@/components/ui/chip';
import type { FormPlayer } from '@/schemas/play-form';

import { findUnscoredPlayerId, setPlayers, togglePlayer } from './form-actions';
import { usePlayForm } from './form-context';

const MAX_PLAYER_CHIPS = 5;

/** One-tap groups and players, and the sheet with the whole roster. */
export function PlayerSuggestions({ players }: { players: FormPlayer[] }): ReactElement {
  const { form, suggestions, editScore } = usePlayForm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const playerIds = players.map(({ id }) => id);
  const absentPlayers = suggestions.players.filter(({ id }) => !playerIds.includes(id));

  function pickGroup(group: FormPlayer[]): void {
    setPlayers(form, group);
    editScore(findUnscoredPlayerId(form.getValues()));
  }

  function openPicker(): void {
    editScore(null);
    setIsPickerOpen(true);
  }

  return (
    <ChipGroup>
      {players.length === 0 &&
        suggestions.groups.map((group) => (
          <Chip
            key={group.map(({ id }) => id).join()}
            icon={History}
            label={group.map(({ nickname }) => nickname).join(', ')}
            onPress={() => pickGroup(group)}
          />
        ))}
      {absentPlayers.slice(0, MAX_PLAYER_CHIPS).map((player) => (
        <Chip
          key={player.id}
          icon={Plus}
          label={player.nickname}
          aria-label={`Add ${player.nickname}`}
          onPress={() => togglePlayer(form, player)}
        />
      ))}
      <Chip
        icon={Users}
        label={suggestions.players.length > 0 ? 'All players' : 'Add players'}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <PlayerPickerSheet
          selectedIds={playerIds}
          onPick={(player) => togglePlayer(form, player)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
