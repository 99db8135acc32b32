import { usePlatform } from '@/contexts/platform-context';
import type { DateOptions } from '@/lib/format-dates';

export function useDateOptions(): DateOptions {
  const platform = usePlatform();
  return { now: platform.getCurrentTime(), uses24HourClock: platform.uses24HourClock() };
}
