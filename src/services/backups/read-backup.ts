import { DamagedBackupError } from '@/lib/backup/backup-errors';
import { areJsonValuesEqual } from '@/lib/backup/canonical-json';
import { countRecords } from '@/lib/backup/count-records';
import { validateRecords } from '@/lib/backup/validate-records';
import { getDecodedByteCount } from '@/lib/base64';
import type { FileLocation } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';
import { backupPhotoSchema, payloadSectionsSchema, type BackupHeader } from '@/schemas/backup';
import type { LedgerRecords } from '@/schemas/ledger';

import { deleteFilesQuietly } from '../file-cleanup';
import type { FileOperation } from '../operation';
import { verifyHeader } from './backup-header';
import { parseBackupFile } from './parse-backup-file';
import { serializePayload, type PhotoFile } from './serialize-payload';

export interface VerifiedBackup {
  location: FileLocation;
  header: BackupHeader;
  records: LedgerRecords;
  /** Decoded into `temporary`, where they stay until `releaseBackup` or the next launch. */
  photos: PhotoFile[];
}

export function releaseBackup(
  { files }: CorePlatform,
  { photos }: Pick<VerifiedBackup, 'photos'>,
): Promise<void> {
  const locations = photos.map(({ location }) => location);
  return deleteFilesQuietly(files, locations);
}

/** An invalid photo is skipped, because the header of a newer version explains it better. */
async function extractPhoto(
  operation: FileOperation,
  value: unknown,
  photos: PhotoFile[],
): Promise<void> {
  const { data } = backupPhotoSchema.safeParse(value);
  if (!data) return;
  const location: FileLocation = { directory: 'temporary', name: `${operation.generateId()}.jpg` };
  const byteCount = getDecodedByteCount(data.base64);
  photos.push({ fileName: data.fileName, location, byteCount });
  await operation.files.writeBase64(location, data.base64);
}

async function verifyDocument(
  operation: FileOperation,
  document: unknown,
  photos: PhotoFile[],
): Promise<Pick<VerifiedBackup, 'header' | 'records'>> {
  const { header, payload } = await verifyHeader(operation, document);
  const { data: sections, error } = payloadSectionsSchema.safeParse(payload);
  if (!sections) throw new DamagedBackupError('payload fails its schema', error);
  if (sections.photos.length !== photos.length) {
    throw new DamagedBackupError('a record in photos fails its schema');
  }
  if (!areJsonValuesEqual(header.counts, countRecords(sections))) {
    throw new DamagedBackupError('counts does not match payload');
  }

  const photoFileNames = photos.map(({ fileName }) => fileName);
  const records = await validateRecords(operation, sections, photoFileNames);
  // The photos are read back from disk here, so the checksum also covers the extracted files.
  const sha256 = await serializePayload(
    operation,
    { ...sections, photos },
    operation.computeSha256,
  );
  if (sha256 !== header.sha256) throw new DamagedBackupError('sha256 does not match payload');
  return { header, records };
}

/** Validates a whole file without touching the ledger. Throws `RefusedBackupError` if invalid. */
export async function readBackup(
  operation: FileOperation,
  location: FileLocation,
): Promise<VerifiedBackup> {
  const photos: PhotoFile[] = [];
  try {
    const document = await parseBackupFile(operation, location, (value) =>
      extractPhoto(operation, value, photos),
    );
    return { location, photos, ...(await verifyDocument(operation, document, photos)) };
  } catch (error) {
    await releaseBackup(operation, { photos });
    throw error;
  }
}
