import { AppError } from '@/lib/errors';
import { convertImportText, isBackupText } from '@/lib/import/convert-import-text';
import type { ImportSource } from '@/lib/import/import-source';
import type { FileLocation } from '@/platform/file-storage';

import type { FileOperation } from '../operation';

export const MAX_IMPORT_BYTES = 64_000_000;

/** Reads are synchronous on a phone, and Expo's TextDecoder is written in JavaScript. */
const CHUNK_BYTES = 128 * 1024;

function decodeUtf8(decoder: TextDecoder, bytes: Uint8Array, isLastChunk: boolean): string {
  try {
    return decoder.decode(bytes, { stream: !isLastChunk });
  } catch (cause) {
    throw new AppError('Import file is not valid UTF-8', {
      userMessage:
        'This file is not UTF-8 text. If it comes from a spreadsheet, open it there, choose Save As and pick “CSV UTF-8”.',
      cause,
    });
  }
}

async function readText(
  operation: FileOperation,
  location: FileLocation,
  byteCount: number,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    await operation.reportProgress('Reading the file', offset / byteCount);
    const bytes = await operation.files.readBytes(location, offset, CHUNK_BYTES);
    chunks.push(decodeUtf8(decoder, bytes, offset + CHUNK_BYTES >= byteCount));
  }
  return chunks.join('');
}

/** Returns 'backup' for a backup of this app, which has its own reader and its own size limit. */
export async function readImportFile(
  operation: FileOperation,
  location: FileLocation,
): Promise<ImportSource | 'backup'> {
  const firstBytes = await operation.files.readBytes(location, 0, CHUNK_BYTES);
  if (isBackupText(new TextDecoder().decode(firstBytes))) return 'backup';

  const byteCount = (await operation.files.getByteCount(location)) ?? 0;
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new AppError(`byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTES}`, {
      userMessage: `This file is larger than ${MAX_IMPORT_BYTES / 1e6} MB, which is the most that Boxlid can import.`,
    });
  }

  const text = await readText(operation, location, byteCount);
  // A tool that reorders keys can move a backup's `format` behind its payload.
  return isBackupText(text) ? 'backup' : convertImportText(operation, text);
}
