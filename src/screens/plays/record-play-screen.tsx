import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

export function RecordPlayScreen(
  _props: StaticScreenProps<{ gameId?: string; replayPlayId?: string } | undefined>,
): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="RecordPlay" leading={<BackButton />} />
    </Screen>
  );
}
