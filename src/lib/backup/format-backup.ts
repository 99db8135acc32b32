import { formatCount, formatNameList, joinDetails } from '@/lib/format-values';
import type { LedgerCounts } from '@/schemas/backup';

import type { RestoreKind } from './file-names';

export type RecordCounts = Pick<LedgerCounts, 'games' | 'players' | 'plays'>;

export const CHECKPOINT_LABELS: Record<RestoreKind, string> = {
  merge: 'Before a merge',
  import: 'Before an import',
  replace: 'Before a replace',
  undo: 'Before an undo',
};

/** "12 KB" or "3.4 MB", in the decimal units that phones use. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

/** "412 plays · 48 games · 11 players", with the photos if there are any. */
export function formatLedgerCounts({ plays, games, players, photos }: LedgerCounts): string {
  return joinDetails(
    formatCount(plays, 'play'),
    formatCount(games, 'game'),
    formatCount(players, 'player'),
    photos > 0 && formatCount(photos, 'photo'),
  );
}

/** "8 plays and 2 games". Zero counts are left out, so the result may be empty. */
export function formatNonZeroCounts({ plays, games, players }: RecordCounts): string {
  const entries = Object.entries({ play: plays, game: games, player: players });
  return formatNameList(
    entries.filter(([, count]) => count > 0).map(([noun, count]) => formatCount(count, noun)),
  );
}

const MAX_LISTED_NAMES = 3;

export function describeMissingPhotos(gameNames: string[]): string {
  const names = gameNames.slice(0, MAX_LISTED_NAMES);
  const otherCount = gameNames.length - names.length;
  if (otherCount > 0) names.push(formatCount(otherCount, 'other game'));
  return `The photo is missing from this device for ${formatNameList(names)}. Everything else is backed up.`;
}
