import { useBackupStatus } from './use-backup-status';

/** The plays recorded since a backup last left the app. Undefined while it is loading. */
export function useUnsavedPlayCount(): number | undefined {
  return useBackupStatus().data?.unsavedPlayCount;
}
