import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/catalog/delete-button';
import { EditorLayout } from '@/components/catalog/editor-layout';
import { FormTextField } from '@/components/ui/text-field';
import { useGameForm } from '@/hooks/use-game-form';
import { useRecordEditor } from '@/hooks/use-record-editor';
import type { Game } from '@/schemas/game';
import type { GameFormValues } from '@/schemas/game-form';
import { createGame, deleteGame, updateGame } from '@/services/games/game-commands';
import type { ServiceContext } from '@/services/service-context';

import { GameFields } from './game-fields';
import { GamePhotoField } from './game-photo-field';

interface GameFormProps {
  title: string;
  /** Absent for a new game. */
  game?: Game;
  canDelete?: boolean;
  initialValues: GameFormValues;
  /** True if `initialValues` hold input that has not been saved. */
  isRecovered: boolean;
}

export function GameForm({
  title,
  game,
  canDelete,
  initialValues,
  isRecovered,
}: GameFormProps): ReactElement {
  const form = useGameForm(initialValues);

  async function saveValues(context: ServiceContext, values: GameFormValues): Promise<string> {
    if (!game) return `${(await createGame(context, values)).name} added`;
    const { name, collectionStatus } = await updateGame(context, game.id, values);
    const isNewlyArchived = collectionStatus === 'archived' && game.collectionStatus !== 'archived';
    return `${name} ${isNewlyArchived ? 'archived' : 'saved'}`;
  }

  const hasUnsavedChanges = form.formState.isDirty || isRecovered;
  const editor = useRecordEditor({ form, hasUnsavedChanges, saveValues });
  const archiveOffer = {
    label: game?.collectionStatus === 'archived' ? 'Keep archived' : 'Archive',
    explanation:
      'It is part of your play history. An archived game keeps its plays, leaves Tonight and moves to the end of your lists.',
    applyToForm: () => form.setValue('collectionStatus', 'archived', { shouldDirty: true }),
  };

  return (
    <EditorLayout title={title} editor={editor}>
      <GamePhotoField form={form} gameId={game?.id ?? null} />
      <GameFields control={form.control} focusesName={initialValues.name === ''} />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="House rules, expansions, who borrowed it"
        multiline
      />
      {game && (
        <DeleteButton
          label="Delete game"
          recordName={game.name}
          editor={editor}
          deleteRecord={(context) => deleteGame(context, game.id)}
          alternative={canDelete ? null : archiveOffer}
        />
      )}
    </EditorLayout>
  );
}
