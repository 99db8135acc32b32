import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditorLoader } from '@/components/catalog/editor-loader';
import { PlayerForm } from '@/components/players/player-form';
import { Screen } from '@/components/ui/screen';
import { useInitialData } from '@/hooks/use-ledger-query';
import { NEW_PLAYER_VALUES } from '@/schemas/player-form';
import { canDeletePlayer, getPlayer } from '@/services/players/player-queries';

type PlayerEditParameters = {
  /** Absent for a new player. */
  playerId?: string;
  /** Prefills a new player. */
  nickname?: string;
};

export function PlayerEditScreen({
  route,
}: StaticScreenProps<PlayerEditParameters | undefined>): ReactElement {
  const { playerId, nickname = '' } = route.params ?? {};
  const title = playerId ? 'Edit player' : 'New player';
  const query = useInitialData(['playerForm', route.params], async (context) => {
    if (!playerId) return { initialValues: { ...NEW_PLAYER_VALUES, nickname } };
    const player = await getPlayer(context, playerId);
    const canDelete = await canDeletePlayer(context, playerId);
    const initialValues = { nickname: player.nickname, notes: player.notes, active: player.active };
    return { player, canDelete, initialValues };
  });
  return (
    <Screen>
      <EditorLoader title={title} query={query}>
        {(formProps) => <PlayerForm title={title} {...formProps} />}
      </EditorLoader>
    </Screen>
  );
}
