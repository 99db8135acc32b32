import { sql } from 'kysely';

import type { FileLocation } from '@/platform/file-storage';
import { gameSchema, type Game } from '@/schemas/game';
import { NEW_GAME_VALUES, toGameFormValues } from '@/schemas/game-form';
import { LIMITS } from '@/schemas/limits';
import { createGame, deleteGame, updateGame } from '@/services/games/game-commands';
import { writePickedPhoto } from '@test/helpers/files';
import { insertGame } from '@test/helpers/records';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

let context: TestContext;
let game: Game;
beforeEach(async () => {
  context = await createTestContext();
  game = await createGameWithPhoto(10);
});

async function createGameWithPhoto(byteCount: number) {
  const photo = await writePickedPhoto(context, byteCount);
  return createGame(context, { ...NEW_GAME_VALUES, name: 'Azul', photo });
}

function savePhoto(photo: FileLocation | null) {
  return updateGame(context, game.id, { ...toGameFormValues(game), photo });
}

async function listPhotoNames() {
  return (await context.files.listFiles('photos')).map(({ name }) => name);
}

test('a picked photo is stored under a file name that backups accept', async () => {
  expect(await listPhotoNames()).toEqual([gameSchema.parse(game).photoPath]);
});

test('a replacement gets a new file, and the old file is deleted', async () => {
  const { photoPath } = await savePhoto(await writePickedPhoto(context));
  expect(photoPath).not.toBe(game.photoPath);
  expect(await listPhotoNames()).toEqual([photoPath]);
});

test('editing another field keeps the photo', async () => {
  await updateGame(context, game.id, { ...toGameFormValues(game), name: 'Azul Duel' });
  expect(await listPhotoNames()).toEqual([game.photoPath]);
});

test('removing the photo deletes its file', async () => {
  await savePhoto(null);
  expect(await listPhotoNames()).toEqual([]);
});

test('deleting the game deletes its photo', async () => {
  await deleteGame(context, game.id);
  expect(await listPhotoNames()).toEqual([]);
});

test('a photo that another game shares is kept', async () => {
  await insertGame(context, { photoPath: game.photoPath });
  await deleteGame(context, game.id);
  expect(await listPhotoNames()).toEqual([game.photoPath]);
});

test('a failed write keeps the old photo, and a retry saves the picked one', async () => {
  const photo = await writePickedPhoto(context, 77);
  await sql`PRAGMA query_only = ON`.execute(context.database);
  await expect(savePhoto(photo)).rejects.toThrow('readonly');
  expect(await listPhotoNames()).toEqual([game.photoPath]);

  await sql`PRAGMA query_only = OFF`.execute(context.database);
  await savePhoto(photo);
  expect(await context.files.listFiles('photos')).toMatchObject([{ byteCount: 77 }]);
});

test('a picked file that has disappeared is refused', async () => {
  const photo: FileLocation = { directory: 'temporary', name: 'missing.jpg' };
  await expect(savePhoto(photo)).rejects.toThrow('missing.jpg does not exist');
});

describe('with 100 bytes left of the photo total', () => {
  beforeEach(() => {
    const storedPhotos = [{ name: game.photoPath!, byteCount: LIMITS.totalPhotoBytes - 100 }];
    jest.spyOn(context.files, 'listFiles').mockResolvedValue(storedPhotos);
  });

  test('a photo of 100 bytes is accepted', async () => {
    expect((await createGameWithPhoto(100)).photoPath).not.toBeNull();
  });

  test('a photo of 101 bytes is declined', async () => {
    await expect(createGameWithPhoto(101)).rejects.toMatchObject({
      userMessage: expect.stringContaining('160 MB'),
    });
  });

  test('the photo being replaced does not count', async () => {
    const { photoPath } = await savePhoto(await writePickedPhoto(context, 101));
    expect(photoPath).not.toBe(game.photoPath);
  });
});
