import * as fc from 'fast-check';

import { findFreeNickname } from '@/lib/nicknames';
import { toIdentityKey } from '@/lib/text';
import { getTimestampAfter } from '@/lib/timestamps';
import { appendRevisions } from '@/repositories/revision-writes';

import { copyLedger, createFilledLedger, getRecords, insertGameWithPhoto } from './backups';
import { buildPlayer, insertPlay, savePlayer } from './records';
import { generateTestId, TEST_START_TIME, type TestContext } from './test-context';

/** Few nicknames and few distinct times, so that collisions and ties are frequent. */
const editArbitrary = fc.record({
  type: fc.constantFrom(
    'addPlay',
    'correct',
    'void',
    'addGame',
    'editGame',
    'addPlayer',
    'editPlayer',
  ),
  index: fc.nat(3),
  minutes: fc.integer({ min: 1, max: 4 }),
  nickname: fc.constantFrom('Bo', 'bo', 'Bo (2)', 'Ann', 'Éva'),
  active: fc.boolean(),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const editListArbitrary = fc.array(editArbitrary, { maxLength: 10, size: 'max' });
export const divergenceArbitrary = fc.tuple(editListArbitrary, editListArbitrary);

async function applyEdit(context: TestContext, { type, index, minutes, nickname, active }: Edit) {
  const { games, players, plays, revisions } = await getRecords(context);
  const game = games[index % games.length]!;
  const now = new Date(Date.parse(TEST_START_TIME) + minutes * 60_000);
  const updatedAt = now.toISOString();

  if (type === 'addPlay') {
    await insertPlay(context, game, players.slice(index % players.length));
  } else if (type === 'addGame' || type === 'editGame') {
    const id = type === 'addGame' ? generateTestId() : game.id;
    await insertGameWithPhoto(context, 'x'.repeat(minutes), {
      id,
      typicalMinutes: minutes,
      updatedAt,
    });
  } else if (type === 'addPlayer' || type === 'editPlayer') {
    const player = type === 'addPlayer' ? buildPlayer(nickname) : players[index % players.length]!;
    const others = players.filter((other) => other.active && other.id !== player.id);
    const takenKeys = new Set(others.map((other) => toIdentityKey(other.nickname)));
    await savePlayer(context, player, {
      nickname: findFreeNickname(nickname, takenKeys),
      active,
      updatedAt,
    });
  } else {
    const play = plays[index % plays.length]!;
    const previous = revisions.find(({ id }) => id === play.latestRevisionId)!;
    const id = generateTestId();
    const kind = play.status === 'voided' ? ('restore' as const) : type;
    const revision = {
      ...previous,
      id,
      kind,
      seq: previous.seq + 1,
      recordedAt: getTimestampAfter(previous.recordedAt, now),
      snapshot: kind === 'correct' ? { ...previous.snapshot, notes: id } : previous.snapshot,
    };
    await context.database
      .transaction()
      .execute((transaction) => appendRevisions(transaction, [play], [revision]));
  }
}

/** Two devices that started with one ledger, and were then edited independently. */
export async function createDivergedLedgers([firstEdits, secondEdits]: [Edit[], Edit[]]) {
  const first = await createFilledLedger(2);
  const second = await copyLedger(first);
  for (const edit of firstEdits) await applyEdit(first, edit);
  for (const edit of secondEdits) await applyEdit(second, edit);
  return { first, second };
}
