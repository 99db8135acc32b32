import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function PlayerDetailScreen(_props: StaticScreenProps<{ playerId: string }>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="PlayerDetail" leading={<BackButton />} />
    </Screen>
  );
}
