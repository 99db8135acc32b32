import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { StoredBackup } from '@/services/backups/stored-backups';
import { RETAINED_CHECKPOINT_COUNT } from '@/services/restore/prune-checkpoints';

import { BackupList } from './backup-list';

interface BackupSectionsProps {
  files: StoredBackup[];
  /** The file that starts with its actions shown. The default is the newest backup. */
  initialName?: string;
  disabled: boolean;
}

export function BackupSections({
  files,
  initialName,
  disabled,
}: BackupSectionsProps): ReactElement {
  const backups = files.filter(({ location }) => location.directory === 'backups');
  const checkpoints = files.filter(({ location }) => location.directory === 'checkpoints');
  const [expandedName, setExpandedName] = useState(
    initialName ?? backups[0]?.location.name ?? null,
  );
  const listProps = { expandedName, onExpand: setExpandedName, disabled };
  return (
    <>
      {backups.length === 0 ? (
        <EmptyState
          icon={Archive}
          title="No backups yet"
          message="A backup is one file with all your games, players, plays and photos."
        />
      ) : (
        <>
          <SectionHeader variant="label" title="Backups in Boxlid" />
          <BackupList backups={backups} {...listProps} />
        </>
      )}
      {checkpoints.length > 0 && (
        <>
          <SectionHeader variant="label" title="Checkpoints" />
          <BackupList backups={checkpoints} {...listProps} />
          <Text variant="caption" className="px-1">
            Saved before each restore or import. Boxlid keeps the last {RETAINED_CHECKPOINT_COUNT}{' '}
            from merges and imports, and the others until you delete them.
          </Text>
        </>
      )}
    </>
  );
}
