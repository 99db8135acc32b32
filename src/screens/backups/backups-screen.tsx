import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function BackupsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Backups" leading={<BackButton />} />
    </Screen>
  );
}
