import { screen, waitFor } from '@testing-library/react-native';

import { voidPlay } from '@/services/plays/revise-play';
import { createLedger } from '@test/helpers/plays';
import { insertGame, insertPlay } from '@test/helpers/records';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';

async function renderTwoPlays() {
  const { context, game, ann, bo } = await createLedger();
  await insertPlay(context, await insertGame(context, { name: 'Root' }), [bo], {
    playedAt: '2026-12-05T20:00:00+00:00',
  });
  await insertPlay(context, game, [ann]);
  await renderApp(context);
  await screen.findByText('December 2026');
}

test('an empty ledger offers to record a play and to add a game', async () => {
  await renderApp();
  expect(await screen.findByText('No plays yet')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add a game' })).toBeOnTheScreen();
});

test('a voided play is listed only after the toggle', async () => {
  const { context, game, ann } = await createLedger();
  await voidPlay(context, (await insertPlay(context, game, [ann])).playId, 'duplicate');
  await renderApp(context);
  await screen.findByText('No matching plays');
  await pressControl('Show voided', 'checkbox');
  expect(await screen.findByText('Azul')).toBeOnTheScreen();
});

test('a search narrows the list', async () => {
  await renderTwoPlays();
  await pressControl('Search');
  await fillField('Search plays', 'root');
  await waitFor(() => expect(screen.queryByText('Azul')).toBeNull());
  expect(screen.getByText('Root')).toBeOnTheScreen();
});

test('the player filter narrows the list', async () => {
  await renderTwoPlays();
  await pressControl('Player');
  await pressControl(/^Ann,/);
  await waitFor(() => expect(screen.queryByText('Root')).toBeNull());
  expect(screen.getByText('Azul')).toBeOnTheScreen();
});

test('the game filter narrows the list', async () => {
  await renderTwoPlays();
  await pressControl('Game');
  await pressControl(/^Azul,/);
  await screen.findByRole('button', { name: 'Remove filter: Azul' });
  await waitFor(() => expect(screen.queryByText('Root')).toBeNull());
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});
