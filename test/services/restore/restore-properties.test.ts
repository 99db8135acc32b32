import * as fc from 'fast-check';

import { createTextInputSchema } from '@/schemas/fields';
import { LIMITS } from '@/schemas/limits';
import { undoRestore } from '@/services/restore/restore-backup';
import type { ServiceContext } from '@/services/service-context';
import {
  copyLedger,
  exportBackup,
  getLedgerState,
  getRecords,
  mergeLedger,
  restoreFile,
} from '@test/helpers/backups';
import { createDivergedLedgers, divergenceArbitrary } from '@test/helpers/ledger-arbitraries';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

const PARAMETERS = { seed: 20270110, numRuns: 20 };

type Ledgers = Awaited<ReturnType<typeof createDivergedLedgers>>;

function assertProperty(checkLedgers: (ledgers: Ledgers) => Promise<void>) {
  const property = fc.asyncProperty(divergenceArbitrary, async (edits) =>
    checkLedgers(await createDivergedLedgers(edits)),
  );
  return fc.assert(property, PARAMETERS);
}

async function getPayload(context: ServiceContext) {
  return JSON.parse((await exportBackup(context)).toString()).payload;
}

async function getCurrentPlays(context: ServiceContext) {
  const { plays, revisions } = await getRecords(context);
  return plays.map(({ id, status, latestRevisionId }) => ({
    id,
    status,
    snapshot: revisions.find((revision) => revision.id === latestRevisionId)?.snapshot,
  }));
}

async function getRevisionContents(context: ServiceContext) {
  return (await getRecords(context)).revisions.map((revision) => ({ ...revision, seq: null }));
}

test('a backup merged into an empty ledger gives the same payload', () =>
  assertProperty(async ({ first }) => {
    const context = await createTestContext();
    await mergeLedger(context, first);
    expect(await getPayload(context)).toEqual(await getPayload(first));
  }));

test('a second merge changes nothing', () =>
  assertProperty(async ({ first, second }) => {
    await mergeLedger(first, second);
    const stateAfterFirstMerge = await getLedgerState(first);
    await mergeLedger(first, second);
    expect(await getLedgerState(first)).toEqual(stateAfterFirstMerge);
  }));

test('a merge loses no revision of either side', () =>
  assertProperty(async ({ first, second }) => {
    const revisions = [
      ...(await getRevisionContents(first)),
      ...(await getRevisionContents(second)),
    ];
    await mergeLedger(first, second);
    expect(await getRevisionContents(first)).toEqual(expect.arrayContaining(revisions));
  }));

test('two ledgers that merge each other show the same plays', () =>
  assertProperty(async ({ first, second }) => {
    await mergeLedger(first, second);
    await mergeLedger(second, first);
    expect(await getCurrentPlays(first)).toEqual(await getCurrentPlays(second));
  }));

test('every merged ledger can be backed up and restored', () =>
  assertProperty(async ({ first, second }) => {
    await mergeLedger(first, second);
    expect(await getLedgerState(await copyLedger(first))).toEqual(await getLedgerState(first));
  }));

test.each(['merge', 'replace'] as const)('the undo of a %s gives back the exact payload', (mode) =>
  assertProperty(async ({ first, second }) => {
    const payloadBefore = await getPayload(first);
    const { checkpoint } = await restoreFile(first, await exportBackup(second), mode);
    await undoRestore(first, checkpoint);
    expect(await getPayload(first)).toEqual(payloadBefore);
  }),
);

test('any text that the forms accept survives a backup', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'"\\/\n\r\t\u0000\u001f\u007f\u2028\uFEFF\uFFFD', '\ud83d', '\udc00'),
  );
  const textSchema = createTextInputSchema(LIMITS.nicknameLength, 'required');
  const textArbitrary = fc
    .string({ unit, maxLength: LIMITS.nicknameLength, size: 'max' })
    .map((typedText) => textSchema.safeParse(typedText).data ?? 'x');

  const property = fc.asyncProperty(textArbitrary, async (text) => {
    const context = await createTestContext();
    const game = await insertGame(context, { name: text, notes: text });
    const players = await insertPlayers(context, text);
    const revision = await insertPlay(context, game, players, { location: text, notes: text });
    const records = await getRecords(await copyLedger(context));
    expect(records).toMatchObject({ games: [game], players, revisions: [revision] });
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 40 });
});
