import type { PhotoPicker, PhotoPickResult, PhotoSource } from '@/platform/pickers';
import { GAME_DRAFT_SETTING, type GameDraft } from '@/schemas/game-form';

import type { ServiceContext } from '../service-context';
import { getSetting, saveSetting } from '../settings';
import { assertPhotoStorable } from './game-photos';

/** Stores `draft` for the duration of the pick, during which Android may destroy the activity. */
export async function pickGamePhoto(
  context: ServiceContext,
  photoPicker: PhotoPicker,
  source: PhotoSource,
  draft: GameDraft,
): Promise<PhotoPickResult> {
  await saveSetting(context, GAME_DRAFT_SETTING, draft);
  try {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') await assertPhotoStorable(context, draft.gameId, result.photo);
    return result;
  } finally {
    await saveSetting(context, GAME_DRAFT_SETTING, null);
  }
}

/** Returns, once, the draft of an interrupted pick, with the photo that the pick produced. */
export async function recoverGameDraft(
  context: ServiceContext,
  photoPicker: PhotoPicker,
): Promise<GameDraft | null> {
  const draft = await getSetting(context, GAME_DRAFT_SETTING);
  if (draft === null) return null;
  // A photo that cannot be read must not cost the typed values too.
  const pendingPhoto = await photoPicker.getPendingPhoto().catch(() => null);
  await saveSetting(context, GAME_DRAFT_SETTING, null);
  return { ...draft, values: { ...draft.values, photo: pendingPhoto ?? draft.values.photo } };
}
