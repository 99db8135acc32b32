import { createHash } from 'node:crypto';

import { createBackup, listStoredBackups } from '@/services/backups/stored-backups';
import { createFilledLedger, exportBackup, previewFile } from '@test/helpers/backups';
import { listFileNames } from '@test/helpers/files';
import { insertPlay, saveGame } from '@test/helpers/records';
import { createTestContext, TEST_START_TIME } from '@test/helpers/test-context';

test.each([
  ['', 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'],
  ['abc', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
])('the SHA-256 of "%s" is the published vector', async (text, expectedDigest) => {
  const context = await createTestContext();
  expect(await context.computeSha256(Buffer.from(text))).toBe(expectedDigest);
});

test('the backup of an empty ledger has the checksums that sha256sum gives', async () => {
  const context = { ...(await createTestContext()), appVersion: '1.0.0' };
  expect(JSON.parse((await exportBackup(context)).toString())).toEqual({
    format: 'ledger-backup',
    version: 1,
    createdAt: TEST_START_TIME,
    appVersion: '1.0.0',
    counts: { games: 0, photos: 0, players: 0, plays: 0, revisions: 0 },
    sha256: 'af3eb1e58d4cfb1895d666fbdff3be86edeee4367cdb6eb6e7e4d5569e737b5a',
    headerSha256: '2b01dcc0730c891d600c2471bd868e95b9d47d437278b2e475601effc3e6f70d',
    payload: { games: [], photos: [], players: [], plays: [], revisions: [] },
  });
});

test('sha256 covers the payload exactly as it is written', async () => {
  const text = (await exportBackup(await createFilledLedger(2))).toString();
  const payloadText = text.slice(text.indexOf('"payload":') + '"payload":'.length, -1);
  expect(JSON.parse(text).sha256).toBe(createHash('sha256').update(payloadText).digest('hex'));
});

test('a game whose photo file is missing is written without it, and is reported', async () => {
  const context = await createFilledLedger(1);
  await context.files.deleteFile({ directory: 'photos', name: context.game.photoPath! });
  expect((await createBackup(context)).missingPhotoGameNames).toEqual(['Azul']);
  const { backup } = await previewFile(context, await exportBackup(context));
  expect(backup.records.games[0]!.photoPath).toBeNull();
});

test('a write that starts during a backup waits, so the snapshot is consistent', async () => {
  const context = await createFilledLedger(1);
  const [{ header }] = await Promise.all([
    createBackup(context),
    insertPlay(context, context.game, context.players),
  ]);
  expect(header.counts).toMatchObject({ plays: 1, revisions: 1 });
});

test('two backups that start together run one after the other', async () => {
  const context = await createFilledLedger(1);
  const writeOrder: string[] = [];
  const { appendBytes } = context.files;
  context.files.appendBytes = (location, bytes) => {
    writeOrder.push(location.name);
    return appendBytes(location, bytes);
  };
  await Promise.all([createBackup(context), createBackup(context)]);
  expect(writeOrder).toEqual([...writeOrder].sort());
  expect(new Set(writeOrder).size).toBe(2);
});

test('a file that storage corrupts silently is not kept', async () => {
  const context = await createFilledLedger(1);
  const { appendBytes } = context.files;
  context.files.appendBytes = (location, bytes) => appendBytes(location, bytes.slice().reverse());
  await expect(createBackup(context)).rejects.toThrow('differs from the bytes written');
  expect(await listFileNames(context, 'backups')).toEqual([]);
  expect(await listFileNames(context, 'temporary')).toEqual([]);
});

test('a ledger that could not be restored is not reported as backed up', async () => {
  const context = await createFilledLedger(1);
  await saveGame(context, context.game, { typicalMinutes: 0 });
  await expect(createBackup(context)).rejects.toThrow('violates the backup rules');
});

test('a backup reports its progress', async () => {
  const onProgress = jest.fn();
  await createBackup(await createFilledLedger(1), onProgress);
  expect(onProgress).toHaveBeenCalledWith({ label: 'Reading your ledger', fraction: 0 });
});

test('backups are listed newest first, with their counts', async () => {
  const context = await createFilledLedger(1);
  await createBackup(context);
  context.setCurrentTime('2027-02-01T10:00:00Z');
  await insertPlay(context, context.game, context.players);
  await createBackup(context);
  const backups = await listStoredBackups(context, 'backups');
  expect(backups.map(({ header }) => header?.counts.plays)).toEqual([2, 1]);
});

test('a stored file with an unreadable header is listed without one', async () => {
  const context = await createTestContext();
  await context.files.writeBytes({ directory: 'backups', name: 'a.json' }, Buffer.from('{"for'));
  expect(await listStoredBackups(context, 'backups')).toMatchObject([{ header: null }]);
});
