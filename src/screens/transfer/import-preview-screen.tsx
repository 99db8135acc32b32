import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ImportForm } from '@/components/transfer/import-form';
import { RefusedImport } from '@/components/transfer/refused-import';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScreenSection } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';
import { useImportPreview } from '@/hooks/use-import-preview';
import type { PickedFile } from '@/platform/pickers';

export function ImportPreviewScreen({
  route,
}: StaticScreenProps<{ file: PickedFile }>): ReactElement {
  const { location, displayName } = route.params.file;
  const { query, progress } = useImportPreview(location);
  const preview = query.data === 'backup' ? undefined : query.data;
  return (
    <Screen>
      <ScreenHeader title="Import preview" leading={<CloseButton />} />
      {query.error && <RefusedImport fileName={displayName} error={query.error} />}
      {preview && <ImportForm fileName={displayName} preview={preview} />}
      {!query.error && !preview && (
        <ScreenSection className="gap-3">
          {progress && (
            <Card>
              <ProgressBar {...progress} />
            </Card>
          )}
          <Skeleton heights={[160, 140]} />
        </ScreenSection>
      )}
    </Screen>
  );
}
