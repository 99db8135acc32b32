import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackupStatus } from '@/hooks/use-backup-status';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { formatCount } from '@/lib/format-values';
import { dismissBackupReminder } from '@/services/backups/external-backups';

export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: status } = useBackupStatus();
  const dismissal = useLedgerMutation(dismissBackupReminder);
  if (!status?.isReminderDue) return null;

  return (
    <Banner
      tone="warning"
      icon={Archive}
      title={`${formatCount(status.unsavedPlayCount, 'play')} only on this device`}
      accessory={
        <IconButton
          icon={X}
          label="Dismiss backup reminder"
          variant="plain"
          className="-my-2 -mr-3"
          onPress={() => dismissal.mutate()}
        />
      }
    >
      <Button
        label="Back up now"
        variant="link"
        className="-mb-3 -mt-4 ml-8 self-start"
        onPress={() => navigation.navigate('Backups')}
      />
    </Banner>
  );
}
