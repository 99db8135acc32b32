import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function ImportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Import" leading={<BackButton />} />
    </Screen>
  );
}
