import {
  DamagedBackupError,
  NewerBackupError,
  OversizedBackupError,
} from '@/lib/backup/backup-errors';
import { getUserMessage } from '@/lib/errors';
import { MAX_BACKUP_BYTES } from '@/schemas/backup';
import { readBackup } from '@/services/backups/read-backup';
import { previewRestore } from '@/services/restore/preview-restore';
import {
  createFilledLedger,
  editAndSign,
  exportBackup,
  getLedgerState,
  previewFile,
} from '@test/helpers/backups';
import { listFileNames, writePickedFile } from '@test/helpers/files';
import { insertNextRevision } from '@test/helpers/records';
import { generateTestId } from '@test/helpers/test-context';

let context: Awaited<ReturnType<typeof createFilledLedger>>;
let content: Buffer;

beforeEach(async () => {
  context = await createFilledLedger(1, 'Tōkaidō 🗻');
  await insertNextRevision(context, context.revisions[0]!, { kind: 'void', reason: 'a "b"\n' });
  content = await exportBackup(context);
});

function getPreviewError(fileContent: Uint8Array | string) {
  return previewFile(context, fileContent).catch((error) => error);
}

test('changing any one byte is reported as damage', async () => {
  const operation = { ...context, reportProgress: async () => {} };
  const undetectedChanges = [];
  for (let index = 0; index < content.length; index += 1) {
    // The lowest bit keeps most characters valid. The other bit rotates with the position.
    for (const mask of [1, 2 << (index % 7)]) {
      const changedContent = Buffer.from(content);
      changedContent[index]! ^= mask;
      const location = await writePickedFile(context, changedContent);
      const outcome = await readBackup(operation, location).catch((error) => error);
      if (!(outcome instanceof DamagedBackupError)) undetectedChanges.push({ index, mask });
    }
  }
  expect(undetectedChanges).toEqual([]);
});

test.each<[string, () => Uint8Array | string]>([
  ['an empty file', () => ''],
  ['a file without its last byte', () => content.subarray(0, -1)],
  ['half a file', () => content.subarray(0, content.length / 2)],
  ['a file with trailing text', () => `${content}x`],
  ['the JSON of another app', () => '{"games":[],"plays":[],"userInfo":{}}'],
  ['a JSON value that is not an object', () => 'null'],
  ['a JPEG', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['a file without checksums', () => `${content}`.replace(/"\w*ha256":"\w+",/g, '')],
])('%s is reported as damage', async (_, createContent) => {
  expect(getUserMessage(await getPreviewError(createContent()))).toBe(
    'Backup is damaged or not from this app.',
  );
});

test.each<[string, (document: any) => unknown]>([
  ['an unknown game', ({ payload }) => (payload.revisions[0].snapshot.gameId = generateTestId())],
  ['an unknown player', ({ payload }) => (payload.players[0].id = generateTestId())],
  ['an unknown play', ({ payload }) => (payload.revisions[1].playId = generateTestId())],
  ['an unknown photo', ({ payload }) => (payload.games[0].photoPath = `${generateTestId()}.jpg`)],
  [
    'a photo named "../x"',
    ({ payload }) => (payload.games[0].photoPath = payload.photos[0].fileName = '../x'),
  ],
  ['a photo that is not base64', ({ payload }) => (payload.photos[0].base64 = 'data:;base64,AAA')],
  ['a photo with padding bits set', ({ payload }) => (payload.photos[0].base64 = 'QR==')],
  ['an empty photo', ({ payload }) => (payload.photos[0].base64 = '')],
  [
    'a repeated photo',
    ({ payload, counts }) => (counts.photos = payload.photos.push(payload.photos[0])),
  ],
  ['a repeated id', ({ payload, counts }) => (counts.games = payload.games.push(payload.games[0]))],
  ['two active players of one nickname', ({ payload }) => (payload.players[1].nickname = 'ANN')],
  ['a gap in seq', ({ payload }) => (payload.revisions[1].seq = 3)],
  [
    'a history that does not start with create',
    ({ payload }) => (payload.revisions[0].kind = 'correct'),
  ],
  ['a wrong status', ({ payload }) => (payload.plays[0].status = 'active')],
  [
    'a wrong latestRevisionId',
    ({ payload }) => (payload.plays[0].latestRevisionId = payload.revisions[0].id),
  ],
  ['a wrong count', (document) => (document.counts.plays = 2)],
  ['a value out of range', ({ payload }) => (payload.games[0].maxPlayers = 21)],
  ['an unknown field', ({ payload }) => (payload.players[0].email = '')],
  ['an unknown section', ({ payload }) => (payload.extras = [])],
  ['a missing section', ({ payload }) => delete payload.players],
  ['version 0', (document) => (document.version = 0)],
])('valid checksums do not excuse %s', async (_, edit) => {
  const editedContent = editAndSign(content, edit);
  expect(await getPreviewError(editedContent)).toBeInstanceOf(DamagedBackupError);
});

test('a refused file leaves the ledger untouched and no extracted photo behind', async () => {
  const stateBefore = await getLedgerState(context);
  await getPreviewError(`${content}`.replace('"Ann"', '"Anna"'));
  expect(await getLedgerState(context)).toEqual(stateBefore);
  expect(await listFileNames(context, 'temporary')).toHaveLength(1);
});

test('whitespace, key order and a byte order mark do not matter', async () => {
  const reverseKeys = (_: string, value: unknown) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const reformatted = `\uFEFF${JSON.stringify(JSON.parse(`${content}`), reverseKeys, 2)}\r\n`;
  expect((await previewFile(context, reformatted)).hasMergeChanges).toBe(false);
});

test('revisions may be in any order in the file', async () => {
  const reordered = editAndSign(content, ({ payload }) => payload.revisions.reverse());
  const { backup } = await previewFile(context, reordered);
  expect(backup.records.revisions.map(({ seq }) => seq)).toEqual([1, 2]);
});

test('a backup of a higher version asks for a newer Boxlid, whatever its payload', async () => {
  const newerContent = editAndSign(content, (document) =>
    Object.assign(document, { version: 2, device: 'x', payload: { photos: [{ webp: '' }] } }),
  );
  const error = await getPreviewError(newerContent);
  expect(error).toBeInstanceOf(NewerBackupError);
  expect(getUserMessage(error)).toContain('needs a newer Boxlid');
});

test.each([
  [16, NewerBackupError],
  [17, DamagedBackupError],
])('a file nested %i levels deep gives %p', async (depth, expectedError) => {
  const payload = JSON.parse('['.repeat(depth - 1) + ']'.repeat(depth - 1));
  const nested = editAndSign(content, (document) =>
    Object.assign(document, { version: 2, payload }),
  );
  expect(await getPreviewError(nested)).toBeInstanceOf(expectedError);
});

test.each([
  [MAX_BACKUP_BYTES, DamagedBackupError],
  [MAX_BACKUP_BYTES + 1, OversizedBackupError],
])('a file of %i bytes gives %p', async (byteCount, expectedError) => {
  context.files.getByteCount = async () => byteCount;
  expect(await getPreviewError('x')).toBeInstanceOf(expectedError);
});

test('a full disk is not reported as damage', async () => {
  context.files.writeBase64 = () => Promise.reject(new Error('ENOSPC'));
  expect(getUserMessage(await getPreviewError(content))).toContain('out of storage');
});

test('an aborted preview stops reading', async () => {
  const location = await writePickedFile(context, content);
  const preview = previewRestore(context, location, { signal: AbortSignal.abort() });
  await expect(preview).rejects.toThrow('aborted');
});
