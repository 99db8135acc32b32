import type { Database } from '@/database/tables';

/** Returns the latest revision id of each active play, oldest play first. */
export async function selectActiveRevisionIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('plays')
    .select('latest_revision_id')
    .where('is_active', '=', 1)
    .orderBy('played_at_ms')
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.latest_revision_id);
}
