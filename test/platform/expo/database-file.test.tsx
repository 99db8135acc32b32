import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFile } from '@/platform/expo/database-file';
import { fileStorage } from '@/platform/expo/file-storage';
import { writeNativeFile } from '@test/helpers/expo-files';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('runStatement binds its parameters and returns the changed row count', async () => {
  const runAsync = jest.fn(async () => ({ changes: 3, lastInsertRowId: 9 }));
  openDatabaseAsync.mockResolvedValue({ runAsync });
  const connection = await databaseFile.open();
  expect(await connection.runStatement('UPDATE games SET notes = ?', [null])).toBe(3);
  expect(runAsync).toHaveBeenCalledWith('UPDATE games SET notes = ?', [null]);
});

test('moveToQuarantine moves the database with the journal files that exist', async () => {
  writeNativeFile(Paths.document, 'SQLite/boxlid.db', 'pages');
  writeNativeFile(Paths.document, 'SQLite/boxlid.db-wal', 'log');
  await databaseFile.moveToQuarantine('corrupt');

  const names = (await fileStorage.listFiles('quarantine')).map(({ name }) => name);
  expect(names.sort()).toEqual(['corrupt.db', 'corrupt.db-wal']);
  expect(new Directory(Paths.document, 'SQLite').list()).toEqual([]);
});
