import { JSONParser, TokenType } from '@streamparser/json';

import { DamagedBackupError, OversizedBackupError } from '@/lib/backup/backup-errors';
import { AppError } from '@/lib/errors';
import type { FileLocation } from '@/platform/file-storage';
import { MAX_BACKUP_BYTES, MAX_BACKUP_DEPTH } from '@/schemas/backup';

import type { FileOperation } from '../operation';

const BYTES_PER_CHUNK = 128_000;

function createDepthLimitedParser(): JSONParser {
  const parser = new JSONParser({ paths: ['$', '$.payload.photos.*'] });
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_BACKUP_DEPTH) throw new Error(`Nesting depth exceeds ${MAX_BACKUP_DEPTH}`);
  };
  parser.onError = (error) => {
    throw new DamagedBackupError('the file is not acceptable JSON', error);
  };
  return parser;
}

/**
 * Parses the file in chunks. Each element of `payload.photos` is passed to `consumePhoto` and is
 * replaced in the result by null, so only one photo is in memory at a time.
 */
export async function parseBackupFile(
  operation: FileOperation,
  location: FileLocation,
  consumePhoto: (value: unknown) => Promise<void>,
): Promise<unknown> {
  const byteCount = await operation.files.getByteCount(location);
  if (byteCount === null) {
    throw new AppError(`File ${location.name} does not exist`, {
      userMessage: 'This file is no longer on your device.',
    });
  }
  if (byteCount > MAX_BACKUP_BYTES) throw new OversizedBackupError(byteCount);

  let document: unknown;
  const pendingPhotos: { list: unknown[]; index: number }[] = [];
  const parser = createDepthLimitedParser();
  parser.onValue = ({ value, key, parent }) => {
    if (parent === undefined) document = value;
    if (Array.isArray(parent)) pendingPhotos.push({ list: parent, index: Number(key) });
  };

  for (let offset = 0; offset < byteCount; offset += BYTES_PER_CHUNK) {
    await operation.reportProgress('Reading the backup', offset / byteCount);
    parser.write(await operation.files.readBytes(location, offset, BYTES_PER_CHUNK));
    for (const { list, index } of pendingPhotos.splice(0)) {
      await consumePhoto(list[index]);
      list[index] = null;
    }
  }
  if (!parser.isEnded) parser.end();
  return document;
}
