import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServiceContext } from '@/contexts/ledger-context';
import type { Progress, ProgressOptions } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import type { ServiceContext } from '@/services/service-context';

import { queryKeys } from './query-keys';
import { useProgress } from './use-progress';

export interface FileQuery<Data> {
  query: UseQueryResult<Data>;
  progress: Progress | null;
}

/** Reads the file at `location` once per mount, unless it is null. Unmounting aborts the read. */
export function useFileQuery<Data>(
  queryName: string,
  location: FileLocation | null,
  readFile: (
    context: ServiceContext,
    location: FileLocation,
    options: ProgressOptions,
  ) => Promise<Data>,
): FileQuery<Data> {
  const context = useServiceContext();
  const [progress, trackProgress] = useProgress();
  const query = useQuery({
    queryKey: queryKeys.initialData([queryName, location]),
    queryFn: location
      ? ({ signal }) =>
          trackProgress((onProgress) => readFile(context, location, { onProgress, signal }))
      : skipToken,
    gcTime: 0,
    structuralSharing: false,
  });
  return { query, progress };
}
