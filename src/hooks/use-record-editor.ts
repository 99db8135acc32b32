import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { usePlatform } from '@/contexts/platform-context';
import { useToast } from '@/contexts/toast-context';
import { AppError } from '@/lib/errors';
import type { ServiceContext } from '@/services/service-context';

import { useAppNavigation } from './use-app-navigation';
import { useDiscardGuard } from './use-discard-guard';
import { useLedgerMutation } from './use-ledger-mutation';

interface RecordEditorOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  hasUnsavedChanges: boolean;
  /** Resolves with the message that confirms the save. */
  saveValues: (context: ServiceContext, values: Values) => Promise<string>;
}

export interface RecordEditor {
  /** Validates, saves and leaves the screen. A failure keeps the screen and its input. */
  submitForm: () => void;
  isSaving: boolean;
  /** Leaves the edit screen and the detail screen under it, whose record no longer exists. */
  leaveAfterDeletion: () => void;
}

/** What the game form and the player form have in common. */
export function useRecordEditor<Values extends FieldValues>({
  form,
  hasUnsavedChanges,
  saveValues,
}: RecordEditorOptions<Values>): RecordEditor {
  const navigation = useAppNavigation();
  const { playSaveHaptic } = usePlatform();
  const { showSuccess, showError } = useToast();
  const { allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  const save = useLedgerMutation(saveValues, {
    onSuccess(message) {
      playSaveHaptic();
      showSuccess(message);
      allowLeaving();
      navigation.goBack();
    },
    onError(error) {
      if (!(error instanceof AppError && error.fieldName)) return showError(error);
      const fieldName = error.fieldName as FieldPath<Values>;
      form.setError(fieldName, { message: error.userMessage }, { shouldFocus: true });
    },
  });

  return {
    submitForm: () => void form.handleSubmit(save.mutate)(),
    // The screen still takes taps while it animates out after a save.
    isSaving: save.isPending || save.isSuccess,
    leaveAfterDeletion() {
      allowLeaving();
      navigation.pop(2);
    },
  };
}
