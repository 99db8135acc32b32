import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import type { Progress } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import { releaseBackup } from '@/services/backups/read-backup';
import { deleteFilesQuietly } from '@/services/file-cleanup';
import { previewRestore, type RestorePreview } from '@/services/restore/preview-restore';

import { queryKeys } from './query-keys';
import { useProgress } from './use-progress';

/** Reads the file once. Leaving the screen stops the read and deletes its temporary files. */
export function useRestorePreview(location: FileLocation): {
  query: UseQueryResult<RestorePreview>;
  progress: Progress | null;
} {
  const context = useServiceContext();
  const [progress, trackProgress] = useProgress();
  const query = useQuery({
    queryKey: queryKeys.initialData(['restorePreview', location]),
    queryFn: ({ signal }) =>
      trackProgress((onProgress) => previewRestore(context, location, { onProgress, signal })),
    gcTime: 0,
    structuralSharing: false,
  });

  const backup = query.data?.backup;
  useEffect(() => () => void (backup && releaseBackup(context, backup)), [context, backup]);
  useEffect(() => {
    const pickedFiles = location.directory === 'temporary' ? [location] : [];
    return () => void deleteFilesQuietly(context.files, pickedFiles);
  }, [context, location]);

  return { query, progress };
}
