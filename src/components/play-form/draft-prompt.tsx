import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { useDateOptions } from '@/hooks/use-date-options';
import { useDiscardDraft } from '@/hooks/use-play-draft';
import { formatPlayedAt } from '@/lib/format-dates';
import { describeDraft } from '@/lib/plays/form-values';
import type { PlayFormValues } from '@/schemas/play-form';

interface DraftPromptProps {
  draft: PlayFormValues;
  onResume: () => void;
  onDiscarded: () => void;
}

export function DraftPrompt({ draft, onResume, onDiscarded }: DraftPromptProps): ReactElement {
  const dateOptions = useDateOptions();
  const { discardDraft } = useDiscardDraft(onDiscarded);
  const message = `${describeDraft(draft)}\n${formatPlayedAt(draft.playedAt, dateOptions)}`.trim();
  return (
    <ScreenScrollView>
      <EmptyState icon={NotebookPen} title="You have an unfinished play" message={message}>
        <Button label="Resume it" onPress={onResume} />
        <Button
          label="Discard it and start a new one"
          variant="destructiveOutline"
          onPress={discardDraft}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
