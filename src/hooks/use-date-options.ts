import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '@/contexts/platform-context';
import type { DateOptions } from '@/lib/format-dates';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Re-renders the caller when the app returns on another day, so "Today" does not go stale. */
export function useDateOptions(): DateOptions {
  const platform = usePlatform();
  useSyncExternalStore(subscribeToAppState, () => platform.getCurrentTime().toDateString());
  return { now: platform.getCurrentTime(), uses24HourClock: platform.uses24HourClock() };
}
