import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import { useBackupStatus } from '@/hooks/use-backup-status';
import { formatCount } from '@/lib/format-values';
import type { BackupStatus } from '@/services/backups/external-backups';

function formatStatus({ externalBackupCreatedAt, unsavedPlayCount }: BackupStatus): string {
  const hasExternalBackup = externalBackupCreatedAt !== null;
  if (unsavedPlayCount === 0) return hasExternalBackup ? 'No new plays' : '';
  const playCount = formatCount(unsavedPlayCount, 'play');
  return hasExternalBackup ? `${playCount} since the last` : `${playCount} not backed up`;
}

export function BackupsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { data: status } = useBackupStatus();
  return (
    <MenuRow
      icon={Archive}
      label="Backups"
      value={status && formatStatus(status)}
      onPress={onPress}
    />
  );
}
