import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" leading={<BackButton />} />
    </Screen>
  );
}
