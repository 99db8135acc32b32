import { useEffect } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import type { FileLocation } from '@/platform/file-storage';
import { releaseBackup } from '@/services/backups/read-backup';
import { deleteFilesQuietly } from '@/services/file-cleanup';
import { previewRestore, type RestorePreview } from '@/services/restore/preview-restore';

import { useFileQuery, type FileQuery } from './use-file-query';

/** Reads the file once. Leaving the screen stops the read and deletes its temporary files. */
export function useRestorePreview(location: FileLocation): FileQuery<RestorePreview> {
  const context = useServiceContext();
  const { query, progress } = useFileQuery('restorePreview', location, previewRestore);

  const backup = query.data?.backup;
  useEffect(() => () => void (backup && releaseBackup(context, backup)), [context, backup]);
  useEffect(() => {
    const pickedFiles = location.directory === 'temporary' ? [location] : [];
    return () => void deleteFilesQuietly(context.files, pickedFiles);
  }, [context, location]);

  return { query, progress };
}
