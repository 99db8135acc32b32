import { createBgStatsExport } from '@dev/sample-imports/create-bg-stats-export';
import { createBggCollection } from '@dev/sample-imports/create-bgg-collection';
import { generateLedger } from '@dev/sample-ledger/generate-ledger';
import { previewImport } from '@/services/import/import-file';
import { correctPlay } from '@/services/plays/revise-play';
import { undoRestore } from '@/services/restore/restore-backup';
import {
  copyLedger,
  createFilledLedger,
  exportBackup,
  getRecords,
  previewFile,
} from '@test/helpers/backups';
import { writePickedFile } from '@test/helpers/files';
import {
  buildBgStatsFile,
  buildBgStatsPlay,
  importFile,
  previewImportFile,
  readFixture,
} from '@test/helpers/import-files';
import { createTestContext, TEST_START_TIME } from '@test/helpers/test-context';

const BG_STATS_EXPORT = readFixture('bg-stats-export.json');
const PLAY_FILE = readFixture('shared-play.bgsplay');
const COLLECTION = readFixture('bgg-collection.csv');

const FILES = [
  ['bgStatsExport', BG_STATS_EXPORT],
  ['bgStatsPlayFile', PLAY_FILE],
  ['bggCollection', COLLECTION],
] as const;

async function createImportedLedger(...files) {
  const context = await createTestContext();
  for (const file of files) await importFile(context, file);
  return context;
}

describe.each(FILES)('%s', (format, file) => {
  it('is recognized by its content', async () => {
    expect((await previewImportFile(await createTestContext(), file)).source.format).toBe(format);
  });

  it('changes nothing when it is imported a second time', async () => {
    const context = await createFilledLedger(1);
    await importFile(context, file);
    const records = await getRecords(context);

    expect((await previewImportFile(context, file)).hasChanges).toBe(false);
    await importFile(context, file);
    expect(await getRecords(context)).toEqual(records);
  });

  it('gives a ledger that can be backed up and restored', async () => {
    const context = await createImportedLedger(file);
    expect(await getRecords(await copyLedger(context))).toEqual(await getRecords(context));
  });

  it('gives two devices ledgers that merge without a change or a conflict', async () => {
    const firstDevice = await createImportedLedger(file);
    const secondDevice = await createTestContext();
    secondDevice.setCurrentTime('2028-05-05T10:00:00Z');
    await importFile(secondDevice, file);

    const preview = await previewFile(firstDevice, await exportBackup(secondDevice));
    expect(preview).toMatchObject({ hasMergeChanges: false, conflicts: [] });
  });
});

it('adds what the preview counted, and the preview itself changes nothing', async () => {
  const context = await createFilledLedger(1);
  const { counts } = await previewImportFile(context, BG_STATS_EXPORT);
  const { countsBefore, countsAfter } = await importFile(context, BG_STATS_EXPORT);

  expect(counts).toEqual({
    games: { added: 4, existing: 1 },
    players: { added: 3, existing: 2 },
    plays: { added: 6, existing: 0 },
  });
  expect(countsBefore).toMatchObject({ games: 1, players: 2, plays: 1 });
  expect(countsAfter).toMatchObject({ games: 5, players: 5, plays: 7 });
});

it('can be undone', async () => {
  const context = await createFilledLedger(2);
  const records = await getRecords(context);
  const { checkpoint } = await importFile(context, BG_STATS_EXPORT);
  await undoRestore(context, checkpoint);
  expect(await getRecords(context)).toEqual(records);
});

it('adds only the new plays of a later export, and keeps corrections', async () => {
  const [firstPlay, secondPlay] = [buildBgStatsPlay(), buildBgStatsPlay()];
  const context = await createImportedLedger(buildBgStatsFile({ plays: [firstPlay] }));
  const { snapshot } = (await getRecords(context)).revisions[0];
  await correctPlay(context, firstPlay.uuid, { ...snapshot, durationMinutes: 55 }, 'typo');

  const editedPlay = { ...firstPlay, durationMin: 99 };
  await importFile(context, buildBgStatsFile({ plays: [editedPlay, secondPlay] }));

  expect((await getRecords(context)).revisions).toMatchObject([
    { playId: firstPlay.uuid, kind: 'create', snapshot: { durationMinutes: 40 } },
    { playId: firstPlay.uuid, kind: 'correct', snapshot: { durationMinutes: 55 } },
    { playId: secondPlay.uuid, kind: 'create' },
  ]);
});

it('does not double the games of a collection when a BG Stats export follows', async () => {
  const { games } = await getRecords(await createImportedLedger(COLLECTION, BG_STATS_EXPORT));
  expect(games.map(({ name, resultMode }) => `${name}: ${resultMode}`).sort()).toEqual([
    '007: highest',
    '6 nimmt!: lowest',
    'Azul: highest',
    'Café Dice: none',
    'Cartographers: highest',
    'Pandémie: coop',
    'The Long Campaign: highest',
  ]);
});

it('adds a shared play to the game and the players of an earlier export', async () => {
  const { counts } = await previewImportFile(
    await createImportedLedger(BG_STATS_EXPORT),
    PLAY_FILE,
  );
  expect(counts).toEqual({
    games: { added: 0, existing: 1 },
    players: { added: 1, existing: 1 },
    plays: { added: 1, existing: 0 },
  });
});

describe('a file of several chunks', () => {
  const now = new Date(TEST_START_TIME);
  const ledger = generateLedger({ seed: 1, playCount: 600, gameCount: 3000, playerCount: 9, now });

  it('keeps every play with its winners', async () => {
    const getWinners = ({ plays, revisions }) => {
      const latestIds = new Set(plays.map(({ latestRevisionId }) => latestRevisionId));
      const latestRevisions = revisions.filter(({ id }) => latestIds.has(id));
      return Object.fromEntries(
        latestRevisions.map(({ playId, snapshot }) => [
          playId,
          snapshot.participants.filter(({ isWinner }) => isWinner).map(({ playerId }) => playerId),
        ]),
      );
    };
    const context = await createImportedLedger(createBgStatsExport(ledger));
    expect(getWinners(await getRecords(context))).toEqual(getWinners(ledger));
  });

  it('reports progress for a collection of 3,000 games', async () => {
    const context = await createTestContext();
    const location = await writePickedFile(context, createBggCollection(ledger.games));
    const onProgress = jest.fn();

    const preview = await previewImport(context, location, { onProgress });

    expect(preview).toMatchObject({ counts: { games: { added: 3000 } } });
    expect(onProgress).toHaveBeenCalledWith({ label: 'Reading the file', fraction: 0 });
  });
});
