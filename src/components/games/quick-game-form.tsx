import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { ScreenScrollView } from '@/components/ui/screen';
import { useGameForm } from '@/hooks/use-game-form';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { getUserMessage } from '@/lib/errors';
import type { Game } from '@/schemas/game';
import { NEW_GAME_VALUES } from '@/schemas/game-form';
import { createGame } from '@/services/games/game-commands';

import { GameFields } from './game-fields';

/** The buttons stay above the keyboard, so the focused field has to clear them too. */
const KEYBOARD_OFFSET = 96;

interface QuickGameFormProps {
  initialName: string;
  onCreate: (game: Game) => void;
  onCancel: () => void;
}

/** Adds a game inside a sheet, where errors are inline because the sheet covers toasts. */
export function QuickGameForm({
  initialName,
  onCreate,
  onCancel,
}: QuickGameFormProps): ReactElement {
  const form = useGameForm({ ...NEW_GAME_VALUES, name: initialName });
  const creation = useLedgerMutation(createGame, {
    onSuccess: onCreate,
    showsErrorInline: true,
  });
  return (
    <>
      <ScreenScrollView sidePadding={0} bottomOffset={KEYBOARD_OFFSET} className="gap-4">
        <GameFields control={form.control} focusesName={initialName === ''} />
      </ScreenScrollView>
      {creation.error && <FieldMessage message={getUserMessage(creation.error)} />}
      <View className="flex-row gap-2 py-2">
        <Button label="Back" variant="outline" onPress={onCancel} />
        <Button
          label="Add game"
          className="flex-1"
          isBusy={creation.isPending}
          onPress={() => form.handleSubmit(creation.mutate)()}
        />
      </View>
    </>
  );
}
