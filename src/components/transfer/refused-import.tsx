import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { StatusCard } from '@/components/backups/status-card';
import { Button } from '@/components/ui/button';
import { BottomBar, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFilePicker } from '@/hooks/use-file-picker';
import { getUserMessage } from '@/lib/errors';

interface RefusedImportProps {
  fileName: string;
  error: Error;
}

export function RefusedImport({ fileName, error }: RefusedImportProps): ReactElement {
  const navigation = useAppNavigation();
  const picking = useFilePicker((file) => navigation.replace('ImportPreview', { file }));
  return (
    <>
      <ScreenScrollView>
        <StatusCard
          tone="error"
          icon={FileX}
          title="Can’t import this file"
          message={getUserMessage(error)}
        />
        <Text variant="caption" className="px-4 text-center">
          {fileName}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        <Text variant="caption" className="text-center">
          Nothing was changed.
        </Text>
        <Button
          label="Choose another file"
          isBusy={picking.isPending}
          onPress={() => picking.mutate()}
        />
      </BottomBar>
    </>
  );
}
