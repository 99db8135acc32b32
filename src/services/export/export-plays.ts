import { resolveIds } from '@/lib/arrays';
import { CSV_HEADER, formatCsvRows } from '@/lib/export/format-csv';
import { formatPlayText } from '@/lib/export/format-play-text';
import { processInChunks, type ProgressOptions } from '@/lib/progress';
import { encodeText } from '@/lib/text';
import { getLocalDay } from '@/lib/timestamps';
import type { FileLocation } from '@/platform/file-storage';
import { selectActiveRevisionIds } from '@/repositories/exported-plays';
import { selectRevisions } from '@/repositories/revision-reads';
import type { PlayRevision } from '@/schemas/play';

import { deleteFilesQuietly } from '../file-cleanup';
import { runOperation, type Operation } from '../operation';
import type { ServiceContext } from '../service-context';

export type ExportFormat = 'text' | 'csv';

export interface ExportRequest {
  format: ExportFormat;
  uses24HourClock: boolean;
}

export interface ExportedFile {
  location: FileLocation;
  mimeType: string;
}

interface ExportLayout {
  extension: string;
  mimeType: string;
  header: string;
  formatPlays(revisions: PlayRevision[], uses24HourClock: boolean): string;
}

const LAYOUTS: Record<ExportFormat, ExportLayout> = {
  csv: { extension: 'csv', mimeType: 'text/csv', header: CSV_HEADER, formatPlays: formatCsvRows },
  text: {
    extension: 'txt',
    mimeType: 'text/plain',
    header: 'Boxlid plays\n',
    formatPlays: (revisions, uses24HourClock) =>
      revisions.map(({ snapshot }) => `\n${formatPlayText(snapshot, uses24HourClock)}\n`).join(''),
  },
};

/** Appends one page of plays at a time, so no string holds the whole ledger. */
async function writePlays(
  operation: Operation,
  location: FileLocation,
  { format, uses24HourClock }: ExportRequest,
): Promise<void> {
  const { database, files } = operation;
  const { header, formatPlays } = LAYOUTS[format];
  const revisionIds = await selectActiveRevisionIds(database);

  await files.writeBytes(location, encodeText(header));
  await processInChunks(operation, 'Writing plays', revisionIds, async (pageIds) => {
    const revisions = resolveIds(pageIds, await selectRevisions(database, 'id', pageIds));
    await files.appendBytes(location, encodeText(formatPlays(revisions, uses24HourClock)));
  });
}

/** Writes the latest version of every active play, oldest first, to a temporary file. */
export function exportPlays(
  context: ServiceContext,
  request: ExportRequest,
  options: ProgressOptions = {},
): Promise<ExportedFile> {
  const { extension, mimeType } = LAYOUTS[request.format];
  const name = `boxlid-plays-${getLocalDay(context.getCurrentTime())}.${extension}`;
  const location: FileLocation = { directory: 'temporary', name };

  return runOperation(context, options, async (operation) => {
    try {
      await writePlays(operation, location, request);
      return { location, mimeType };
    } catch (error) {
      await deleteFilesQuietly(operation.files, [location]);
      throw error;
    }
  });
}
