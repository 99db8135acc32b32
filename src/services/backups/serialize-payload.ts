import { OversizedBackupError } from '@/lib/backup/backup-errors';
import { toCanonicalJson } from '@/lib/backup/canonical-json';
import { withPooledBuffer } from '@/lib/backup/pooled-buffer';
import type { UncheckedRecords } from '@/lib/backup/validate-records';
import { processInChunks } from '@/lib/progress';
import { encodeText } from '@/lib/text';
import type { FileLocation } from '@/platform/file-storage';
import { MAX_BACKUP_BYTES } from '@/schemas/backup';

import type { FileOperation } from '../operation';

export interface PhotoFile {
  /** The name in the backup, which a game's `photoPath` references. */
  fileName: string;
  location: FileLocation;
  byteCount: number;
}

export interface Payload extends UncheckedRecords {
  photos: PhotoFile[];
}

/** A photo stays on disk until its position in the output buffer is reached. */
type Segment = Uint8Array | PhotoFile;

const SORTED_SECTIONS = ['games', 'photos', 'players', 'plays', 'revisions'] as const;

function getByteCount(segment: Segment): number {
  return 'location' in segment ? 4 * Math.ceil(segment.byteCount / 3) : segment.length;
}

function toPhotoSegments(photo: PhotoFile, index: number): Segment[] {
  return [
    encodeText(`${index === 0 ? '' : ','}{"base64":"`),
    photo,
    encodeText(`","fileName":${toCanonicalJson(photo.fileName)}}`),
  ];
}

async function toRecordSegments(operation: FileOperation, records: unknown[]): Promise<Segment[]> {
  const segments: Segment[] = [];
  await processInChunks(operation, 'Calculating the checksum', records, (chunk) => {
    const separator = segments.length === 0 ? '' : ',';
    segments.push(encodeText(separator + chunk.map(toCanonicalJson).join(',')));
  });
  return segments;
}

async function toSegments(operation: FileOperation, payload: Payload): Promise<Segment[]> {
  const segments: Segment[][] = [];
  for (const [index, section] of SORTED_SECTIONS.entries()) {
    segments.push(
      [encodeText(`${index === 0 ? '{' : '],'}"${section}":[`)],
      section === 'photos'
        ? payload.photos.flatMap(toPhotoSegments)
        : await toRecordSegments(operation, payload[section]),
    );
  }
  return [...segments.flat(), encodeText(']}')];
}

async function readSegment({ files }: FileOperation, segment: Segment): Promise<Uint8Array> {
  if (!('location' in segment)) return segment;
  const bytes = encodeText(await files.readBase64(segment.location));
  if (bytes.length !== getByteCount(segment)) {
    throw new Error(`Photo ${segment.fileName} no longer has byteCount ${segment.byteCount}`);
  }
  return bytes;
}

/**
 * Passes the canonical bytes that `sha256` covers to `consumeBytes`, for both writing and verifying
 * a backup. They are one buffer, because the native SHA-256 is not incremental, but never one string.
 */
export async function serializePayload<Result>(
  operation: FileOperation,
  payload: Payload,
  consumeBytes: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result> {
  const segments = await toSegments(operation, payload);
  const byteCount = segments.reduce((total, segment) => total + getByteCount(segment), 0);
  if (byteCount > MAX_BACKUP_BYTES) throw new OversizedBackupError(byteCount);

  return withPooledBuffer(byteCount, async (bytes) => {
    let offset = 0;
    for (const segment of segments) {
      await operation.reportProgress('Calculating the checksum', offset / byteCount);
      bytes.set(await readSegment(operation, segment), offset);
      offset += getByteCount(segment);
    }
    return consumeBytes(bytes);
  });
}
