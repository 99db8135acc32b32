import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/contexts/confirm-context';
import { usePlatform } from '@/contexts/platform-context';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { EMPTY_FEEDBACK_DRAFT, type FeedbackDraft } from '@/schemas/feedback';
import { deleteFeedbackDraft } from '@/services/feedback/feedback-draft';

export function DiscardDraftButton({
  form,
}: {
  form: UseFormReturn<FeedbackDraft>;
}): ReactElement | null {
  const platform = usePlatform();
  const requestConfirmation = useConfirm();
  const hasContent = useWatch({
    control: form.control,
    compute: ({ message, email, screenshotNames }) =>
      Boolean(message || email || screenshotNames[0]),
  });
  const deletion = useLedgerMutation(() => deleteFeedbackDraft(platform), {
    onSuccess: () => form.reset(EMPTY_FEEDBACK_DRAFT),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Your message, email and attached screenshots will be cleared from this form.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  if (!hasContent) return null;
  return (
    <Button
      label="Discard draft"
      icon={Trash2}
      variant="link"
      className="self-center"
      onPress={confirmDeletion}
    />
  );
}
