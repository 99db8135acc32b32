import { AppError } from '@/lib/errors';
import { CSV_COLUMNS } from '@/lib/export/format-csv';
import type { ProgressReporter } from '@/lib/progress';
import { BACKUP_FORMAT } from '@/schemas/backup';

import { bgStatsFileSchema } from './bg-stats-schema';
import { parseCollectionTable } from './bgg-collection-table';
import { convertBgStats } from './convert-bg-stats';
import { convertBggCollection } from './convert-bgg-collection';
import type { ImportSource } from './import-source';

/** Inside a JSON string or a CSV field the quotes would be escaped, so only a member matches. */
const BACKUP_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

/** An object or an array of objects. A CSV title may also start with a bracket. */
const JSON_START_PATTERN = /^\s*(?:\[\s*)?\{/;

/** Also recognizes a damaged or partial backup, which the restore preview then explains. */
export function isBackupText(text: string): boolean {
  return BACKUP_PATTERN.test(text);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('Import file is not valid JSON', {
      userMessage: 'This file is cut off or damaged. Export it again and choose the new file.',
      cause,
    });
  }
}

function convertJson(reporter: ProgressReporter, text: string): Promise<ImportSource> {
  const result = bgStatsFileSchema.safeParse(parseJson(text));
  if (result.success) return convertBgStats(reporter, result.data);

  const listName = String(result.error.issues[0]?.path[0] ?? 'games');
  throw new AppError(`Import file has no ${listName} array`, {
    userMessage: `This is not a BG Stats file: it has no list of ${listName}.`,
  });
}

/** Recognizes the format by content. Throws an `AppError` that names the cause of a refusal. */
export async function convertImportText(
  reporter: ProgressReporter,
  text: string,
): Promise<ImportSource> {
  if (text.trim() === '') {
    throw new AppError('Import file is empty', { userMessage: 'This file is empty.' });
  }
  if (JSON_START_PATTERN.test(text)) return convertJson(reporter, text);
  if (text.startsWith(CSV_COLUMNS.join(','))) {
    throw new AppError('Import file is a CSV export of this app', {
      userMessage:
        'This is a Boxlid export, which is meant for spreadsheets. To move a ledger, choose a Boxlid backup.',
    });
  }

  const table = parseCollectionTable(text);
  if (table) return convertBggCollection(reporter, table);
  throw new AppError('Import file has no known format', {
    userMessage:
      'This file is not a BG Stats export, a BG Stats play file, a BoardGameGeek collection or a Boxlid backup.',
  });
}
