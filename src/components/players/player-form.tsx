import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DeleteButton } from '@/components/catalog/delete-button';
import { EditorLayout } from '@/components/catalog/editor-layout';
import { RowGroup } from '@/components/ui/card';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useRecordEditor } from '@/hooks/use-record-editor';
import type { Player } from '@/schemas/player';
import { playerFormSchema, type PlayerFormValues } from '@/schemas/player-form';
import { createPlayer, deletePlayer, updatePlayer } from '@/services/players/player-commands';
import type { ServiceContext } from '@/services/service-context';

interface PlayerFormProps {
  title: string;
  /** Absent for a new player. */
  player?: Player;
  canDelete?: boolean;
  initialValues: PlayerFormValues;
}

export function PlayerForm({
  title,
  player,
  canDelete,
  initialValues,
}: PlayerFormProps): ReactElement {
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(playerFormSchema) });
  const { control } = form;
  const typedNickname = useWatch({ control, name: 'nickname' });
  const { field: activeField } = useController({ control, name: 'active' });

  async function saveValues(context: ServiceContext, values: PlayerFormValues): Promise<string> {
    if (!player) return `${(await createPlayer(context, values)).nickname} added`;
    const { nickname, active } = await updatePlayer(context, player.id, values);
    if (active === player.active) return `${nickname} saved`;
    return `${nickname} ${active ? 'reactivated' : 'deactivated'}`;
  }

  const editor = useRecordEditor({ form, hasUnsavedChanges: form.formState.isDirty, saveValues });
  const deactivationOffer = {
    label: player?.active ? 'Deactivate' : 'Keep inactive',
    explanation:
      'They are part of your play history. An inactive player keeps their plays and wins, and is no longer offered for new plays.',
    applyToForm: () => activeField.onChange(false),
  };

  return (
    <EditorLayout title={title} editor={editor}>
      {player && (
        <View className="items-center">
          <PlayerAvatar playerId={player.id} nickname={typedNickname} size={84} />
        </View>
      )}
      <View className="gap-1.5">
        <FormTextField
          control={control}
          name="nickname"
          label="Nickname"
          placeholder="What you call them at the table"
          autoFocus={initialValues.nickname === ''}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        {player && !canDelete && (
          <Text variant="caption">Past plays keep the nickname they were recorded with.</Text>
        )}
      </View>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Favourite colour, games they love"
        multiline
      />
      {player && (
        <>
          <RowGroup>
            <SwitchRow
              label="Active"
              description="Offered when you record a play"
              isOn={activeField.value}
              onChange={activeField.onChange}
            />
          </RowGroup>
          <DeleteButton
            label="Delete player"
            recordName={player.nickname}
            editor={editor}
            deleteRecord={(context) => deletePlayer(context, player.id)}
            alternative={canDelete ? null : deactivationOffer}
          />
        </>
      )}
    </EditorLayout>
  );
}
