import { DamagedBackupError, NewerBackupError } from '@/lib/backup/backup-errors';
import { toCanonicalJson } from '@/lib/backup/canonical-json';
import { encodeText } from '@/lib/text';
import type { FileLocation, FileStorage } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupEnvelopeSchema,
  backupHeaderSchema,
  type BackupHeader,
  type LedgerCounts,
} from '@/schemas/backup';

const PAYLOAD_KEY = ',"payload":';
const MAX_HEADER_BYTES = 1024;

function computeHeaderSha256(platform: CorePlatform, members: object): Promise<string> {
  return platform.computeSha256(encodeText(toCanonicalJson(members)));
}

export async function createHeader(
  platform: CorePlatform,
  counts: LedgerCounts,
  sha256: string,
): Promise<BackupHeader> {
  const members = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: platform.getCurrentTime().toISOString(),
    appVersion: platform.appVersion,
    counts,
    sha256,
  } as const;
  return { ...members, headerSha256: await computeHeaderSha256(platform, members) };
}

/** Returns the text of a backup file up to the value of `payload`, which is its last member. */
export function formatFilePrefix(header: BackupHeader): string {
  return JSON.stringify(header).slice(0, -1) + PAYLOAD_KEY;
}

/** Reads the header of a file that this app wrote, without verifying it. Null if unreadable. */
export async function readStoredHeader(
  files: FileStorage,
  location: FileLocation,
): Promise<BackupHeader | null> {
  const text = new TextDecoder().decode(await files.readBytes(location, 0, MAX_HEADER_BYTES));
  try {
    return backupHeaderSchema.parse(JSON.parse(`${text.split(PAYLOAD_KEY, 1)[0]}}`));
  } catch {
    return null;
  }
}

/** Verifies the top-level members of a parsed file, and separates the header from the payload. */
export async function verifyHeader(
  platform: CorePlatform,
  document: unknown,
): Promise<{ header: BackupHeader; payload: unknown }> {
  const envelope = backupEnvelopeSchema.safeParse(document);
  if (!envelope.success) throw new DamagedBackupError('format is not known', envelope.error);

  const { payload, headerSha256, ...members } = envelope.data;
  if (headerSha256 !== (await computeHeaderSha256(platform, members))) {
    throw new DamagedBackupError('headerSha256 does not match');
  }
  if (members.version > BACKUP_VERSION) throw new NewerBackupError(members.version);

  const header = backupHeaderSchema.safeParse({ ...members, headerSha256 });
  if (!header.success) throw new DamagedBackupError('the header fails its schema', header.error);
  return { header: header.data, payload };
}
