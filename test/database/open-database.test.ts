import { sql } from 'kysely';

import { NewerSchemaError, SCHEMA_VERSION } from '@/database/migrate-database';
import { openDatabase } from '@/database/open-database';
import { selectRevisions } from '@/repositories/revision-reads';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

async function createLedgerWithPlay() {
  const context = await createTestContext();
  const game = await insertGame(context);
  const revision = await insertPlay(context, game, await insertPlayers(context, 'Ann', 'Bo'));
  return { ...context, revision };
}

test('a revision reads back unchanged after the database is reopened', async () => {
  const { databaseFile, revision } = await createLedgerWithPlay();
  const database = await openDatabase(databaseFile);
  expect(await selectRevisions(database, 'id', [revision.id])).toEqual([revision]);
});

test.each([
  `UPDATE play_revisions SET notes = 'x'`,
  `DELETE FROM play_revisions`,
  `INSERT OR REPLACE INTO play_revisions SELECT * FROM play_revisions`,
  `UPDATE revision_participants SET score = 1`,
  `DELETE FROM revision_participants`,
])('the append-only triggers reject: %s', async (statement) => {
  const { database } = await createLedgerWithPlay();
  await expect(sql.raw(statement).execute(database)).rejects.toThrow('append-only');
});

test.each(['games', 'players'] as const)(
  'foreign keys protect referenced %s',
  async (tableName) => {
    const { database } = await createLedgerWithPlay();
    await expect(database.deleteFrom(tableName).execute()).rejects.toThrow('FOREIGN KEY');
  },
);

test('a failed transaction writes nothing', async () => {
  const context = await createTestContext();
  const transactionResult = context.database.transaction().execute(async (database) => {
    await insertGame({ ...context, database });
    throw new Error('injected failure');
  });
  await expect(transactionResult).rejects.toThrow('injected failure');
  expect(await context.database.selectFrom('games').selectAll().execute()).toEqual([]);
});

test('a database with a newer schema version is refused', async () => {
  const { database, databaseFile } = await createTestContext();
  await sql.raw(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`).execute(database);
  await expect(openDatabase(databaseFile)).rejects.toBeInstanceOf(NewerSchemaError);
});
