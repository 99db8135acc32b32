import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function SummariesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Summaries" leading={<BackButton />} />
    </Screen>
  );
}
