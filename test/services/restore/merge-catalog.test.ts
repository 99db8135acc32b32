import {
  copyLedger,
  createFilledLedger,
  exportBackup,
  getLedgerState,
  getRecords,
  insertGameWithPhoto,
  mergeLedger,
  previewFile,
} from '@test/helpers/backups';
import { listFileNames } from '@test/helpers/files';
import { insertPlayers, saveGame, savePlayer } from '@test/helpers/records';
import { TEST_START_TIME } from '@test/helpers/test-context';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';

async function createDevicePair() {
  const local = await createFilledLedger(1);
  return { local, other: await copyLedger(local) };
}

async function getNicknames(context: Parameters<typeof getRecords>[0]) {
  return (await getRecords(context)).players.map(({ nickname }) => nickname);
}

test.each([
  [LATER, 'file', 90],
  [TEST_START_TIME, 'local', 60],
  [EARLIER, 'local', 60],
])('for a game updated at %s in the file, %s wins', async (updatedAt, winner, typicalMinutes) => {
  const { local, other } = await createDevicePair();
  await saveGame(other, local.game, { typicalMinutes: 90, updatedAt });
  const { conflicts } = await previewFile(local, await exportBackup(other));
  await mergeLedger(local, other);
  expect(conflicts).toMatchObject([{ type: 'game', winner }]);
  expect((await getRecords(local)).games).toMatchObject([{ typicalMinutes }]);
});

test.each([
  [LATER, 'other photo'],
  [EARLIER, 'photo of Azul'],
])('for a game updated at %s in the file, the photo is "%s"', async (updatedAt, expectedPhoto) => {
  const { local, other } = await createDevicePair();
  await insertGameWithPhoto(other, 'other photo', { id: local.game.id, updatedAt });
  await mergeLedger(local, other);
  expect((await getLedgerState(local)).photos).toEqual([btoa(expectedPhoto)]);
  expect(await listFileNames(local, 'photos')).toHaveLength(1);
});

describe('two ledgers that each have their own Bo', () => {
  test('the preview names the suffix', async () => {
    const content = await exportBackup(await createFilledLedger(1));
    const { conflicts } = await previewFile(await createFilledLedger(1), content);
    expect(conflicts).toContainEqual({ type: 'nickname', nickname: 'Bo', freeNickname: 'Bo (2)' });
  });

  test('the incoming player gets the suffix and keeps updatedAt', async () => {
    const local = await createFilledLedger(1);
    const other = await createFilledLedger(1);
    local.setCurrentTime(LATER);
    await mergeLedger(local, other);
    const { players } = await getRecords(local);
    expect(players).toContainEqual(local.players[1]);
    expect(players).toContainEqual({ ...other.players[1], nickname: 'Bo (2)' });
  });

  test('the snapshots keep the nickname', async () => {
    const local = await createFilledLedger(1);
    const other = await createFilledLedger(1);
    await mergeLedger(local, other);
    expect((await getRecords(local)).revisions).toEqual([...local.revisions, ...other.revisions]);
  });

  test('the suffix avoids an incoming player who already has it', async () => {
    const local = await createFilledLedger(1);
    const other = await createFilledLedger(1);
    await insertPlayers(other, 'Bo (2)');
    await mergeLedger(local, other);
    expect(await getNicknames(local)).toEqual(['Ann', 'Bo', 'Ann (2)', 'Bo (3)', 'Bo (2)']);
  });

  test('an inactive player needs no suffix', async () => {
    const local = await createFilledLedger(1);
    const other = await createFilledLedger(1);
    await savePlayer(other, other.players[1]!, { active: false });
    await mergeLedger(local, other);
    expect(await getNicknames(local)).toEqual(['Ann', 'Bo', 'Ann (2)', 'Bo']);
  });
});

test('two players who swapped nicknames merge without a suffix', async () => {
  const { local, other } = await createDevicePair();
  const [ann, bo] = local.players;
  await savePlayer(other, ann!, { nickname: 'Someone' });
  await savePlayer(other, bo!, { nickname: 'Ann', updatedAt: LATER });
  await savePlayer(other, ann!, { nickname: 'Bo', updatedAt: LATER });
  await mergeLedger(local, other);
  expect(await getNicknames(local)).toEqual(['Bo', 'Ann']);
});
