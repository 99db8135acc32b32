import { useCallback, useState } from 'react';

import type { Progress, ProgressListener } from '@/lib/progress';

const INITIAL_PROGRESS: Progress = { label: 'Getting ready', fraction: 0 };

type TrackProgress = <Result>(
  runTask: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Returns the progress of the tracked task, which is null while none is running. */
export function useProgress(): [Progress | null, TrackProgress] {
  const [progress, setProgress] = useState<Progress | null>(null);
  const trackProgress = useCallback<TrackProgress>((runTask) => {
    setProgress(INITIAL_PROGRESS);
    return runTask(setProgress).finally(() => setProgress(null));
  }, []);
  return [progress, trackProgress];
}
