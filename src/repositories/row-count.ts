import type { Database, Tables } from '@/database/tables';

export async function selectRowCount(database: Database, tableName: keyof Tables): Promise<number> {
  const query = database.selectFrom(tableName).select(database.fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}
