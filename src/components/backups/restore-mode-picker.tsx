import type { ReactElement } from 'react';

import { RadioCards } from '@/components/ui/radio-card';
import { formatNonZeroCounts } from '@/lib/backup/format-backup';
import type { RestorePreview } from '@/services/restore/preview-restore';
import type { RestoreMode } from '@/services/restore/restore-backup';

interface RestoreModePickerProps {
  preview: RestorePreview;
  value: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}

function describeMerge({ addedCounts, hasMergeChanges }: RestorePreview): string {
  if (!hasMergeChanges) return 'The file has nothing new. Nothing will change.';
  const additions = formatNonZeroCounts(addedCounts);
  return `${additions ? `Adds ${additions}` : 'Brings in the file’s edits'}. Keeps both histories.`;
}

function describeReplace({ removedCounts }: RestorePreview): string {
  const removals = formatNonZeroCounts(removedCounts);
  const summary = 'Swaps everything here for the file’s data.';
  return removals ? `${summary} Removes ${removals} not in the file.` : summary;
}

export function RestoreModePicker({ preview, ...props }: RestoreModePickerProps): ReactElement {
  return (
    <RadioCards<RestoreMode>
      label="How to restore"
      options={[
        { value: 'merge', label: 'Merge', description: describeMerge(preview) },
        { value: 'replace', label: 'Replace', description: describeReplace(preview) },
      ]}
      {...props}
    />
  );
}
