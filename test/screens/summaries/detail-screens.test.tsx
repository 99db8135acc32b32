import { screen } from '@testing-library/react-native';

import { createLedger } from '@test/helpers/plays';
import { insertPlay, insertPlayers } from '@test/helpers/records';
import { pressControl, renderApp } from '@test/helpers/render-app';

async function openFromSummaries(context, rowName) {
  await renderApp(context);
  await pressControl('Summaries');
  await pressControl(rowName);
}

async function expectLabels(labels) {
  for (const label of labels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

test('Game Detail shows the score figures of a lowest-score game', async () => {
  const { context, game, ann, bo } = await createLedger({ resultMode: 'lowest' });
  await insertPlay(context, game, [ann, bo], { scores: [4, -3], durationMinutes: 30 });
  await insertPlay(context, game, [ann, bo], { scores: [2, 7], durationMinutes: 0 });
  await openFromSummaries(context, /^Azul,/);
  await expectLabels(['Best score: -3', 'Average: 2.5', 'Average duration: 30 min']);
  expect(screen.getByText('Best score by Bo')).toBeOnTheScreen();
});

test('Game Detail shows the team record of a cooperative game', async () => {
  const { context, game, players } = await createLedger({ resultMode: 'coop' });
  await insertPlay(context, game, players, { coopOutcome: 'won' });
  await insertPlay(context, game, players, { coopOutcome: 'lost' });
  await openFromSummaries(context, /^Azul,/);
  await expectLabels(['Players: 3', 'Cooperative win rate: 50%. 1 of 2 plays won']);
  expect(screen.queryByText('Who wins')).toBeNull();
});

test('Player Detail shows wins, the streak and head to head', async () => {
  const { context, game, ann, bo } = await createLedger();
  for (const annScore of [9, 9, 1, 5]) {
    await insertPlay(context, game, [ann, bo], { scores: [annScore, 5] });
  }
  await openFromSummaries(context, /^Ann,/);
  await expectLabels([
    'Win rate: 75%',
    /^Longest winning streak: 2\./,
    'Against Bo, 2 wins and 1 loss',
  ]);
});

test('a chart shows further rows on request', async () => {
  const { context, game, players } = await createLedger();
  await insertPlay(context, game, [...players, ...(await insertPlayers(context, 'X', 'Y', 'Z'))]);
  await openFromSummaries(context, 'Show 1 more');
  expect(screen.getByLabelText('Z, 0 wins in 1 play')).toBeOnTheScreen();
});
