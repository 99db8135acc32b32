import { getPlayMonth } from '@/lib/plays/month-groups';
import { selectMonthTotals, type MonthTotal } from '@/repositories/month-totals';
import { selectPlayPage, type PlayCursor, type PlayPage } from '@/repositories/play-pages';
import type { ListedPlay } from '@/schemas/play';
import type { PlayFilter } from '@/schemas/play-filter';

import type { ServiceContext } from '../service-context';

export type { MonthTotal, PlayCursor };

export const PLAY_PAGE_SIZE = 40;

export interface PlayListPage extends PlayPage {
  /** Whole-month totals for the months that this page touches. */
  monthTotals: MonthTotal[];
}

export async function getPlayPage(
  { database }: ServiceContext,
  filter: PlayFilter,
  cursor: PlayCursor | null = null,
): Promise<PlayListPage> {
  const page = await selectPlayPage(database, filter, cursor, PLAY_PAGE_SIZE);
  const months = page.plays.map(getPlayMonth).sort();
  const [firstMonth, lastMonth] = [months[0], months.at(-1)];
  const monthTotals =
    firstMonth && lastMonth ? await selectMonthTotals(database, filter, firstMonth, lastMonth) : [];
  return { ...page, monthTotals };
}

export async function listRecentPlays(
  { database }: ServiceContext,
  filter: PlayFilter,
  playCount: number,
): Promise<ListedPlay[]> {
  return (await selectPlayPage(database, filter, null, playCount)).plays;
}

export interface PlaysOverview {
  /** The most recent active play. */
  latestPlay: ListedPlay | undefined;
  /** True also if every play is voided. */
  hasPlays: boolean;
}

export async function getPlaysOverview(context: ServiceContext): Promise<PlaysOverview> {
  const [latestPlay] = await listRecentPlays(context, {}, 1);
  const hasPlays =
    latestPlay !== undefined ||
    (await listRecentPlays(context, { includesVoided: true }, 1)).length > 0;
  return { latestPlay, hasPlays };
}
