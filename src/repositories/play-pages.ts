import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { ListedPlay } from '@/schemas/play';
import type { PlayFilter } from '@/schemas/play-filter';

import { buildFilteredQuery, usesPlayerIndex, type PlayQuery } from './filtered-plays';
import { selectRevisions } from './revision-reads';

/** The sort key of the last play of a page. */
export type PlayCursor = [playedAtMs: number, createdAt: string, playId: string];

export interface PlayPage {
  plays: ListedPlay[];
  nextCursor: PlayCursor | null;
}

const PLAY_ORDER = ['plays.played_at_ms', 'plays.created_at', 'plays.id'];
const PARTICIPANT_ORDER = ['played_at_ms', 'play_created_at', 'play_id'].map(
  (column) => `active_participants.${column}`,
);

/** Selects the first `rowCount` plays after `cursor`, newest first. */
function buildRangeQuery(
  database: Database,
  filter: PlayFilter,
  cursor: PlayCursor | null,
  rowCount: number,
): PlayQuery {
  const columns = (usesPlayerIndex(filter) ? PARTICIPANT_ORDER : PLAY_ORDER).map((name) =>
    sql.ref(name),
  );
  const query = buildFilteredQuery(database, filter)
    .orderBy(sql.join(columns.map((column) => sql`${column} DESC`)))
    .limit(rowCount);
  return cursor ? query.where(sql<boolean>`(${sql.join(columns)}) < (${sql.join(cursor)})`) : query;
}

/**
 * A player's index has active plays only, and testing every play for a rare player is slow. So the
 * page comes from the first rows of that index and the first of the few voided plays.
 */
function buildPageQuery(
  database: Database,
  filter: PlayFilter,
  cursor: PlayCursor | null,
  rowCount: number,
): PlayQuery {
  const query = buildRangeQuery(database, filter, cursor, rowCount);
  if (!filter.playerId || !filter.includesVoided) return query;

  const activePlays = buildRangeQuery(
    database,
    { ...filter, includesVoided: false },
    cursor,
    rowCount,
  );
  const voidedPlays = query.where('plays.is_active', '=', 0);
  return buildRangeQuery(database, { includesVoided: true }, null, rowCount).where(
    sql<boolean>`plays.id IN (SELECT id FROM ${activePlays.select('plays.id')}
      UNION ALL SELECT id FROM ${voidedPlays.select('plays.id')})`,
  );
}

/** Returns the plays after `cursor`, newest first. */
export async function selectPlayPage(
  database: Database,
  filter: PlayFilter,
  cursor: PlayCursor | null,
  pageSize: number,
): Promise<PlayPage> {
  const rows = await buildPageQuery(database, filter, cursor, pageSize + 1)
    .select([
      'plays.id',
      'plays.created_at',
      'plays.latest_revision_id',
      'plays.is_active',
      'plays.played_at_ms',
      sql<string | null>`(SELECT photo_path FROM games WHERE id = plays.game_id)`.as('photo_path'),
    ])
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
