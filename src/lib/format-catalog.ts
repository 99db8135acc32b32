import type { CatalogSort, GameListItem, PlayActivity } from '@/schemas/catalog';

import { formatDaysAgo } from './format-dates';
import { describePlayerRange, formatCount, joinDetails } from './format-values';
import { COLLECTION_STATUS_LABELS } from './labels';
import { truncateText } from './text';

const MAX_QUOTED_LENGTH = 40;
const NO_PLAYS_TEXT = 'No plays yet';

export const CATALOG_SORT_LABELS: Record<CatalogSort, string> = {
  name: 'Name',
  lastPlayed: 'Last played',
  playCount: 'Play count',
};

/** "23 plays · latest 8 days ago", or "No plays yet". */
export function formatActivity({ playCount, lastPlayedOn }: PlayActivity, now: Date): string {
  if (lastPlayedOn === null) return NO_PLAYS_TEXT;
  return joinDetails(formatCount(playCount, 'play'), `latest ${formatDaysAgo(lastPlayedOn, now)}`);
}

/** "Played 8 days ago", or "No plays yet". */
export function formatLastPlayed(lastPlayedOn: string | null, now: Date): string {
  return lastPlayedOn === null ? NO_PLAYS_TEXT : `Played ${formatDaysAgo(lastPlayedOn, now)}`;
}

/** The accessible name of a listed game, with words in place of the icons. */
export function formatGameLabel(game: GameListItem, now: Date): string {
  return [
    game.name,
    describePlayerRange(game),
    formatCount(game.typicalMinutes, 'minute'),
    COLLECTION_STATUS_LABELS[game.collectionStatus],
    formatActivity(game, now),
  ].join(', ');
}

/** Quotes a search for a button or a message, shortened if it is long. */
export function formatQuotedSearch(search: string): string {
  const shortenedSearch = truncateText(search, MAX_QUOTED_LENGTH);
  return `“${shortenedSearch}${shortenedSearch === search ? '' : '…'}”`;
}
