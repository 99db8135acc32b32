import { sql, type RawBuilder } from 'kysely';

import type { Database, Tables } from '@/database/tables';
import { splitIntoChunks } from '@/lib/arrays';

/** At 14 columns per row this stays far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Inserts rows in multi-row statements, because each statement costs native round trips. */
export async function insertRows<TableName extends keyof Tables>(
  database: Database,
  tableName: TableName,
  rows: Tables[TableName][],
): Promise<void> {
  for (const chunk of splitIntoChunks<Tables[keyof Tables]>(rows, ROWS_PER_STATEMENT)) {
    await database.insertInto<keyof Tables>(tableName).values(chunk).execute();
  }
}

/** Like `insertRows`, but a row whose `id` exists has all its other columns updated. */
export async function upsertRows<TableName extends 'games' | 'players' | 'plays'>(
  database: Database,
  tableName: TableName,
  rows: Tables[TableName][],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {}).filter((columnName) => columnName !== 'id');
  const updates: Record<string, RawBuilder<never>> = Object.fromEntries(
    columnNames.map((columnName) => [columnName, sql.ref<never>(`excluded.${columnName}`)]),
  );
  for (const chunk of splitIntoChunks<Tables[keyof Tables]>(rows, ROWS_PER_STATEMENT)) {
    await database
      .insertInto<keyof Tables>(tableName)
      .values(chunk)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(updates))
      .execute();
  }
}

/** The right-hand side of `IN` for any number of ids, bound as one parameter. */
export function toIdList(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}
