import { useEffect, useReducer } from 'react';

import { usePlatform } from '@/contexts/platform-context';
import { formatElapsedTime, getElapsedMs } from '@/lib/plays/timer';
import type { PlayTimer } from '@/schemas/play-form';

/** Returns the timer's reading, and renders its caller every second while the timer runs. */
export function useElapsedTime(timer: PlayTimer): string {
  const platform = usePlatform();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (timer.runningSinceMs === null) return;
    const intervalId = setInterval(requestRender, 1000);
    return () => clearInterval(intervalId);
  }, [timer.runningSinceMs]);

  return formatElapsedTime(getElapsedMs(timer, platform.getCurrentTime()));
}
