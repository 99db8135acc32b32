import fc from 'fast-check';

import { resultModeSchema } from '@/schemas/game';
import { toGameFormValues } from '@/schemas/game-form';
import { summaryPeriodSchema } from '@/schemas/statistics';
import { updateGame } from '@/services/games/game-commands';
import { updatePlayer } from '@/services/players/player-commands';
import { getPlayHistory } from '@/services/plays/get-play-history';
import { recordPlay } from '@/services/plays/record-play';
import { correctPlay, restorePlay, voidPlay } from '@/services/plays/revise-play';
import { getDailyPlayCounts } from '@/services/statistics/get-daily-play-counts';
import { getGameStatistics } from '@/services/statistics/get-game-statistics';
import { getPlayerStatistics } from '@/services/statistics/get-player-statistics';
import { getSummary } from '@/services/statistics/get-summary';
import { listUnplayedGames } from '@/services/statistics/owned-games';
import { buildSnapshot, insertGame, insertPlayers } from '@test/helpers/records';
import * as reference from '@test/helpers/reference-statistics';
import { createTestContext, TEST_START_TIME } from '@test/helpers/test-context';

const DAY_MS = 86_400_000;
const NOW_MS = Date.parse(TEST_START_TIME);

// Few distinct values, so that equal timestamps, tied scores and window edges are frequent.
const playArbitrary = fc.record({
  gameIndex: fc.nat(3),
  playerIndexes: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 1 }),
  resultMode: fc.option(fc.constantFrom(...resultModeSchema.options), { freq: 2 }),
  scores: fc.array(fc.constantFrom(-3, 0, 10, 12.5), { minLength: 4, maxLength: 4 }),
  daysAgo: fc.constantFrom(-1, 0, 7, 8, 30, 31, 90, 400),
  utcOffset: fc.constantFrom('+00:00', '+13:00', '-08:00'),
  durationMinutes: fc.constantFrom(0, 20, 95),
});

const commandArbitrary = fc.record({
  kind: fc.constantFrom('record', 'record', 'record', 'correct', 'toggleVoid', 'rename'),
  targetIndex: fc.nat(100),
  play: playArbitrary,
});

function buildInput({ games, players }, play, notes) {
  const game = games[play.gameIndex];
  const resultMode = play.resultMode ?? game.resultMode;
  const scores = play.scores.slice(0, play.playerIndexes.length);
  const wallClockTime = new Date(NOW_MS - play.daysAgo * DAY_MS).toISOString().slice(0, 19);
  const { gameNameAtPlay: _, ...input } = buildSnapshot(
    game,
    play.playerIndexes.map((index) => players[index]),
    {
      resultMode,
      scores,
      notes,
      playedAt: wallClockTime + play.utcOffset,
      durationMinutes: play.durationMinutes,
      coopOutcome: resultMode === 'coop' ? (scores[0] > 0 ? 'won' : 'lost') : null,
    },
  );
  if (resultMode === 'none') {
    input.participants.forEach((entry, index) => (entry.isWinner = scores[index] > 0));
  }
  return input;
}

async function applyCommand(context, ledger, { kind, targetIndex, play }, step) {
  const input = buildInput(ledger, play, `Step ${step}`);
  const target = ledger.plays[targetIndex % ledger.plays.length];
  if (kind === 'rename') {
    const index = targetIndex % 4;
    const game = ledger.games[index];
    const gameValues = { ...toGameFormValues(game), name: `Game ${step}` };
    const playerValues = { nickname: `Player ${step}`, notes: '', active: true };
    ledger.games[index] = await updateGame(context, game.id, gameValues);
    ledger.players[index] = await updatePlayer(context, ledger.players[index].id, playerValues);
  } else if (kind === 'record' || !target) {
    ledger.plays.push(await getPlayHistory(context, await recordPlay(context, input)));
  } else {
    if (target.status === 'voided') await restorePlay(context, target.id);
    else if (kind === 'toggleVoid') await voidPlay(context, target.id, 'Reason');
    else await correctPlay(context, target.id, input, 'Reason');
    Object.assign(target, await getPlayHistory(context, target.id));
  }
}

async function expectReferenceFigures(context, ledger) {
  for (const period of summaryPeriodSchema.options) {
    const startMs = period === 'all' ? -Infinity : NOW_MS - Number(period) * DAY_MS;
    expect(await getSummary(context, period)).toMatchObject(
      reference.computeSummary(ledger, startMs),
    );
  }
  const unplayedIds = (await listUnplayedGames(context)).map(({ id }) => id);
  for (const game of ledger.games) {
    const expected = reference.computeGameStatistics(ledger, game);
    expect(await getGameStatistics(context, game)).toEqual(expected);
    expect(unplayedIds.includes(game.id)).toBe(expected.playCount === 0);
  }
  for (const { id } of ledger.players) {
    expect(await getPlayerStatistics(context, id)).toEqual(
      reference.computePlayerStatistics(ledger, id),
    );
  }
  expect(await getDailyPlayCounts(context, '2025-01-01', '2027-12-31')).toEqual(
    reference.computeDailyPlayCounts(ledger),
  );
}

test('every figure equals the reference after any sequence of writes', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' });
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const context = await createTestContext();
      const players = await insertPlayers(context, 'Zoe', 'Ann', 'Éva', 'bo');
      const ledger: reference.ReferenceLedger = { games: [], players, plays: [] };
      for (const resultMode of resultModeSchema.options) {
        ledger.games.push(await insertGame(context, { name: resultMode, resultMode }));
      }
      for (const [step, command] of commands.entries()) {
        context.setCurrentTime(NOW_MS - (step % 3));
        await applyCommand(context, ledger, command, step);
      }
      context.setCurrentTime(NOW_MS);
      await expectReferenceFigures(context, ledger);
      await context.database.destroy();
    }),
    { seed: 3, numRuns: 30 },
  );
});
