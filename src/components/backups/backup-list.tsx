import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { StoredBackup } from '@/services/backups/stored-backups';

import { BackupActions } from './backup-actions';
import { BackupSummary } from './backup-summary';

interface BackupListProps {
  backups: StoredBackup[];
  /** The file name of the row that shows its actions. */
  expandedName: string | null;
  onExpand: (fileName: string | null) => void;
  disabled: boolean;
}

/** Actions expand in place, because iOS cannot present the share sheet while a modal closes. */
export function BackupList({
  backups,
  expandedName,
  onExpand,
  disabled,
}: BackupListProps): ReactElement {
  return (
    <RowGroup>
      {backups.map((backup) => {
        const { name } = backup.location;
        const isExpanded = name === expandedName;
        return (
          <View key={name}>
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => onExpand(isExpanded ? null : name)}
              className="flex-row items-center gap-3 px-4 py-3"
            >
              <BackupSummary backup={backup} />
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
            </Touchable>
            {isExpanded && <BackupActions backup={backup} disabled={disabled} />}
          </View>
        );
      })}
    </RowGroup>
  );
}
