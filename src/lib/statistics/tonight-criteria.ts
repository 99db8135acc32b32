import { formatCount, formatNumber } from '@/lib/format-values';
import { stepCount } from '@/lib/step-count';
import { LIMITS } from '@/schemas/limits';
import {
  MINUTES_STEP,
  minutesInputSchema,
  type NearestMatch,
  type TonightCriteria,
} from '@/schemas/tonight';

/** Returns the next multiple of `MINUTES_STEP` in `direction`, so a typed 50 steps to 45 or 60. */
export function stepMinutes(minutes: number, direction: -1 | 1): number {
  const range = { stepSize: MINUTES_STEP, maximum: LIMITS.minutes };
  return Math.max(MINUTES_STEP, stepCount(minutes, direction, range));
}

/** Returns null unless `text` is a whole number of minutes within the limits. */
export function parseMinutes(text: string): number | null {
  return minutesInputSchema.safeParse(text).data ?? null;
}

/** "4 players in 45 min" */
export function formatCriteria({ playerCount, availableMinutes }: TonightCriteria): string {
  return `${formatCount(playerCount, 'player')} in ${formatNumber(availableMinutes)} min`;
}

export function describeNearestMatch(
  searchedCriteria: TonightCriteria,
  { gameName, criteria }: NearestMatch,
): { message: string; actionLabel: string } {
  const searchedPlayers = formatCount(searchedCriteria.playerCount, 'player');
  if (criteria.playerCount === searchedCriteria.playerCount) {
    const minutes = `${formatNumber(criteria.availableMinutes)} min`;
    return {
      message: `Your shortest game for ${searchedPlayers} is ${gameName}, at ${minutes}.`,
      actionLabel: `Set the time to ${minutes}`,
    };
  }
  const bound = criteria.playerCount < searchedCriteria.playerCount ? 'up to' : 'at least';
  return {
    message: `None takes ${searchedPlayers}. The nearest is ${gameName}, for ${bound} ${criteria.playerCount}.`,
    actionLabel: `Try ${formatCriteria(criteria)}`,
  };
}
