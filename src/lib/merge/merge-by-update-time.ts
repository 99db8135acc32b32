import { indexById } from '@/lib/arrays';
import { areJsonValuesEqual } from '@/lib/backup/canonical-json';

import type { VersionConflict } from './merge-conflict';

interface UpdatableRecord {
  id: string;
  updatedAt: string;
}

export interface RecordMerge<Entry> {
  /** The file's records that are new or newer. */
  incoming: Entry[];
  conflicts: VersionConflict<Entry>[];
}

/** Merges games or players. On equal `updatedAt` the local record stays. */
export function mergeByUpdateTime<Entry extends UpdatableRecord>(
  localRecords: Entry[],
  fileRecords: Entry[],
): RecordMerge<Entry> {
  const localById = indexById(localRecords);
  const merge: RecordMerge<Entry> = { incoming: [], conflicts: [] };
  for (const file of fileRecords) {
    const local = localById.get(file.id);
    const isFileNewer = !local || file.updatedAt > local.updatedAt;
    if (isFileNewer) merge.incoming.push(file);
    if (local && !areJsonValuesEqual(omitTimestamps(local), omitTimestamps(file))) {
      merge.conflicts.push({ local, file, winner: isFileNewer ? 'file' : 'local' });
    }
  }
  return merge;
}

function omitTimestamps(record: UpdatableRecord): object {
  return { ...record, createdAt: null, updatedAt: null };
}

/** Returns the local records that `incoming` does not supersede. */
export function getRetainedRecords<Entry extends { id: string }>(
  localRecords: Entry[],
  incoming: Entry[],
): Entry[] {
  const incomingIds = new Set(incoming.map(({ id }) => id));
  return localRecords.filter(({ id }) => !incomingIds.has(id));
}
