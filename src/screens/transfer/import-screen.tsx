import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { ImportGuide } from '@/components/transfer/import-guide';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { BottomBar, Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFilePicker } from '@/hooks/use-file-picker';

export function ImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const picking = useFilePicker((file) => navigation.navigate('ImportPreview', { file }));
  return (
    <Screen>
      <ScreenHeader title="Import" leading={<BackButton />} />
      <ScreenScrollView>
        <EmptyState
          isIllustrated
          icon={Download}
          title="Bring your history"
          message="An import only adds. You see a preview first, and you can undo it."
        />
        <ImportGuide />
      </ScreenScrollView>
      <BottomBar>
        <Text variant="caption" className="text-center">
          Nothing leaves this device.
        </Text>
        <Button
          label="Choose a file"
          icon={FolderOpen}
          isBusy={picking.isPending}
          onPress={() => picking.mutate()}
        />
      </BottomBar>
    </Screen>
  );
}
