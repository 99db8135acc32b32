import { usePlatform } from '@/contexts/platform-context';

import { useAppNavigation } from './use-app-navigation';
import { useLedgerMutation, type LedgerMutation } from './use-ledger-mutation';

/** Opens the file picker and then the preview, on top of the current screen or in place of it. */
export function usePickImportFile(action: 'push' | 'replace' = 'push'): LedgerMutation<void> {
  const { filePicker } = usePlatform();
  const navigation = useAppNavigation();
  return useLedgerMutation(() => filePicker.pickFile(), {
    onSuccess(file) {
      if (file) navigation[action]('ImportPreview', { file });
    },
  });
}
