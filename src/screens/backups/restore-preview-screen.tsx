import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RefusedBackup } from '@/components/backups/refused-backup';
import { RestoreForm } from '@/components/backups/restore-form';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenSection } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { useRestorePreview } from '@/hooks/use-restore-preview';
import { RefusedBackupError } from '@/lib/backup/backup-errors';
import type { FileLocation } from '@/platform/file-storage';

export function RestorePreviewScreen({
  route,
}: StaticScreenProps<{ location: FileLocation }>): ReactElement {
  const { query, progress } = useRestorePreview(route.params.location);
  return (
    <Screen>
      <ScreenHeader title="Restore preview" leading={<CloseButton />} width="wide" />
      {progress && (
        <ScreenSection width="wide" className="pb-3">
          <Card>
            <ProgressBar {...progress} />
          </Card>
        </ScreenSection>
      )}
      {query.error instanceof RefusedBackupError ? (
        <RefusedBackup error={query.error} />
      ) : (
        <QueryView query={query} skeletonHeights={[230, 70, 70]} width="wide">
          {(preview) => <RestoreForm preview={preview} />}
        </QueryView>
      )}
    </Screen>
  );
}
