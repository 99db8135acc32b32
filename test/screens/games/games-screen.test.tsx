import { screen, waitFor } from '@testing-library/react-native';

import { getListedNames, openNewGameForm } from '@test/helpers/catalog-screens';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { fillField, openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext } from '@test/helpers/test-context';

function expectListedNames(expectedNames: string[]) {
  return waitFor(() => expect(getListedNames()).toEqual(expectedNames));
}

async function renderCatalog() {
  const context = await createTestContext();
  await insertGame(context, { name: '100% Orange', collectionStatus: 'wishlist' });
  const playedGame = await insertGame(context, { name: 'Flügelschlag' });
  await insertGame(context, { name: 'hack_it' });
  await insertPlay(context, playedGame, await insertPlayers(context, 'Ann'));
  await renderApp(context);
  await openTab('Games');
  return context;
}

test('acceptance 1: an added game is listed, and the empty Plays tab offers recording', async () => {
  await renderApp();
  await openNewGameForm();
  await fillField('Name', 'Azul');
  await fillField('Min players', '2');
  await fillField('Max players', '4');
  await fillField('Typical minutes', '60');
  await pressControl('Save');

  await expectListedNames(['Azul']);
  expect(screen.getByRole('button', { name: /^Azul, 2–4 players, 60 minutes/ })).toBeOnTheScreen();
  await openTab('Plays');
  expect(await screen.findByText('No plays yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record a play' })).toBeOnTheScreen();
});

test('the empty catalog links to the import screen', async () => {
  await renderApp();
  await openTab('Games');
  await pressControl(/^Import from/);
  expect(await screen.findByRole('heading', { name: /^Import/ })).toBeOnTheScreen();
});

test.each([
  ['flugel', 'Flügelschlag'],
  ['%', '100% Orange'],
  ['_', 'hack_it'],
])('searching for %s finds only %s', async (search, expectedName) => {
  await renderCatalog();
  await fillField('Search games', search);
  await expectListedNames([expectedName]);
});

test('a search without results offers to add that name', async () => {
  await renderCatalog();
  await fillField('Search games', 'Zendo');
  await pressControl('Add “Zendo”');
  await pressControl('Save');
  await expectListedNames(['Zendo']);
});

test('a game added under a status filter gets that status', async () => {
  await renderCatalog();
  await pressControl('Wishlist', 'radio');
  await expectListedNames(['100% Orange']);
  await pressControl('Add a game');
  await fillField('Name', 'Zendo');
  await pressControl('Save');
  await expectListedNames(['100% Orange', 'Zendo']);
});

test('the sort order and the grid are kept across a relaunch', async () => {
  const context = await renderCatalog();
  await pressControl('Show as grid');
  await pressControl(/^Sort by/);
  await pressControl('Play count', 'radio');
  await screen.unmount();

  await renderApp(context);
  await openTab('Games');
  await expectListedNames(['Flügelschlag', '100% Orange', 'hack_it']);
  expect(screen.getByRole('button', { name: 'Show as list' })).toBeOnTheScreen();
});
