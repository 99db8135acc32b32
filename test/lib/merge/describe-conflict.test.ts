import { describeConflict } from '@/lib/merge/describe-conflict';
import type { PlayRevision, RevisionKind } from '@/schemas/play';
import { buildGame, buildPlayer, buildSnapshot } from '@test/helpers/records';

const NOW = new Date(2027, 5, 1);

function buildRevision(kind: RevisionKind) {
  return { kind, snapshot: buildSnapshot(buildGame(), [buildPlayer('Ann')]) } as PlayRevision;
}

test('a game conflict lists each difference in the user’s terms', () => {
  const local = buildGame();
  const file = {
    ...local,
    maxPlayers: 5,
    collectionStatus: 'previously_owned',
    notes: 'x',
  } as const;
  expect(describeConflict({ type: 'game', local, file, winner: 'local' }, NOW)).toEqual({
    title: 'Azul',
    description:
      '2–4 players here, 2–5 players in the file. “Owned” here, “Previously owned” in the file. ' +
      'The notes differ. The version here stays current.',
  });
});

test('a player conflict names both nicknames', () => {
  const local = buildPlayer('Bo');
  const file = { ...local, nickname: 'Bob' };
  expect(describeConflict({ type: 'player', local, file, winner: 'file' }, NOW).description).toBe(
    '“Bo” here, “Bob” in the file. The file’s version becomes current.',
  );
});

test.each([
  ['correct', true, 'Corrected in both.'],
  ['void', true, 'Voided here, corrected in the file.'],
  ['create', false, 'Corrected in the file.'],
] as const)('a local %s with hasDiverged %s reads "%s"', (kind, hasDiverged, expectedText) => {
  const versions = { local: buildRevision(kind), file: buildRevision('correct') };
  expect(
    describeConflict({ type: 'history', ...versions, hasDiverged, winner: 'file' }, NOW),
  ).toEqual({
    title: 'Azul, Sun 10 Jan',
    description: `${expectedText} The file’s version becomes current.`,
  });
});
