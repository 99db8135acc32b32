import FileX from 'lucide-react-native/icons/file-x';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { BottomBar, ScreenScrollView } from '@/components/ui/screen';
import { usePickBackupFile } from '@/hooks/use-pick-backup-file';
import type { RefusedBackupError } from '@/lib/backup/backup-errors';

export function RefusedBackup({ error }: { error: RefusedBackupError }): ReactElement {
  const picking = usePickBackupFile('replace');
  return (
    <>
      <ScreenScrollView>
        <Banner tone="error" icon={ShieldX} title={error.userMessage} />
        <EmptyState
          icon={FileX}
          title="Nothing was changed"
          message="Try another copy of the backup. For a BG Stats or BoardGameGeek file, use “Import from another app” under More."
        >
          <Button
            label="Choose another file"
            variant="outline"
            isBusy={picking.isPending}
            onPress={() => picking.mutate()}
          />
        </EmptyState>
      </ScreenScrollView>
      <BottomBar>
        <Button label="Restore" disabled />
      </BottomBar>
    </>
  );
}
