import { NEW_GAME_VALUES } from '@/schemas/game-form';
import { pickGamePhoto, recoverGameDraft } from '@/services/games/game-draft';
import { writePickedPhoto } from '@test/helpers/files';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

const INVALID_DRAFT = { gameId: null, values: { ...NEW_GAME_VALUES, typicalMinutes: '' } };

let context: TestContext;
let photoPicker: { pickPhoto: jest.Mock; getPendingPhoto: jest.Mock };
beforeEach(async () => {
  context = await createTestContext();
  photoPicker = { pickPhoto: jest.fn(), getPendingPhoto: jest.fn().mockResolvedValue(null) };
});

/** Resolves once the picker is open. The pick never ends, as when the activity is destroyed. */
function interruptPick() {
  return new Promise((resolve) => {
    photoPicker.pickPhoto.mockImplementation(() => new Promise(() => resolve(undefined)));
    pickGamePhoto(context, photoPicker, 'camera', INVALID_DRAFT);
  });
}

test('an interrupted pick recovers the values as typed, with the pending photo', async () => {
  const photo = await writePickedPhoto(context);
  photoPicker.getPendingPhoto.mockResolvedValue(photo);
  await interruptPick();
  const draft = await recoverGameDraft(context, photoPicker);
  expect(draft?.values).toEqual({ ...INVALID_DRAFT.values, photo });
});

test('an unreadable pending photo does not lose the typed values', async () => {
  photoPicker.getPendingPhoto.mockRejectedValue(new Error('Decoding failed'));
  await interruptPick();
  expect(await recoverGameDraft(context, photoPicker)).toEqual(INVALID_DRAFT);
});

test('a draft is recovered once', async () => {
  await interruptPick();
  await recoverGameDraft(context, photoPicker);
  expect(await recoverGameDraft(context, photoPicker)).toBeNull();
});

test('a pick that ends leaves no draft', async () => {
  photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });
  await pickGamePhoto(context, photoPicker, 'library', INVALID_DRAFT);
  expect(await recoverGameDraft(context, photoPicker)).toBeNull();
});
