import { createSampleLedger } from '@dev/sample-ledger/create-sample-ledger';
import { generateLedger } from '@dev/sample-ledger/generate-ledger';
import { insertLedger } from '@dev/sample-ledger/insert-ledger';
import { collectionStatusSchema, gameSchema, resultModeSchema } from '@/schemas/game';
import { playRevisionSchema, playSchema } from '@/schemas/play';
import { playerSchema } from '@/schemas/player';
import { createTestContext, TEST_START_TIME } from '@test/helpers/test-context';

const now = new Date(TEST_START_TIME);
const options = { seed: 1, playCount: 300, gameCount: 100, playerCount: 30, now };
const sample = createSampleLedger(now);

describe.each([
  ['the sample ledger', sample],
  ['a generated ledger', generateLedger(options)],
  [
    'a ledger with one game and one player',
    generateLedger({ ...options, gameCount: 1, playerCount: 1 }),
  ],
])('%s', (_, ledger) => {
  test('matches the record schemas', () => {
    expect({
      games: gameSchema.array().parse(ledger.games),
      players: playerSchema.array().parse(ledger.players),
      plays: playSchema.array().parse(ledger.plays),
      revisions: playRevisionSchema.array().parse(ledger.revisions),
    }).toEqual(ledger);
  });

  test('satisfies the database constraints', async () => {
    await expect(insertLedger(await createTestContext(), ledger)).resolves.toBeUndefined();
  });
});

test('equal seeds generate equal ledgers', () => {
  expect(generateLedger(options)).toEqual(generateLedger(options));
});

test('generateLedger returns the requested counts', () => {
  const { plays, games, players } = generateLedger(options);
  expect([plays.length, games.length, players.length]).toEqual([300, 100, 30]);
});

test('the sample ledger has every collection status', () => {
  const statuses = new Set(sample.games.map((game) => game.collectionStatus));
  expect(statuses).toEqual(new Set(collectionStatusSchema.options));
});

test('the sample ledger has plays in every result mode', () => {
  const modes = new Set(sample.revisions.map(({ snapshot }) => snapshot.resultMode));
  expect(modes).toEqual(new Set(resultModeSchema.options));
});

test('the sample ledger has no revision after now', () => {
  expect(sample.revisions.filter(({ recordedAt }) => recordedAt > TEST_START_TIME)).toEqual([]);
});
