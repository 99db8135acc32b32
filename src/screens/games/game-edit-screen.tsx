import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function GameEditScreen(
  _props: StaticScreenProps<{ gameId?: string; recoveredValues?: object } | undefined>,
): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="GameEdit" leading={<BackButton />} />
    </Screen>
  );
}
