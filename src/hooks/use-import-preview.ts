import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import type { Progress } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import { previewImport, type ImportPreview } from '@/services/import/import-file';

import { queryKeys } from './query-keys';
import { useAppNavigation } from './use-app-navigation';
import { useProgress } from './use-progress';

/** Reads the file once. Leaving the screen stops the read, and a backup opens its own preview. */
export function useImportPreview(location: FileLocation): {
  query: UseQueryResult<ImportPreview | 'backup'>;
  progress: Progress | null;
} {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const [progress, trackProgress] = useProgress();
  const query = useQuery({
    queryKey: queryKeys.initialData(['importPreview', location]),
    queryFn: ({ signal }) =>
      trackProgress((onProgress) => previewImport(context, location, { onProgress, signal })),
    gcTime: 0,
    structuralSharing: false,
  });

  const isBackup = query.data === 'backup';
  useEffect(() => {
    if (isBackup) navigation.replace('RestorePreview', { location });
  }, [isBackup, navigation, location]);

  return { query, progress };
}
