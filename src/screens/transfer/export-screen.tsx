import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ExportForm } from '@/components/transfer/export-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useExportOverview } from '@/hooks/use-export';

function NothingToExport(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Share}
        title="No plays to export"
        message="Once you have recorded a play, you can share your plays as text or as a spreadsheet."
      >
        <Button label="Record a play" onPress={() => navigation.navigate('RecordPlay', {})} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function ExportScreen(): ReactElement {
  const query = useExportOverview();
  return (
    <Screen>
      <ScreenHeader title="Export" leading={<BackButton />} />
      <QueryView query={query} skeletonHeights={[70, 70, 180]} width="readable">
        {(overview) => (overview ? <ExportForm {...overview} /> : <NothingToExport />)}
      </QueryView>
    </Screen>
  );
}
