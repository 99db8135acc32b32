import * as z from 'zod';

import { photoFileNameSchema, utcTimestampSchema } from './fields';
import type { Setting } from './setting';

export const BACKUP_FORMAT = 'ledger-backup';
export const BACKUP_VERSION = 1;

/** Hashing needs the whole payload in one buffer, which sets this limit. */
export const MAX_BACKUP_BYTES = 320_000_000;
export const MAX_BACKUP_DEPTH = 16;

const countSchema = z.int().min(0);

const ledgerCountsSchema = z.strictObject({
  games: countSchema,
  photos: countSchema,
  players: countSchema,
  plays: countSchema,
  revisions: countSchema,
});
export type LedgerCounts = z.infer<typeof ledgerCountsSchema>;

/** The top-level members that every version of the format has. */
export const backupEnvelopeSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
  headerSha256: z.string(),
});

export const backupHeaderSchema = z.strictObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: utcTimestampSchema,
  appVersion: z.string(),
  counts: ledgerCountsSchema,
  sha256: z.string(),
  headerSha256: z.string(),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

/** The records are validated separately, in chunks. */
export const payloadSectionsSchema = z.strictObject({
  games: z.array(z.unknown()),
  photos: z.array(z.unknown()),
  players: z.array(z.unknown()),
  plays: z.array(z.unknown()),
  revisions: z.array(z.unknown()),
});

/** The unused bits before the padding must be zero, so that each photo has one encoding. */
const LAST_BASE64_GROUP = /^(?:[A-Za-z0-9+/]{4}|[^=]{2}[AEIMQUYcgkosw048]=|[^=][AQgw]==)$/;

function isCanonicalBase64(text: string): boolean {
  return (
    text.length % 4 === 0 &&
    !/[^A-Za-z0-9+/]/.test(text.slice(0, -2)) &&
    LAST_BASE64_GROUP.test(text.slice(-4))
  );
}

export const backupPhotoSchema = z.strictObject({
  fileName: photoFileNameSchema,
  base64: z.string().refine(isCanonicalBase64),
});

/** The checkpoint of the last committed restore. It is written inside that transaction. */
export const LAST_RESTORE_SETTING: Setting<string | null> = {
  key: 'lastRestoreId',
  schema: z.string().nullable(),
  defaultValue: null,
};

const externalBackupSchema = z.object({ createdAt: utcTimestampSchema, playCount: countSchema });
export type ExternalBackup = z.infer<typeof externalBackupSchema>;

/** The newest backup that was shared or saved outside the app. */
export const EXTERNAL_BACKUP_SETTING: Setting<ExternalBackup | null> = {
  key: 'externalBackup',
  schema: externalBackupSchema.nullable(),
  defaultValue: null,
};

/** The time of the last replace or undo. A backup that is not newer may hold another ledger. */
export const LEDGER_REPLACEMENT_SETTING: Setting<string | null> = {
  key: 'ledgerReplacedAt',
  schema: utcTimestampSchema.nullable(),
  defaultValue: null,
};

/** The number of unsaved plays at which the backup reminder was last dismissed. */
export const REMINDER_DISMISSAL_SETTING: Setting<number> = {
  key: 'backupReminderDismissal',
  schema: countSchema,
  defaultValue: 0,
};
