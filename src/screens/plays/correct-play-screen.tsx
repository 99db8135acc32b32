import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CorrectionForm } from '@/components/play-form/correction-form';
import { FORM_SKELETON_HEIGHTS } from '@/components/play-form/play-form';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { useCorrectionData } from '@/hooks/use-play-form-data';

export function CorrectPlayScreen({ route }: StaticScreenProps<{ playId: string }>): ReactElement {
  const { playId } = route.params;
  const query = useCorrectionData(playId);
  return (
    <Screen>
      {!query.data && <ScreenHeader title="Correct play" leading={<CloseButton />} />}
      <QueryView query={query} skeletonHeights={FORM_SKELETON_HEIGHTS} width="readable">
        {({ values, suggestions }) => (
          <CorrectionForm playId={playId} originalValues={values} suggestions={suggestions} />
        )}
      </QueryView>
    </Screen>
  );
}
