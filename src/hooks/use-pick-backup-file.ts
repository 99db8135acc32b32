import { useAppNavigation } from './use-app-navigation';
import { useFilePicker } from './use-file-picker';
import type { LedgerMutation } from './use-ledger-mutation';

/** Opens the file picker and then the preview, on top of the current screen or in place of it. */
export function usePickBackupFile(action: 'push' | 'replace' = 'push'): LedgerMutation<void> {
  const navigation = useAppNavigation();
  return useFilePicker(({ location }) => navigation[action]('RestorePreview', { location }));
}
