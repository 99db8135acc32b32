import fc from 'fast-check';

import { findLedgerDefect } from '@/lib/backup/find-ledger-defect';
import { gameSchema } from '@/schemas/game';
import { playRevisionSchema } from '@/schemas/play';
import { playerSchema } from '@/schemas/player';
import { getFindings, planFile } from '@test/helpers/import-files';

const OPTIONS = { seed: 20270110, numRuns: 300 };

/** Mostly a plausible value, and sometimes any JSON value or none. */
function mixWithNoise(arbitrary) {
  const noise = fc.oneof(fc.constant(undefined), fc.jsonValue({ maxDepth: 1 }));
  return fc.oneof({ arbitrary, weight: 9 }, { arbitrary: noise, weight: 1 });
}

function createList(fields, maxLength) {
  const entries = Object.entries(fields).map(([name, field]) => [name, mixWithNoise(field)]);
  return fc.array(mixWithNoise(fc.record(Object.fromEntries(entries))), { maxLength, size: 'max' });
}

const referenceId = fc.integer({ min: 1, max: 3 });
const number = fc.constantFrom(-1, 0, 1, 2.5, 4, 21, 1441, 1e21);
const uuid = fc.oneof(fc.uuid(), fc.constant('AAAAAAAA-0000-4000-8000-000000000001'));
const text = fc.oneof(
  fc.constantFrom('Bo', 'BO ', 'Bo (2)', 'Guest 1', '\uFEFF', '\uD800', '🎲 '.repeat(6000)),
  fc.string({ unit: 'binary' }),
);
const timestamp = fc.constantFrom(
  '2024-03-31 02:30:00',
  '2024-07-01T10:00:00Z',
  '2024-07-01',
  '0000-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-12:00',
);

const file = fc.record({
  games: createList(
    {
      id: referenceId,
      uuid,
      name: text,
      bggId: number,
      modificationDate: timestamp,
      cooperative: fc.boolean(),
      highestWins: fc.boolean(),
      isExpansion: fc.boolean(),
      minPlayerCount: number,
      maxPlayerCount: number,
      maxPlayTime: number,
    },
    5,
  ),
  players: createList({ id: referenceId, uuid, name: text, modificationDate: timestamp }, 5),
  plays: createList(
    {
      uuid,
      gameRefId: referenceId,
      playDate: timestamp,
      entryDate: timestamp,
      modificationDate: timestamp,
      durationMin: number,
      scoringSetting: fc.nat(14),
      comments: text,
      board: text,
      ignored: fc.boolean(),
      playerScores: createList(
        { playerRefId: referenceId, score: number.map(String), winner: fc.boolean() },
        4,
      ),
    },
    5,
  ),
});

it('gives records that pass the checks of a backup, for any file', () =>
  fc.assert(
    fc.asyncProperty(file, async (content) => {
      const { changes } = await planFile(JSON.stringify(content));
      expect(gameSchema.array().safeParse(changes.games).error).toBeUndefined();
      expect(playerSchema.array().safeParse(changes.players).error).toBeUndefined();
      expect(playRevisionSchema.array().safeParse(changes.revisions).error).toBeUndefined();
      expect(findLedgerDefect(changes)).toBeNull();
    }),
    OPTIONS,
  ));

it('either imports or names every play', () =>
  fc.assert(
    fc.asyncProperty(file, async (content) => {
      const plan = await planFile(JSON.stringify(content));
      const namedPlays = getFindings(plan, 'unusableRecord').filter(({ subject }) =>
        /\(play \d+ in the file\)$/.test(subject),
      );
      expect(plan.changes.plays.length + namedPlays.length).toBe(content.plays.length);
    }),
    OPTIONS,
  ));

it('plans no change for a file that was already imported', () =>
  fc.assert(
    fc.asyncProperty(file, async (content) => {
      const { changes } = await planFile(JSON.stringify(content));
      const secondPlan = await planFile(JSON.stringify(content), changes);
      expect(secondPlan.changes).toEqual({ games: [], players: [], plays: [], revisions: [] });
    }),
    OPTIONS,
  ));
