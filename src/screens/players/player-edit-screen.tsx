import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function PlayerEditScreen(
  _props: StaticScreenProps<{ playerId?: string } | undefined>,
): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="PlayerEdit" leading={<BackButton />} />
    </Screen>
  );
}
