import { screen, waitFor } from '@testing-library/react-native';

import { upsertPlayers } from '@/repositories/player-records';
import { getPlayer } from '@/services/players/player-queries';
import { getListedNames, openEditor } from '@test/helpers/catalog-screens';
import { buildPlayer, insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { fillField, openTab, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

test('the first player is added from the empty state', async () => {
  await renderApp(context);
  await openTab('Players');
  await pressControl('Add your first player');
  await fillField('Nickname', ' Éva ');
  await pressControl('Save');
  await waitFor(() => expect(getListedNames()).toEqual(['Éva']));
});

test('a taken nickname is refused under its field', async () => {
  await insertPlayers(context, 'Éva');
  await renderApp(context);
  await openTab('Players');
  await pressControl('Add a player');
  await fillField('Nickname', 'ÉVA');
  await pressControl('Save');
  expect(await screen.findByText(/already have a player called Éva/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('ÉVA');
});

test('deleting a player with plays is refused, and Deactivate is offered', async () => {
  const [player] = await insertPlayers(context, 'Bo');
  await insertPlay(context, await insertGame(context), [player]);
  await renderApp(context);
  await openEditor('Players', 'Bo');
  await pressControl('Delete player');
  await pressControl('Deactivate');
  await screen.findByText('Bo deactivated');
  expect(await getPlayer(context, player.id)).toMatchObject({ active: false });
});

test('deleting a player without plays returns to the list', async () => {
  await insertPlayers(context, 'Ann', 'Bo');
  await renderApp(context);
  await openEditor('Players', 'Bo');
  await pressControl('Delete player');
  await pressControl('Delete');
  await waitFor(() => expect(getListedNames()).toEqual(['Ann']));
});

test('a player whose nickname was taken is reactivated under a new one', async () => {
  const inactivePlayer = buildPlayer('Bo', { active: false });
  await upsertPlayers(context.database, [inactivePlayer, buildPlayer('BO')]);
  await renderApp(context);
  await openEditor('Players', 'Bo');
  await pressControl(/^Active/, 'switch');
  await pressControl('Save');
  await screen.findByText(/already have a player called BO/);

  await fillField('Nickname', 'Bob');
  await pressControl('Save');
  await screen.findByText('Bob reactivated');
  expect(await getPlayer(context, inactivePlayer.id)).toMatchObject({ active: true });
});
