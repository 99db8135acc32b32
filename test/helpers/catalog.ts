import type { FileLocation } from '@/platform/file-storage';
import { appendRevisions } from '@/repositories/revision-writes';
import type { PlayRevision } from '@/schemas/play';
import type { ServiceContext } from '@/services/service-context';

import { generateTestId } from './test-context';

/** Appends the revision that follows `previous`, such as a void or a correction. */
export function insertNextRevision(
  context: ServiceContext,
  previous: PlayRevision,
  overrides: Partial<PlayRevision>,
) {
  const play = { id: previous.playId, createdAt: previous.recordedAt };
  const revision = { ...previous, id: generateTestId(), seq: previous.seq + 1, ...overrides };
  return context.database
    .transaction()
    .execute((transaction) => appendRevisions(transaction, [play], [revision]));
}

/** Writes a file as the photo picker does. */
export async function writePickedPhoto({ files }: Pick<ServiceContext, 'files'>, byteCount = 10) {
  const photo: FileLocation = { directory: 'temporary', name: `${generateTestId()}.jpg` };
  await files.writeBytes(photo, new Uint8Array(byteCount));
  return photo;
}
