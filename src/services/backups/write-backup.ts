import { DamagedBackupError, OversizedBackupError } from '@/lib/backup/backup-errors';
import { areJsonValuesEqual } from '@/lib/backup/canonical-json';
import { countRecords } from '@/lib/backup/count-records';
import { validateRecords } from '@/lib/backup/validate-records';
import { AppError } from '@/lib/errors';
import { encodeText } from '@/lib/text';
import type { FileLocation } from '@/platform/file-storage';
import { MAX_BACKUP_BYTES, type BackupHeader, type LedgerCounts } from '@/schemas/backup';
import type { LedgerRecords } from '@/schemas/ledger';

import { deleteFilesQuietly } from '../file-cleanup';
import type { FileOperation } from '../operation';
import { createHeader, formatFilePrefix, readStoredHeader } from './backup-header';
import { listGamePhotos } from './game-photos';
import { serializePayload } from './serialize-payload';

export interface WrittenBackup {
  location: FileLocation;
  header: BackupHeader;
  /** The games that were written without their photo, because its file is missing. */
  missingPhotoGameNames: string[];
}

const BYTES_PER_CHUNK = 2_000_000;

function createVerificationError(message: string, cause?: unknown): AppError {
  return new AppError(message, {
    userMessage: 'The copy of your ledger didn’t pass its check, so it wasn’t kept.',
    cause,
  });
}

/** Writes the file, then reads it back into the same buffer and compares the checksums. */
async function writeVerifiedFile(
  operation: FileOperation,
  location: FileLocation,
  counts: LedgerCounts,
  bytes: Uint8Array,
): Promise<BackupHeader> {
  const { files } = operation;
  const sha256 = await operation.computeSha256(bytes);
  const header = await createHeader(operation, counts, sha256);
  const prefix = encodeText(formatFilePrefix(header));
  const suffix = encodeText('}');
  const byteCount = prefix.length + bytes.length + suffix.length;
  if (byteCount > MAX_BACKUP_BYTES) throw new OversizedBackupError(byteCount);

  await files.writeBytes(location, prefix);
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    await operation.reportProgress('Saving a copy', offset / bytes.length);
    await files.appendBytes(location, bytes.slice(offset, offset + BYTES_PER_CHUNK));
  }
  await files.appendBytes(location, suffix);

  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    await operation.reportProgress('Checking the copy', offset / bytes.length);
    const chunkLength = Math.min(BYTES_PER_CHUNK, bytes.length - offset);
    bytes.set(await files.readBytes(location, prefix.length + offset, chunkLength), offset);
  }
  const isIntact =
    (await files.getByteCount(location)) === byteCount &&
    areJsonValuesEqual(await readStoredHeader(files, location), header) &&
    (await operation.computeSha256(bytes)) === sha256;
  if (!isIntact) throw createVerificationError(`${location.name} differs from the bytes written`);
  return header;
}

/** A file appears at `destination` only once it is complete and known to be restorable. */
export async function writeBackup(
  operation: FileOperation,
  ledger: LedgerRecords,
  destination: FileLocation,
): Promise<WrittenBackup> {
  const photos = await listGamePhotos(operation.files, ledger.games);
  const fileNames = new Set(photos.map(({ fileName }) => fileName));
  const missingPhotoGameNames: string[] = [];
  const games = ledger.games.map((game) => {
    if (game.photoPath === null || fileNames.has(game.photoPath)) return game;
    missingPhotoGameNames.push(game.name);
    return { ...game, photoPath: null };
  });

  const payload = { ...ledger, games, photos };
  await validateRecords(operation, payload, [...fileNames]).catch((error: unknown) => {
    throw error instanceof DamagedBackupError
      ? createVerificationError('The ledger violates the backup rules', error)
      : error;
  });

  const partialFile: FileLocation = { directory: 'temporary', name: `${destination.name}.partial` };
  try {
    const header = await serializePayload(operation, payload, (bytes) =>
      writeVerifiedFile(operation, partialFile, countRecords(payload), bytes),
    );
    await operation.files.moveFile(partialFile, destination);
    return { location: destination, header, missingPhotoGameNames };
  } catch (error) {
    await deleteFilesQuietly(operation.files, [partialFile]);
    throw error;
  }
}
