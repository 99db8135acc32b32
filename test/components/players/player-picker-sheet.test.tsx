import { screen, waitFor } from '@testing-library/react-native';

import { upsertPlayers } from '@/repositories/player-records';
import { listPlayers } from '@/services/players/player-queries';
import { getListedNames } from '@test/helpers/catalog-screens';
import { createLedger } from '@test/helpers/plays';
import { buildPlayer, insertPlay } from '@test/helpers/records';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';

const SEARCH_LABEL = 'Search or add a player';

/** Jo is in the play. Ann and Bo are not, and Max is inactive. */
async function openPlayerPicker() {
  const { context, game, jo } = await createLedger();
  await upsertPlayers(context.database, [buildPlayer('Max', { active: false })]);
  await insertPlay(context, game, [jo]);
  await renderApp(context);
  await pressControl('Play again');
  await pressControl(/^(All|Add) players/);
  return context;
}

function findCheckedPlayer(nickname: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${nickname},`), checked: true });
}

test('active players are listed, the most recent first', async () => {
  await openPlayerPicker();
  await waitFor(() => expect(getListedNames('checkbox')).toEqual(['Jo', 'Ann', 'Bo']));
});

test('a player who is added in the sheet joins the play', async () => {
  await openPlayerPicker();
  await fillField(SEARCH_LABEL, 'Kit');
  await pressControl('Add “Kit”');
  expect(await findCheckedPlayer('Kit')).toBeOnTheScreen();
});

test('an existing nickname is not offered for adding', async () => {
  await openPlayerPicker();
  await fillField(SEARCH_LABEL, 'ANN');
  await waitFor(() => expect(getListedNames('checkbox')).toEqual(['Ann']));
  expect(screen.queryByRole('button', { name: 'Add “ANN”' })).toBeNull();
});

test('a nickname past the limit is refused inside the sheet', async () => {
  await openPlayerPicker();
  await fillField(SEARCH_LABEL, 'x'.repeat(41));
  await pressControl(/^Add “x/);
  expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

test('an inactive player who is searched for can be reactivated', async () => {
  const context = await openPlayerPicker();
  await fillField(SEARCH_LABEL, 'max');
  await pressControl(/^Max, Inactive/, 'checkbox');
  await findCheckedPlayer('Max');
  expect(await listPlayers(context, { search: 'max' })).toMatchObject([{ active: true }]);
});
