import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlayList } from '@/components/plays/play-list';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import type { PlayFilter } from '@/schemas/play-filter';

export function PlayListScreen({
  route,
}: StaticScreenProps<{ title: string; filter: PlayFilter }>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={route.params.title} width="wide" leading={<BackButton />} />
      <PlayList filter={route.params.filter} />
    </Screen>
  );
}
