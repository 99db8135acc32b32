import { previewImport } from '@/services/import/import-file';
import { MAX_IMPORT_BYTES } from '@/services/import/read-import-file';
import { createFilledLedger, exportBackup, getRecords } from '@test/helpers/backups';
import { listFileNames, writePickedFile } from '@test/helpers/files';
import {
  buildBgStatsFile,
  buildBgStatsPlay,
  buildCollectionFile,
  importFile,
  previewImportFile,
} from '@test/helpers/import-files';
import { createTestContext } from '@test/helpers/test-context';

const COLLECTION = buildCollectionFile([{ objectname: 'Café' }]);

it.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['truncated JSON', buildBgStatsFile().slice(0, -20), 'cut off or damaged'],
  ["another app's JSON", '{"games":[],"players":[]}', 'it has no list of plays'],
  ['a JSON array', '[{"name":"Azul"}]', 'it has no list of games'],
  ["another app's CSV", 'name,date\nAzul,2024-01-01\n', 'not a BG Stats export'],
  ['a truncated collection', COLLECTION.slice(0, -2), 'Row 2 of this collection is cut off'],
  ['a collection without ids', COLLECTION.replace('objectid', 'id'), 'no “objectid” column'],
  ['Windows-1252 text', Buffer.from(COLLECTION, 'latin1'), 'pick “CSV UTF-8”'],
  ['UTF-16 text', Buffer.from(`\uFEFF${COLLECTION}`, 'utf16le'), 'pick “CSV UTF-8”'],
  [
    'a CSV export of this app',
    '\uFEFFplay_id,played_at,game,result_mode,duration_min,location,player,score,winner,coop_outcome,notes\r\n',
    'choose a Boxlid backup',
  ],
])('refuses %s, names the cause and changes nothing', async (_name, content, expectedText) => {
  const context = await createFilledLedger(1);
  const records = await getRecords(context);

  await expect(importFile(context, content)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });
  expect(await getRecords(context)).toEqual(records);
  expect(await listFileNames(context, 'checkpoints')).toEqual([]);
});

describe('the size limit', () => {
  const padFile = (byteCount) => buildBgStatsFile().padEnd(byteCount);

  it('accepts 64 MB', async () => {
    const preview = await previewImportFile(await createTestContext(), padFile(MAX_IMPORT_BYTES));
    expect(preview.counts.plays.added).toBe(1);
  });

  it('refuses one byte more', async () => {
    const preview = previewImportFile(await createTestContext(), padFile(MAX_IMPORT_BYTES + 1));
    await expect(preview).rejects.toMatchObject({ userMessage: expect.stringContaining('64 MB') });
  });
});

it.each([buildBgStatsFile(), 'unknown'])("deletes the picker's copy (case %#)", async (content) => {
  const context = await createTestContext();
  await Promise.allSettled([previewImportFile(context, content)]);
  expect(await listFileNames(context, 'temporary')).toEqual([]);
});

it('reads JSON that starts with a byte order mark', async () => {
  const preview = await previewImportFile(await createTestContext(), `\uFEFF${buildBgStatsFile()}`);
  expect(preview.counts.plays.added).toBe(1);
});

it('reads characters that span two chunks', async () => {
  const comments = '€'.repeat(100_000);
  const file = buildBgStatsFile({ plays: [buildBgStatsPlay({ comments })] });
  const { source } = await previewImportFile(await createTestContext(), file);
  expect(source.plays[0].comments).toBe(comments);
});

describe('a backup goes to its own preview', () => {
  it.each([
    ['as written', (text) => text],
    ['truncated', (text) => text.slice(0, 400)],
    ['above the import limit', (text) => text.padEnd(MAX_IMPORT_BYTES + 1)],
    ['with its format far from the start', (text) => text.padStart(200_000)],
  ])('%s', async (_name, editText) => {
    const context = await createFilledLedger(1);
    const content = editText((await exportBackup(context)).toString());
    expect(await previewImport(context, await writePickedFile(context, content))).toBe('backup');
  });

  it('but not a file whose comments quote one', async () => {
    const plays = [buildBgStatsPlay({ comments: '{"format":"ledger-backup"}' })];
    const preview = await previewImportFile(await createTestContext(), buildBgStatsFile({ plays }));
    expect(preview.source.format).toBe('bgStatsExport');
  });
});
