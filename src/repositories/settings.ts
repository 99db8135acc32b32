import type { Database } from '@/database/tables';

/** Returns undefined if `key` has no value. */
export async function selectSetting(database: Database, key: string): Promise<unknown> {
  const row = await database
    .selectFrom('settings')
    .select('value_json')
    .where('key', '=', key)
    .executeTakeFirst();
  return row && JSON.parse(row.value_json);
}

export async function upsertSetting(
  database: Database,
  key: string,
  value: unknown,
): Promise<void> {
  await database
    .replaceInto('settings')
    .values({ key, value_json: JSON.stringify(value) })
    .execute();
}
