import Archive from 'lucide-react-native/icons/archive';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateOptions } from '@/hooks/use-date-options';
import { CHECKPOINT_LABELS, formatByteCount, formatLedgerCounts } from '@/lib/backup/format-backup';
import { formatTimestamp } from '@/lib/format-dates';
import { joinDetails } from '@/lib/format-values';
import type { StoredBackup } from '@/services/backups/stored-backups';

/** The icon and the text of a row, for a parent that lays its children out horizontally. */
export function BackupSummary({ backup }: { backup: StoredBackup }): ReactElement {
  const dateOptions = useDateOptions();
  const { header, restoreKind, byteCount } = backup;
  return (
    <>
      <IconTile icon={restoreKind ? RotateCcwClock : Archive} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text font="semibold" className="shrink">
            {header ? formatTimestamp(header.createdAt, dateOptions) : 'Damaged file'}
          </Text>
          <Text variant="caption" className="shrink">
            {joinDetails(restoreKind && CHECKPOINT_LABELS[restoreKind], formatByteCount(byteCount))}
          </Text>
        </View>
        <Text variant="caption">
          {header ? formatLedgerCounts(header.counts) : 'This file can’t be read.'}
        </Text>
      </View>
    </>
  );
}
