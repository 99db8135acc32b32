import type { StaticScreenProps } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { PlaySummary, SUMMARY_SKELETON_HEIGHTS } from '@/components/plays/play-summary';
import { Banner } from '@/components/ui/banner';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useDateOptions } from '@/hooks/use-date-options';
import { usePlayHistory } from '@/hooks/use-plays';
import { formatTimestamp } from '@/lib/format-dates';
import { joinDetails } from '@/lib/format-values';
import { REVISION_KIND_LABELS } from '@/lib/labels';

export function PlayRevisionScreen({
  route,
}: StaticScreenProps<{ playId: string; seq: number }>): ReactElement {
  const { playId, seq } = route.params;
  const query = usePlayHistory(playId);
  const dateOptions = useDateOptions();
  return (
    <Screen>
      <ScreenHeader title={`Version ${seq}`} leading={<BackButton />} />
      <ScreenScrollView>
        <QueryView query={query} skeletonHeights={SUMMARY_SKELETON_HEIGHTS}>
          {({ revisions, latestRevision, gamePhotoPath, snapshot: latestSnapshot }) => {
            const { kind, reason, recordedAt, snapshot } = revisions[seq - 1] ?? latestRevision;
            const isSameGame = snapshot.gameId === latestSnapshot.gameId;
            return (
              <>
                <Banner
                  tone="primary"
                  icon={History}
                  title={
                    seq === revisions.length
                      ? 'Current version, read-only'
                      : 'Earlier version, read-only'
                  }
                  message={joinDetails(
                    REVISION_KIND_LABELS[kind],
                    formatTimestamp(recordedAt, dateOptions),
                    reason && `“${reason}”`,
                  )}
                />
                <PlaySummary
                  hidesStatus
                  play={{
                    snapshot,
                    status: 'active',
                    gamePhotoPath: isSameGame ? gamePhotoPath : null,
                  }}
                />
              </>
            );
          }}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
