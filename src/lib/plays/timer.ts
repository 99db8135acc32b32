import type { PlayTimer } from '@/schemas/play-form';

export const STOPPED_TIMER: PlayTimer = { accumulatedMs: 0, runningSinceMs: null };

export function getElapsedMs({ accumulatedMs, runningSinceMs }: PlayTimer, now: Date): number {
  // A clock that was set back must not make the current run negative.
  return (
    accumulatedMs + (runningSinceMs === null ? 0 : Math.max(0, now.getTime() - runningSinceMs))
  );
}

export function startTimer(timer: PlayTimer, now: Date): PlayTimer {
  return { accumulatedMs: getElapsedMs(timer, now), runningSinceMs: now.getTime() };
}

export function pauseTimer(timer: PlayTimer, now: Date): PlayTimer {
  return { accumulatedMs: getElapsedMs(timer, now), runningSinceMs: null };
}

/** At least 1, because a duration of 0 means "not timed". */
export function toTimedMinutes(elapsedMs: number): number {
  return Math.max(1, Math.round(elapsedMs / 60_000));
}

/** "4:05" or "1:04:05". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
