import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Export" leading={<BackButton />} />
    </Screen>
  );
}
