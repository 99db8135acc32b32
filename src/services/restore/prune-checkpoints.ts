import type { CorePlatform } from '@/platform/platform-services';

import { listStoredBackups } from '../backups/stored-backups';
import { listFlaggedRestoreIds } from './restore-flags';

export const RETAINED_CHECKPOINT_COUNT = 5;

/**
 * Deletes old checkpoints of merges and imports, which only add. The checkpoint of a replace or an
 * undo may be the only copy of some plays, so only the user deletes it.
 */
export async function pruneCheckpoints(
  platform: CorePlatform,
  namesInUse: (string | undefined)[],
): Promise<void> {
  const protectedNames = [...namesInUse, ...(await listFlaggedRestoreIds(platform.files))];
  const surplusCheckpoints = (await listStoredBackups(platform, 'checkpoints'))
    .filter(({ restoreKind }) => restoreKind === 'merge' || restoreKind === 'import')
    .slice(RETAINED_CHECKPOINT_COUNT);
  for (const { location } of surplusCheckpoints) {
    if (!protectedNames.includes(location.name)) await platform.files.deleteFile(location);
  }
}
