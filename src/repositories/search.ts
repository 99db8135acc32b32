import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { toSearchKey } from '@/lib/text';

/** Longer than any name, and far below SQLite's expression depth limit of 1,000. */
const MAX_SEARCH_WORDS = 100;

/** True if the column, which holds search keys, has every word. `instr` has no wildcards. */
export function matchSearch(columnName: string, search: string): RawBuilder<SqlBool> {
  const conditions = toSearchKey(search)
    .split(/\s+/, MAX_SEARCH_WORDS)
    .map((word) => sql`instr(${sql.ref(columnName)}, ${word}) > 0`);
  return sql<SqlBool>`(${sql.join(conditions, sql` AND `)})`;
}
