import { screen, waitFor } from '@testing-library/react-native';

import { NEW_GAME_VALUES } from '@/schemas/game-form';
import { createGame } from '@/services/games/game-commands';
import { getGame, listGames } from '@/services/games/game-queries';
import { openEditor, openNewGameForm } from '@test/helpers/catalog-screens';
import { writePickedPhoto } from '@test/helpers/files';
import { fillField, pressControl, renderApp } from '@test/helpers/render-app';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

let context: TestContext;
let photoPicker: { pickPhoto: jest.Mock; getPendingPhoto: jest.Mock };
beforeEach(async () => {
  context = await createTestContext();
  photoPicker = {
    pickPhoto: jest.fn(async () => ({ status: 'picked', photo: await writePickedPhoto(context) })),
    getPendingPhoto: jest.fn(() => writePickedPhoto(context)),
  };
});

async function editGameWithPhoto() {
  const photo = await writePickedPhoto(context);
  const game = await createGame(context, { ...NEW_GAME_VALUES, name: 'Azul', photo });
  await renderApp(context, { photoPicker });
  await openEditor('Games', 'Azul');
  return game;
}

async function saveNewGame() {
  await pressControl('Save');
  await screen.findByText('Azul added');
  return (await listGames(context)).games[0];
}

test('a chosen photo is saved with the game', async () => {
  await renderApp(context, { photoPicker });
  await openNewGameForm();
  await fillField('Name', 'Azul');
  await pressControl('Choose photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  const { photoPath } = await saveNewGame();
  expect(await context.files.listFiles('photos')).toMatchObject([{ name: photoPath }]);
});

test('discarding the form keeps the old photo', async () => {
  const game = await editGameWithPhoto();
  await pressControl('Take photo');
  await pressControl('Remove photo');
  await pressControl('Close');
  await pressControl('Discard');
  await screen.findByRole('button', { name: 'Edit game' });
  expect(await getGame(context, game.id)).toEqual(game);
  expect(await context.files.listFiles('photos')).toMatchObject([{ name: game.photoPath }]);
});

test('a removed photo is gone after saving', async () => {
  const game = await editGameWithPhoto();
  await pressControl('Remove photo');
  await pressControl('Save');
  await screen.findByText('Azul saved');
  expect(await getGame(context, game.id)).toMatchObject({ photoPath: null });
});

test('a denied camera links to Settings, and the form still saves', async () => {
  photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  const { platform } = await renderApp(context, { photoPicker });
  await openNewGameForm();
  await fillField('Name', 'Azul');
  await pressControl('Take photo');
  await pressControl('Open Settings');
  expect(platform.openSettings).toHaveBeenCalledTimes(1);
  expect(await saveNewGame()).toMatchObject({ photoPath: null });
});

test('a photo past the total limit is declined when it is picked', async () => {
  await renderApp(context, { photoPicker });
  await openNewGameForm();
  jest.spyOn(context.files, 'getByteCount').mockResolvedValue(160_000_001);
  await pressControl('Choose photo');
  expect(await screen.findByText(/more than 160 MB/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});

test('the form and the photo return after the activity is destroyed during a pick', async () => {
  photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  await renderApp(context, { photoPicker });
  await openNewGameForm();
  await fillField('Name', 'Azul');
  await pressControl('Take photo');
  await waitFor(() => expect(photoPicker.pickPhoto).toHaveBeenCalled());
  await screen.unmount();

  await renderApp(context, { photoPicker });
  expect(await saveNewGame()).toMatchObject({ name: 'Azul', photoPath: expect.any(String) });
});
