import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServiceContext } from '@/contexts/ledger-context';
import type { Progress } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import { compareCheckpoint, type CheckpointCounts } from '@/services/launch/compare-checkpoint';

import { queryKeys } from './query-keys';
import { useProgress } from './use-progress';

export interface CheckpointComparisonState {
  query: UseQueryResult<CheckpointCounts>;
  progress: Progress | null;
}

export function useCheckpointComparison(
  checkpoint: FileLocation | null,
): CheckpointComparisonState {
  const context = useServiceContext();
  const [progress, trackProgress] = useProgress();
  const query = useQuery({
    queryKey: queryKeys.initialData(['checkpointComparison', checkpoint]),
    queryFn: checkpoint
      ? ({ signal }) =>
          trackProgress((onProgress) =>
            compareCheckpoint(context, checkpoint, { onProgress, signal }),
          )
      : skipToken,
    gcTime: 0,
  });
  return { query, progress };
}
