import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { AppError } from '@/lib/errors';
import type { FileLocation } from '@/platform/file-storage';
import { createBackup } from '@/services/backups/stored-backups';
import { exportPlays } from '@/services/export/export-plays';
import { importSource, previewImport } from '@/services/import/import-file';
import { previewRestore } from '@/services/restore/preview-restore';
import { restoreBackup } from '@/services/restore/restore-backup';
import { createServiceContext, type ServiceContext } from '@/services/service-context';

import { createNodePlatform } from '../stand-ins/node-platform';
import { formatImportPreview, formatRestorePreview } from './format-previews';

const USAGE = 'Usage: npm run -s inspect-file -- [--backup] FILE...';

/** Merges a backup or imports another file, and returns its preview as text. */
async function applyFile(context: ServiceContext, path: string): Promise<string> {
  const location: FileLocation = { directory: 'temporary', name: context.generateId() };
  await context.files.writeBytes(location, await readFile(path));

  const preview = await previewImport(context, location);
  if (preview !== 'backup') {
    await importSource(context, preview.source);
    return formatImportPreview(preview);
  }
  const restorePreview = await previewRestore(context, location);
  await restoreBackup(context, restorePreview.backup, 'merge');
  return formatRestorePreview(restorePreview);
}

async function inspectFiles(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { backup: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (paths.length === 0) throw new Error(USAGE);

  const context = await createServiceContext(createNodePlatform());
  for (const path of paths) {
    console.error(`${path}:`);
    console.error(await applyFile(context, path));
  }

  const { location } = values.backup
    ? await createBackup(context)
    : await exportPlays(context, { format: 'csv', uses24HourClock: true });
  process.stdout.write(await context.files.readBytes(location, 0, Infinity));
}

inspectFiles().catch((error: Error) => {
  console.error(error instanceof AppError ? error.userMessage : error.message);
  process.exitCode = 1;
});
