import { getPlayPage } from '@/services/plays/list-plays';
import { getDailyPlayCounts } from '@/services/statistics/get-daily-play-counts';
import { getGameStatistics } from '@/services/statistics/get-game-statistics';
import { getPlayerStatistics } from '@/services/statistics/get-player-statistics';
import { getSummary } from '@/services/statistics/get-summary';
import { findTonightGames } from '@/services/statistics/owned-games';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

const PLAY_DATA_SCAN = /^SCAN (plays|active_participants|participants|latest)\b/;

test.each([
  ['the 30-day summary', (context) => getSummary(context, '30')],
  ['game statistics', (context, game) => getGameStatistics(context, game)],
  ['player statistics', (context, _, player) => getPlayerStatistics(context, player.id)],
  ['daily play counts', (context) => getDailyPlayCounts(context, '2027-01-01', '2027-01-31')],
  ['Tonight', (context) => findTonightGames(context, { playerCount: 2, availableMinutes: 60 })],
  ['the plays of a player', (context, _, player) => getPlayPage(context, { playerId: player.id })],
  ['the plays of a game', (context, game) => getPlayPage(context, { gameId: game.id })],
])('no query of %s scans all plays', async (_, runQueries) => {
  const context = await createTestContext();
  const game = await insertGame(context);
  const players = await insertPlayers(context, 'Ann', 'Bo');
  await insertPlay(context, game, players);
  const selectRows = jest.spyOn(context.connection, 'selectRows');

  await runQueries(context, game, players[0]);

  const plans = await Promise.all(
    [...selectRows.mock.calls].map(([sql, parameters]) =>
      context.connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const steps = plans.flat().map(({ detail }) => detail);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH/));
  expect(steps).not.toContainEqual(expect.stringMatching(PLAY_DATA_SCAN));
});
