import { fireEvent, screen } from '@testing-library/react-native';

import { countGames, getGame, listGames } from '@/services/games/game-queries';
import { openEditor, openNewGameForm } from '@test/helpers/catalog-screens';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext } from '@test/helpers/test-context';

async function renderGameEditor({ hasPlay = false } = {}) {
  const context = await createTestContext();
  const game = await insertGame(context, { name: 'Azul' });
  if (hasPlay) await insertPlay(context, game, await insertPlayers(context, 'Ann'));
  await renderApp(context);
  await openEditor('Games', 'Azul');
  return { context, game };
}

test('acceptance 12: deleting a game with plays is refused, and Archive is offered', async () => {
  const { context, game } = await renderGameEditor({ hasPlay: true });
  await pressControl('Delete game');
  expect(await screen.findByText('Azul can’t be deleted')).toBeOnTheScreen();
  await pressControl('Archive');
  await screen.findByText('Azul archived');
  expect(await getGame(context, game.id)).toMatchObject({ collectionStatus: 'archived' });
});

test('deleting a game without plays asks first and returns to the list', async () => {
  await renderGameEditor();
  await pressControl('Delete game');
  await pressControl('Delete');
  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
});

test('every field is saved', async () => {
  const { context, game } = await renderGameEditor();
  await fillField('Name', 'Hanabi');
  await pressControl('Decrease min players');
  await pressControl('Increase max players');
  await pressControl('Decrease typical minutes');
  await pressControl('Cooperative', 'radio');
  await pressControl('Borrowed', 'radio');
  await fillField('Notes', 'From Jo');
  await pressControl('Save');
  await screen.findByText('Hanabi saved');
  expect(await getGame(context, game.id)).toMatchObject({
    name: 'Hanabi',
    minPlayers: 1,
    maxPlayers: 5,
    typicalMinutes: 45,
    resultMode: 'coop',
    collectionStatus: 'borrowed',
    notes: 'From Jo',
  });
});

test('invalid fields show their errors, and nothing is saved', async () => {
  const { context } = await renderApp();
  await openNewGameForm();
  await fillField('Min players', '5');
  await pressControl('Save');
  expect(await screen.findByText('Enter the game’s name.')).toBeOnTheScreen();
  expect(screen.getByText('The maximum can’t be below the minimum.')).toBeOnTheScreen();
  expect(await countGames(context)).toBe(0);
});

test('a double tap on Save adds one game', async () => {
  const { context } = await renderApp();
  await openNewGameForm();
  await fillField('Name', 'Azul');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await screen.findByText('Azul added');
  expect(await countGames(context)).toBe(1);
});

test('a failed write shows an error and keeps the input for a retry', async () => {
  const { context } = await renderApp();
  await openNewGameForm();
  await fillField('Name', 'Azul');
  jest
    .spyOn(context.connection, 'runStatement')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await pressControl('Save');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();

  await pressControl('Save');
  await screen.findByText('Azul added');
  expect((await listGames(context)).games).toMatchObject([{ name: 'Azul' }]);
});

test('closing a changed form asks first, and keeps the input if the user stays', async () => {
  await renderGameEditor();
  await fillField('Name', 'Azul Duel');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Azul Duel');
});
