import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { BackupSummary } from '@/components/backups/backup-summary';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { useConfirm } from '@/contexts/confirm-context';
import { usePlatform } from '@/contexts/platform-context';
import { queryKeys } from '@/hooks/query-keys';
import type { RecoverySource } from '@/hooks/use-ledger-recovery';
import { listStoredBackups } from '@/services/backups/stored-backups';

interface RecoveryOptionsProps {
  disabled: boolean;
  onChoose: (source: RecoverySource) => void;
}

export function RecoveryOptions({ disabled, onChoose }: RecoveryOptionsProps): ReactElement {
  const platform = usePlatform();
  const requestConfirmation = useConfirm();
  const query = useQuery({
    queryKey: queryKeys.initialData(['recoveryBackups']),
    queryFn: () => listStoredBackups(platform, 'backups', 'checkpoints'),
    select: (backups) => backups.filter(({ header }) => header),
    gcTime: 0,
  });

  async function confirmChoice(source: RecoverySource): Promise<void> {
    const isEmpty = source === 'emptyLedger';
    const isConfirmed = await requestConfirmation({
      title: isEmpty ? 'Start with an empty ledger?' : 'Restore this backup?',
      message: `${isEmpty ? 'None of your plays will be in it.' : 'Plays recorded after it will not be in your ledger.'} The ledger that can’t be opened is set aside, not deleted.`,
      confirmLabel: isEmpty ? 'Start empty' : 'Restore',
      isDestructive: isEmpty,
    });
    if (isConfirmed) onChoose(source);
  }

  return (
    <>
      <SectionHeader variant="label" title="Restore a backup" />
      <QueryView query={query} skeletonHeights={[120]}>
        {(backups) => (
          <RowGroup>
            {backups.map((backup) => (
              <Touchable
                key={backup.location.name}
                disabled={disabled}
                onPress={() => confirmChoice(backup.location)}
                className="flex-row items-center gap-3 px-4 py-3"
              >
                <BackupSummary backup={backup} />
                <Icon icon={ChevronRight} size={18} color="muted" />
              </Touchable>
            ))}
            <MenuRow
              icon={FileUp}
              label="Restore from a file"
              disabled={disabled}
              onPress={() => onChoose('pickedFile')}
            />
          </RowGroup>
        )}
      </QueryView>
      <SectionHeader variant="label" title="No backup?" />
      <RowGroup>
        <MenuRow
          icon={FilePlus}
          label="Start with an empty ledger"
          disabled={disabled}
          onPress={() => confirmChoice('emptyLedger')}
        />
      </RowGroup>
    </>
  );
}
