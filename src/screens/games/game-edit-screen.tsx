import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditorLoader } from '@/components/catalog/editor-loader';
import { GameForm } from '@/components/games/game-form';
import { Screen } from '@/components/ui/screen';
import { useInitialData } from '@/hooks/use-ledger-query';
import { NEW_GAME_VALUES, toGameFormValues, type GameFormValues } from '@/schemas/game-form';
import { canDeleteGame, getGame } from '@/services/games/game-queries';

type GameEditParameters = {
  /** Absent for a new game. */
  gameId?: string;
  /** Prefills a new game. */
  defaults?: Partial<GameFormValues>;
  /** The input at the time of an interrupted photo pick. */
  recoveredValues?: GameFormValues;
};

export function GameEditScreen({
  route,
}: StaticScreenProps<GameEditParameters | undefined>): ReactElement {
  const { gameId, defaults, recoveredValues } = route.params ?? {};
  const title = gameId ? 'Edit game' : 'New game';
  const query = useInitialData(['gameForm', route.params], async (context) => {
    if (!gameId) return { values: { ...NEW_GAME_VALUES, ...defaults } };
    const game = await getGame(context, gameId);
    const canDelete = await canDeleteGame(context, gameId);
    return { game, canDelete, values: toGameFormValues(game) };
  });
  return (
    <Screen>
      <EditorLoader title={title} query={query}>
        {({ game, canDelete, values }) => (
          <GameForm
            title={title}
            game={game}
            canDelete={canDelete}
            initialValues={recoveredValues ?? values}
            isRecovered={recoveredValues !== undefined}
          />
        )}
      </EditorLoader>
    </Screen>
  );
}
