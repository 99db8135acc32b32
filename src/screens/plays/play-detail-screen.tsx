import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlayActions } from '@/components/plays/play-actions';
import { PlaySummary, SUMMARY_SKELETON_HEIGHTS } from '@/components/plays/play-summary';
import { RevisionTimeline } from '@/components/plays/revision-timeline';
import { SharePlayButton } from '@/components/plays/share-play-button';
import { QueryView } from '@/components/ui/query-view';
import { Columns, Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { usePlayHistory } from '@/hooks/use-plays';

export function PlayDetailScreen({ route }: StaticScreenProps<{ playId: string }>): ReactElement {
  const query = usePlayHistory(route.params.playId);
  return (
    <Screen>
      <ScreenHeader
        title="Play"
        width="wide"
        leading={<BackButton />}
        trailing={query.data && <SharePlayButton snapshot={query.data.snapshot} />}
      />
      <QueryView query={query} skeletonHeights={SUMMARY_SKELETON_HEIGHTS} width="wide">
        {(play) => (
          <>
            <ScreenScrollView width="wide">
              <Columns
                first={<PlaySummary play={play} />}
                second={<RevisionTimeline revisions={play.revisions} />}
              />
            </ScreenScrollView>
            <PlayActions play={play} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
