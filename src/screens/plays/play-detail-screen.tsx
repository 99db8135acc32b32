import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function PlayDetailScreen(_props: StaticScreenProps<{ playId: string }>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="PlayDetail" leading={<BackButton />} />
    </Screen>
  );
}
