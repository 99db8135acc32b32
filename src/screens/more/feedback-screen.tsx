import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeedbackForm } from '@/components/feedback/feedback-form';
import { FeedbackReceipt } from '@/components/feedback/feedback-receipt';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { usePlatform } from '@/contexts/platform-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useInitialData } from '@/hooks/use-ledger-query';
import { getFeedbackDraft } from '@/services/feedback/feedback-draft';

type FeedbackScreenProps = StaticScreenProps<{ isSent: boolean } | undefined>;

export function FeedbackScreen({ route }: FeedbackScreenProps): ReactElement {
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const draftQuery = useInitialData(['feedbackDraft'], () => getFeedbackDraft(platform));
  const header = <ScreenHeader title="Feedback" leading={<BackButton />} />;

  if (route.params?.isSent) {
    return (
      <Screen>
        {header}
        <FeedbackReceipt onDone={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen>
      {!draftQuery.isSuccess && header}
      <QueryView query={draftQuery} skeletonHeights={[42, 170, 70, 124]} width="readable">
        {(initialDraft) => (
          <FeedbackForm
            initialDraft={initialDraft}
            onReview={(draft) => navigation.navigate('FeedbackReview', { draft })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
