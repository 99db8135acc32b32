import { usePlatform } from '@/contexts/platform-context';
import type { PickedFile } from '@/platform/pickers';

import { useLedgerMutation, type LedgerMutation } from './use-ledger-mutation';

/** Opens one file picker at a time. `onPick` is not called if the user cancels. */
export function useFilePicker(onPick: (file: PickedFile) => void): LedgerMutation<void> {
  const { filePicker } = usePlatform();
  return useLedgerMutation(() => filePicker.pickFile(), {
    onSuccess(file) {
      if (file) onPick(file);
    },
  });
}
