import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';

const TITLE = 'Feedback sent';

export function FeedbackReceipt({ onDone }: { onDone: () => void }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <ScreenScrollView className="justify-center">
      <EmptyState
        icon={MailCheck}
        title={TITLE}
        message="Thank you for helping to make Boxlid better."
        isIllustrated
      >
        <Button label="Done" onPress={onDone} />
      </EmptyState>
    </ScreenScrollView>
  );
}
