import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listGames } from '@/services/games/game-queries';
import { getListedNames } from '@test/helpers/catalog-screens';
import { createLedger } from '@test/helpers/plays';
import { insertGame, insertPlay } from '@test/helpers/records';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';

async function openGamePicker() {
  const { context, players } = await createLedger({ name: 'Azul' });
  await insertPlay(context, await insertGame(context, { name: 'Wingspan' }), players);
  await renderApp(context);
  await pressControl('Record a play');
  await pressControl('Find or add a game');
  return context;
}

test('the most recently played game comes first', async () => {
  await openGamePicker();
  await waitFor(() => expect(getListedNames()).toEqual(['Wingspan', 'Azul']));
});

test('a game that is added in the sheet becomes the game of the play', async () => {
  const context = await openGamePicker();
  await fillField('Search games', 'Hanabi');
  await pressControl('Add “Hanabi”');
  await pressControl('Cooperative', 'radio');
  await pressControl('Add game');

  expect(await screen.findByText('Hanabi')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add game' })).toBeNull();
  const { games } = await listGames(context, { search: 'Hanabi' });
  expect(games).toMatchObject([{ resultMode: 'coop' }]);
});

test("Android's back button asks before it discards a new game", async () => {
  await openGamePicker();
  await pressControl('New game');
  await fillField('Name', 'Hanabi');
  await fireEvent(screen.getByLabelText('New game'), 'requestClose');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hanabi');
});
