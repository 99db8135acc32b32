import type { ReactElement } from 'react';

import { TonightFinder } from '@/components/tonight/tonight-finder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function TonightScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Tonight" width="wide" />
      <TonightFinder />
    </Screen>
  );
}
