import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function GameDetailScreen(_props: StaticScreenProps<{ gameId: string }>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="GameDetail" leading={<BackButton />} />
    </Screen>
  );
}
