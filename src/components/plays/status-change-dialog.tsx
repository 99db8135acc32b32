import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FieldMessage } from '@/components/ui/field-message';
import { FormTextField } from '@/components/ui/text-field';
import { useToast } from '@/contexts/toast-context';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { getUserMessage } from '@/lib/errors';
import { optionalReasonSchema, requiredReasonSchema } from '@/schemas/play';
import { restorePlay, voidPlay } from '@/services/plays/revise-play';

const STATUS_CHANGES = {
  void: {
    title: 'Void this play?',
    message:
      'It stops counting in summaries and exports. Its history stays, and you can restore it.',
    reasonLabel: 'Reason',
    confirmLabel: 'Void play',
    successMessage: 'Play voided',
    variant: 'destructive',
    schema: z.object({ reason: requiredReasonSchema }),
    applyChange: voidPlay,
  },
  restore: {
    title: 'Restore this play?',
    message: 'It will count in summaries and exports again.',
    reasonLabel: 'Reason (optional)',
    confirmLabel: 'Restore play',
    successMessage: 'Play restored',
    variant: 'primary',
    schema: z.object({ reason: optionalReasonSchema }),
    applyChange: restorePlay,
  },
} as const;

export type StatusChange = keyof typeof STATUS_CHANGES;

interface StatusChangeDialogProps {
  playId: string;
  change: StatusChange;
  onClose: () => void;
}

export function StatusChangeDialog({
  playId,
  change,
  onClose,
}: StatusChangeDialogProps): ReactElement {
  const details = STATUS_CHANGES[change];
  const { showSuccess } = useToast();
  const form = useForm({ defaultValues: { reason: '' }, resolver: zodResolver(details.schema) });
  const { mutate, isPending, error } = useLedgerMutation(
    (context, { reason }: { reason: string }) => details.applyChange(context, playId, reason),
    {
      showsErrorInline: true,
      onSuccess() {
        showSuccess(details.successMessage);
        onClose();
      },
    },
  );
  const submitForm = (): void => void form.handleSubmit(mutate)();

  return (
    <Dialog title={details.title} message={details.message} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="reason"
        label={details.reasonLabel}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FieldMessage message={error ? getUserMessage(error) : undefined} />
      <Button
        label={details.confirmLabel}
        variant={details.variant}
        isBusy={isPending}
        className="mt-2"
        onPress={submitForm}
      />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Dialog>
  );
}
