import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '@/database/tables';
import type { ListedPlay } from '@/schemas/play';
import type { PlayFilter } from '@/schemas/play-filter';

import { selectRevisions } from './revision-reads';
import { matchSearch } from './search';

/** The sort key of the last play of a page. */
export type PlayCursor = [playedAtMs: number, createdAt: string, playId: string];

export interface PlayPage {
  plays: ListedPlay[];
  nextCursor: PlayCursor | null;
}

export interface MonthTotal {
  /** `yyyy-MM` */
  month: string;
  playCount: number;
  totalMinutes: number;
}

type PlayQuery = SelectQueryBuilder<Tables, 'plays', object>;

const PLAY_ORDER = ['plays.played_at_ms', 'plays.created_at', 'plays.id'];
const PARTICIPANT_ORDER = ['played_at_ms', 'play_created_at', 'play_id'].map(
  (column) => `active_participants.${column}`,
);

function selectFilteredPlays(database: Database, filter: PlayFilter): PlayQuery {
  let query = database.selectFrom('plays');
  if (!filter.includesVoided) query = query.where('plays.is_active', '=', 1);
  if (filter.gameId) query = query.where('plays.game_id', '=', filter.gameId);
  if (filter.day) query = query.where('plays.played_on', '=', filter.day);
  if (filter.sinceMs !== undefined) query = query.where('plays.played_at_ms', '>=', filter.sinceMs);
  if (filter.playerId) {
    query = query.where(sql<boolean>`EXISTS (SELECT 1 FROM revision_participants
      WHERE player_id = ${filter.playerId} AND revision_id = plays.latest_revision_id)`);
  }
  if (filter.searchText) {
    // The second test finds a renamed game by its current name.
    query = query.where(sql<boolean>`(${matchSearch('plays.search_text', filter.searchText)}
      OR plays.game_id IN (SELECT id FROM games WHERE ${matchSearch('search_key', filter.searchText)}))`);
  }
  return query;
}

/** Returns the plays after `cursor`, newest first. */
export async function selectPlayPage(
  database: Database,
  filter: PlayFilter,
  cursor: PlayCursor | null,
  pageSize: number,
): Promise<PlayPage> {
  // A player's own index yields their active plays in order, however rarely they played.
  const indexedPlayerId = filter.includesVoided ? undefined : filter.playerId;
  const orderColumns = (indexedPlayerId ? PARTICIPANT_ORDER : PLAY_ORDER).map((name) =>
    sql.ref(name),
  );

  const rows = await selectFilteredPlays(database, filter)
    .$if(indexedPlayerId !== undefined, (query) =>
      query
        .innerJoin('active_participants', 'active_participants.play_id', 'plays.id')
        .where('active_participants.player_id', '=', indexedPlayerId ?? ''),
    )
    .$if(cursor !== null, (query) =>
      query.where(sql<boolean>`(${sql.join(orderColumns)}) < (${sql.join(cursor ?? [])})`),
    )
    .select([
      'plays.id',
      'plays.created_at',
      'plays.latest_revision_id',
      'plays.is_active',
      'plays.played_at_ms',
      sql<string | null>`(SELECT photo_path FROM games WHERE id = plays.game_id)`.as('photo_path'),
    ])
    .orderBy(sql.join(orderColumns.map((column) => sql`${column} DESC`)))
    .limit(pageSize + 1)
    .execute();

  const pageRows = rows.slice(0, pageSize);
  const revisions = await selectRevisions(
    database,
    'id',
    pageRows.map((row) => row.latest_revision_id),
  );
  const snapshots = new Map(revisions.map(({ id, snapshot }) => [id, snapshot]));
  const plays = pageRows.flatMap((row): ListedPlay[] => {
    const snapshot = snapshots.get(row.latest_revision_id);
    // A replace that commits between the two queries can remove the revision.
    if (!snapshot) return [];
    const status = row.is_active ? 'active' : 'voided';
    return [
      {
        id: row.id,
        createdAt: row.created_at,
        status,
        latestRevisionId: row.latest_revision_id,
        snapshot,
        gamePhotoPath: row.photo_path,
      },
    ];
  });

  const lastRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  return {
    plays,
    nextCursor: lastRow ? [lastRow.played_at_ms, lastRow.created_at, lastRow.id] : null,
  };
}

/** Totals the active plays that match `filter` in each month from `firstMonth` to `lastMonth`. */
export function selectMonthTotals(
  database: Database,
  filter: PlayFilter,
  firstMonth: string,
  lastMonth: string,
): Promise<MonthTotal[]> {
  return selectFilteredPlays(database, { ...filter, includesVoided: false })
    .where('played_on', '>=', `${firstMonth}-01`)
    .where('played_on', '<=', `${lastMonth}-31`)
    .select([
      sql<string>`substr(played_on, 1, 7)`.as('month'),
      sql<number>`count(*)`.as('playCount'),
      sql<number>`sum(duration_minutes)`.as('totalMinutes'),
    ])
    .groupBy('month')
    .execute();
}
