import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import type { PlayFilter } from '@/schemas/play-filter';

export function PlayListScreen(
  _props: StaticScreenProps<{ title: string; filter: PlayFilter }>,
): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="PlayList" leading={<BackButton />} />
    </Screen>
  );
}
