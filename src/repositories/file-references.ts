import { sql } from 'kysely';

import type { Database } from '@/database/tables';

import { toIdList } from './batches';

/** Returns the `fileNames` that no game references and no setting, such as a draft, contains. */
export async function selectUnreferencedFileNames(
  database: Database,
  fileNames: string[],
): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    SELECT value FROM ${toIdList(fileNames)}
    WHERE value NOT IN (SELECT photo_path FROM games WHERE photo_path IS NOT NULL)
      AND NOT EXISTS (SELECT 1 FROM settings WHERE instr(value_json, value) > 0)
  `.execute(database);
  return rows.map(({ value }) => value);
}
