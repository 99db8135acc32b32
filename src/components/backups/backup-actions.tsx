import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useConfirm } from '@/contexts/confirm-context';
import { usePlatform } from '@/contexts/platform-context';
import { useToast } from '@/contexts/toast-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import type { ShareSheet } from '@/platform/share-sheet';
import { saveBackupToDirectory, shareBackup } from '@/services/backups/external-backups';
import { deleteBackup, type StoredBackup } from '@/services/backups/stored-backups';

interface BackupActionsProps {
  backup: StoredBackup;
  disabled: boolean;
}

export function BackupActions({ backup, disabled }: BackupActionsProps): ReactElement {
  const { shareSheet } = usePlatform();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { showSuccess } = useToast();
  const { location, header, restoreKind } = backup;
  const { saveToDirectory } = shareSheet;

  const sharing = useLedgerMutation((context) => shareBackup(context, shareSheet, backup));
  const saving = useLedgerMutation(
    (context, saveFile: NonNullable<ShareSheet['saveToDirectory']>) =>
      saveBackupToDirectory(context, saveFile, backup),
    { onSuccess: (outcome) => outcome === 'saved' && showSuccess('Saved to your folder') },
  );
  const deletion = useLedgerMutation((context) => deleteBackup(context, location));

  async function confirmDeletion(): Promise<void> {
    const noun = restoreKind ? 'checkpoint' : 'backup';
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: `Your ledger stays as it is. Plays that are only in this ${noun} will be gone for good.`,
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const buttonProps: Partial<ButtonProps> = {
    size: 'compact',
    // Two to a line. Yoga wraps by a percentage that includes the row's padding, so 48% is too wide.
    className: 'min-w-[40%] grow px-2',
    disabled: disabled || sharing.isPending || saving.isPending || deletion.isPending,
  };
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-4">
      {header && (
        <>
          <Button
            {...buttonProps}
            label="Share"
            icon={Share}
            variant="tinted"
            onPress={() => sharing.mutate()}
          />
          {saveToDirectory && (
            <Button
              {...buttonProps}
              label="Save to folder"
              icon={FolderDown}
              variant="tinted"
              isBusy={saving.isPending}
              onPress={() => saving.mutate(saveToDirectory)}
            />
          )}
          <Button
            {...buttonProps}
            label="Restore"
            icon={ArchiveRestore}
            variant="outline"
            onPress={() => navigation.navigate('RestorePreview', { location })}
          />
        </>
      )}
      <Button
        {...buttonProps}
        label="Delete"
        icon={Trash}
        variant="destructiveOutline"
        onPress={confirmDeletion}
      />
    </View>
  );
}
