import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/contexts/confirm-context';
import { useToast } from '@/contexts/toast-context';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import type { RecordEditor } from '@/hooks/use-record-editor';
import type { ServiceContext } from '@/services/service-context';

/** What the user can do with a record that the play history references. */
interface DeletionAlternative {
  label: string;
  explanation: string;
  /** Sets the form value. The form is then saved, with the user's other edits. */
  applyToForm: () => void;
}

interface DeleteButtonProps {
  label: string;
  recordName: string;
  editor: RecordEditor;
  deleteRecord: (context: ServiceContext) => Promise<void>;
  /** Null if the record can be deleted. */
  alternative: DeletionAlternative | null;
}

export function DeleteButton({
  label,
  recordName,
  editor,
  deleteRecord,
  alternative,
}: DeleteButtonProps): ReactElement {
  const requestConfirmation = useConfirm();
  const { showSuccess } = useToast();
  const deletion = useLedgerMutation(deleteRecord, {
    onSuccess() {
      showSuccess(`${recordName} deleted`);
      editor.leaveAfterDeletion();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${recordName}?`,
      message: 'No plays are affected. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  async function offerAlternative(offer: DeletionAlternative): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${recordName} can’t be deleted`,
      message: offer.explanation,
      confirmLabel: offer.label,
    });
    if (!isConfirmed) return;
    offer.applyToForm();
    editor.submitForm();
  }

  return (
    <Button
      label={label}
      icon={Trash}
      variant="destructiveOutline"
      className="mt-2"
      isBusy={deletion.isPending || deletion.isSuccess}
      disabled={editor.isSaving}
      onPress={() => (alternative ? offerAlternative(alternative) : confirmDeletion())}
    />
  );
}
