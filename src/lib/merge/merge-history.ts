import { areJsonValuesEqual } from '@/lib/backup/canonical-json';
import type { PlayRevision } from '@/schemas/play';

import type { MergeConflict } from './merge-conflict';

export const RESTATEMENT_REASON = 'Kept as the most recent version when a backup was merged';

export interface HistoryMergeInput {
  /** Both histories belong to one play and are in `seq` order. The local one may be empty. */
  localHistory: PlayRevision[];
  fileHistory: PlayRevision[];
  /** Every local revision, of any play. */
  localRevisionsById: ReadonlyMap<string, PlayRevision>;
  generateId: () => string;
}

export interface HistoryMerge {
  appendedRevisions: PlayRevision[];
  conflicts: MergeConflict[];
}

function findContentConflicts(input: HistoryMergeInput): MergeConflict[] {
  return input.fileHistory.flatMap((file) => {
    const local = input.localRevisionsById.get(file.id);
    const isConflict = local && !areJsonValuesEqual(local, { ...file, seq: local.seq });
    return isConflict ? [{ type: 'revision', local }] : [];
  });
}

function restateRevision(revision: PlayRevision, id: string): PlayRevision {
  const kind = revision.kind === 'void' ? 'void' : 'correct';
  return { ...revision, id, kind, reason: RESTATEMENT_REASON };
}

/** Appends the revisions that are missing locally, and keeps the most recent edit current. */
export function mergeHistory(input: HistoryMergeInput): HistoryMerge {
  const { localHistory, fileHistory, localRevisionsById } = input;
  const conflicts = findContentConflicts(input);
  const additions = fileHistory.filter(({ id }) => !localRevisionsById.has(id));
  const history = [...localHistory, ...additions];
  // A new play cannot be stored if the id of its `create` revision belongs to another play.
  if (additions.length === 0 || history[0]?.kind !== 'create') {
    return { appendedRevisions: [], conflicts };
  }

  const local = localHistory.at(-1);
  // Where both sides have the file's latest revision, the local content of it counts.
  const file = history.find(({ id }) => id === fileHistory.at(-1)?.id) ?? additions.at(-1);
  if (local && file) {
    const winner = file.recordedAt >= local.recordedAt ? 'file' : 'local';
    const current = { local, file }[winner];
    if (current !== additions.at(-1)) additions.push(restateRevision(current, input.generateId()));
    const hasDiverged = !fileHistory.some(({ id }) => id === local.id);
    conflicts.push({ type: 'history', local, file, winner, hasDiverged });
  }

  const appendedRevisions = additions.map((revision, index) => ({
    ...revision,
    seq: localHistory.length + index + 1,
  }));
  return { appendedRevisions, conflicts };
}
