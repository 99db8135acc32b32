import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function PlayersScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Players" />
    </Screen>
  );
}
