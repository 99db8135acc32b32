import FileUp from 'lucide-react-native/icons/file-up';
import ImageOff from 'lucide-react-native/icons/image-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { BackupSections } from '@/components/backups/backup-sections';
import { BackupStatusBanner } from '@/components/backups/backup-status-banner';
import { OperationBar } from '@/components/backups/operation-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { usePlatform } from '@/contexts/platform-context';
import { useToast } from '@/contexts/toast-context';
import { useBackupStatus } from '@/hooks/use-backup-status';
import { useLedgerQuery } from '@/hooks/use-ledger-query';
import { useOperation } from '@/hooks/use-operation';
import { usePickBackupFile } from '@/hooks/use-pick-backup-file';
import { describeMissingPhotos } from '@/lib/backup/format-backup';
import { createBackup, listStoredBackups } from '@/services/backups/stored-backups';
import type { WrittenBackup } from '@/services/backups/write-backup';

export function BackupsScreen(): ReactElement {
  const { playSaveHaptic } = usePlatform();
  const { showSuccess } = useToast();
  const [createdBackup, setCreatedBackup] = useState<WrittenBackup>();
  const statusQuery = useBackupStatus();
  const filesQuery = useLedgerQuery(['storedBackups'], (context) =>
    listStoredBackups(context, 'backups', 'checkpoints'),
  );
  const picking = usePickBackupFile();
  const creation = useOperation(
    (context, _: void, onProgress) => createBackup(context, onProgress),
    {
      onSuccess(backup) {
        setCreatedBackup(backup);
        playSaveHaptic();
        showSuccess('Backup created. Share it to keep it safe.');
      },
      showsErrorInline: true,
    },
  );

  const createdName = createdBackup?.location.name;
  const missingPhotoGameNames = createdBackup?.missingPhotoGameNames ?? [];
  return (
    <Screen>
      <ScreenHeader title="Backups" leading={<BackButton />} />
      <ScreenScrollView>
        <QueryView query={statusQuery} skeletonHeights={[100]}>
          {(status) => <BackupStatusBanner status={status} />}
        </QueryView>
        {missingPhotoGameNames.length > 0 && (
          <Banner
            tone="warning"
            icon={ImageOff}
            title="Some photos are not in the backup"
            message={describeMissingPhotos(missingPhotoGameNames)}
          />
        )}
        <RowGroup>
          <MenuRow
            icon={FileUp}
            label="Import from a file"
            description="See a preview before you restore."
            disabled={picking.isPending || creation.isPending}
            onPress={() => picking.mutate()}
          />
        </RowGroup>
        <QueryView query={filesQuery} skeletonHeights={[170]}>
          {(files) => (
            <BackupSections
              key={createdName}
              files={files}
              initialName={createdName}
              disabled={creation.isPending}
            />
          )}
        </QueryView>
      </ScreenScrollView>
      <OperationBar {...creation} failureMessage="No backup was made.">
        <Button label="Create a backup" icon={Plus} onPress={() => creation.mutate()} />
      </OperationBar>
    </Screen>
  );
}
