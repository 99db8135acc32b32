import type { ListedPlay } from '@/schemas/play';

export type PlayListItem =
  { type: 'month'; key: string; month: string } | { type: 'play'; key: string; play: ListedPlay };

/** Returns the wall-clock month as `yyyy-MM`. */
export function getPlayMonth({ snapshot }: ListedPlay): string {
  return snapshot.playedAt.slice(0, 7);
}

export function insertMonthHeaders(plays: ListedPlay[]): PlayListItem[] {
  const items: PlayListItem[] = [];
  let currentMonth = '';
  for (const play of plays) {
    const month = getPlayMonth(play);
    // Plays from different zones can repeat a month, so the key also names the first play.
    if (month !== currentMonth) items.push({ type: 'month', key: `${month}/${play.id}`, month });
    currentMonth = month;
    items.push({ type: 'play', key: play.id, play });
  }
  return items;
}
