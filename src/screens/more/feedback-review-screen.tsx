import { usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactElement } from 'react';

import { FeedbackSummary } from '@/components/feedback/feedback-summary';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { BottomBar, Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { useInitialData } from '@/hooks/use-ledger-query';
import { getUserMessage } from '@/lib/errors';
import type { FeedbackDraft, FeedbackRequest } from '@/schemas/feedback';
import { buildFeedbackRequest, sendFeedback } from '@/services/feedback/send-feedback';

export function FeedbackReviewScreen({
  route,
}: StaticScreenProps<{ draft: FeedbackDraft }>): ReactElement {
  const { draft } = route.params;
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const requestQuery = useInitialData(['feedbackRequest', draft], () =>
    buildFeedbackRequest(platform, draft),
  );
  const { mutate, isPending, isSuccess, error } = useLedgerMutation(
    (_context, request: FeedbackRequest) => sendFeedback(platform, request),
    { showsErrorInline: true },
  );

  // A success deletes the draft, so it must not be edited while the request is in progress.
  usePreventRemove(isPending, () => {});
  useEffect(() => {
    if (isSuccess) navigation.popTo('Feedback', { isSent: true });
  }, [isSuccess, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Review" leading={!isPending && <BackButton />} />
      <QueryView query={requestQuery} skeletonHeights={[64, 300]} width="readable">
        {(request) => (
          <>
            <ScreenScrollView>
              <FeedbackSummary request={request} />
            </ScreenScrollView>
            <BottomBar>
              {error && (
                <Banner tone="error" title={getUserMessage(error)} message="Your draft is kept." />
              )}
              <Button
                label={isPending ? 'Sending…' : 'Send'}
                icon={Send}
                isBusy={isPending}
                onPress={() => mutate(request)}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
