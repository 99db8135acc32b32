import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DraftPrompt } from '@/components/play-form/draft-prompt';
import { NewPlayForm } from '@/components/play-form/new-play-form';
import { FORM_SKELETON_HEIGHTS } from '@/components/play-form/play-form';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { useNewPlayData } from '@/hooks/use-play-form-data';
import { formatNameList } from '@/lib/format-values';

type RecordPlayProps = StaticScreenProps<
  { gameId?: string; replayPlayId?: string; resumesDraft?: boolean } | undefined
>;

export function RecordPlayScreen({ route }: RecordPlayProps): ReactElement {
  const { resumesDraft, ...source } = route.params ?? {};
  const query = useNewPlayData(source);
  const [draftChoice, setDraftChoice] = useState<'resume' | 'discard' | null>(
    resumesDraft ? 'resume' : null,
  );
  const header = <ScreenHeader title="Record play" leading={<CloseButton />} />;

  return (
    <Screen>
      {!query.data && header}
      <QueryView query={query} skeletonHeights={FORM_SKELETON_HEIGHTS} width="readable">
        {({ values, suggestions, draft }) => {
          if (!draft || draftChoice === 'discard')
            return <NewPlayForm initialValues={values} suggestions={suggestions} />;
          if (draftChoice === 'resume') {
            const removedNames = formatNameList(draft.removedNames);
            const notice =
              removedNames &&
              `Deleted since you started, so no longer in this play: ${removedNames}.`;
            return (
              <NewPlayForm initialValues={draft.values} suggestions={suggestions} notice={notice} />
            );
          }
          return (
            <>
              {header}
              <DraftPrompt
                draft={draft.values}
                onResume={() => setDraftChoice('resume')}
                onDiscarded={() => setDraftChoice('discard')}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
