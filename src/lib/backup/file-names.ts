import { format } from 'date-fns/format';

const RESTORE_KINDS = ['merge', 'import', 'replace', 'undo'] as const;
export type RestoreKind = (typeof RESTORE_KINDS)[number];

const ID_SUFFIX_LENGTH = 8;

/** Users see this name in the share sheet. Part of `id` keeps names of one minute distinct. */
function createFileStem(prefix: string, now: Date, id: string): string {
  return `boxlid-${prefix}-${format(now, 'yyyy-MM-dd-HHmm')}-${id.slice(-ID_SUFFIX_LENGTH)}`;
}

export function createBackupName(now: Date, id: string): string {
  return `${createFileStem('backup', now, id)}.json`;
}

export function createCheckpointName(kind: RestoreKind, now: Date, id: string): string {
  return `${createFileStem(`before-${kind}`, now, id)}.json`;
}

/** Returns the kind of restore that a checkpoint preceded, or null for any other file name. */
export function getRestoreKind(fileName: string): RestoreKind | null {
  return RESTORE_KINDS.find((kind) => fileName.startsWith(`boxlid-before-${kind}-`)) ?? null;
}

/** Prefixes the quarantined files of a database that could not be opened. */
export function createQuarantinePrefix(now: Date, id: string): string {
  return createFileStem('unreadable', now, id);
}
