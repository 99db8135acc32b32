import { applyEdit } from '@/lib/apply-edit';
import { AppError } from '@/lib/errors';
import { parseInput } from '@/lib/parse-input';
import { deleteGameRow } from '@/repositories/game-catalog';
import { upsertGames } from '@/repositories/game-records';
import type { Game } from '@/schemas/game';
import { gameFormSchema, type GameFormValues } from '@/schemas/game-form';

import { requestPhotoCleanup } from '../photo-cleanup';
import type { ServiceContext } from '../service-context';
import { deletePhotoIfUnreferenced, writeWithPhoto } from './game-photos';
import { canDeleteGame, getGame } from './game-queries';

export async function createGame(context: ServiceContext, values: GameFormValues): Promise<Game> {
  const { photo, ...fields } = parseInput(gameFormSchema, values);
  const createdAt = context.getCurrentTime().toISOString();
  return writeWithPhoto(context, null, photo, async (photoPath) => {
    const game = {
      id: context.generateId(),
      ...fields,
      photoPath,
      createdAt,
      updatedAt: createdAt,
    };
    await upsertGames(context.database, [game]);
    return game;
  });
}

/** Also archives a game, through `values.collectionStatus`. */
export async function updateGame(
  context: ServiceContext,
  gameId: string,
  values: GameFormValues,
): Promise<Game> {
  const { photo, ...fields } = parseInput(gameFormSchema, values);
  const previousGame = await getGame(context, gameId);
  if (previousGame.photoPath !== null) await requestPhotoCleanup(context.files);
  const updatedGame = await writeWithPhoto(context, gameId, photo, async (photoPath) => {
    const game = applyEdit(previousGame, { ...fields, photoPath }, context.getCurrentTime());
    await upsertGames(context.database, [game]);
    return game;
  });
  await deletePhotoIfUnreferenced(context, previousGame.photoPath);
  return updatedGame;
}

export async function deleteGame(context: ServiceContext, gameId: string): Promise<void> {
  const game = await getGame(context, gameId);
  if (!(await canDeleteGame(context, gameId))) {
    throw new AppError(`Game ${gameId} is referenced by a revision`, {
      userMessage: 'This game is part of your play history. Archive it instead.',
    });
  }
  if (game.photoPath !== null) await requestPhotoCleanup(context.files);
  await deleteGameRow(context.database, gameId);
  await deletePhotoIfUnreferenced(context, game.photoPath);
}
