import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/lib/format-values';
import type { BackupStatus } from '@/services/backups/external-backups';

export function BackupStatusBanner({ status }: { status: BackupStatus }): ReactElement {
  const { externalBackupCreatedAt, unsavedPlayCount } = status;
  if (externalBackupCreatedAt && unsavedPlayCount === 0) {
    return (
      <Banner
        tone="success"
        icon={ShieldCheck}
        title="No new plays to back up"
        message="Check that the file you last shared arrived. A backup kept only in Boxlid is lost with this device."
      />
    );
  }

  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={
        unsavedPlayCount > 0
          ? `${formatCount(unsavedPlayCount, 'play')} only on this device`
          : 'Your ledger is only on this device'
      }
      message="A backup kept only in Boxlid is lost with this device. Share it to your files or email."
    />
  );
}
