import type { UseQueryResult } from '@tanstack/react-query';

import { getBackupStatus, type BackupStatus } from '@/services/backups/external-backups';

import { useLedgerQuery } from './use-ledger-query';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useLedgerQuery(['backupStatus'], getBackupStatus);
}
