import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function TonightScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Tonight" />
    </Screen>
  );
}
