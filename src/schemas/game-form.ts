import * as z from 'zod';

import { STORAGE_DIRECTORIES } from '@/platform/file-storage';

import { createCountInputSchema, createTextInputSchema, idSchema } from './fields';
import { collectionStatusSchema, resultModeSchema, type Game } from './game';
import { LIMITS } from './limits';
import type { Setting } from './setting';

/** In `photos` if it is the game's saved photo, and in `temporary` if it was just picked. */
const photoLocationSchema = z.object({ directory: z.enum(STORAGE_DIRECTORIES), name: z.string() });

const gameFieldsSchema = z.object({
  name: createTextInputSchema(LIMITS.gameNameLength, 'Enter the game’s name.'),
  minPlayers: createCountInputSchema(LIMITS.gamePlayerCount),
  maxPlayers: createCountInputSchema(LIMITS.gamePlayerCount),
  typicalMinutes: createCountInputSchema(LIMITS.minutes),
  resultMode: resultModeSchema,
  collectionStatus: collectionStatusSchema,
  notes: createTextInputSchema(LIMITS.gameNotesLength),
  photo: photoLocationSchema.nullable(),
});

export const gameFormSchema = gameFieldsSchema.refine(
  ({ minPlayers, maxPlayers }) => minPlayers <= maxPlayers,
  { path: ['maxPlayers'], message: 'The maximum can’t be below the minimum.' },
);
export type GameFormValues = z.input<typeof gameFormSchema>;

export const NEW_GAME_VALUES: GameFormValues = {
  name: '',
  minPlayers: '2',
  maxPlayers: '4',
  typicalMinutes: '60',
  resultMode: 'highest',
  collectionStatus: 'owned',
  notes: '',
  photo: null,
};

export function toGameFormValues(game: Game): GameFormValues {
  return {
    name: game.name,
    minPlayers: String(game.minPlayers),
    maxPlayers: String(game.maxPlayers),
    typicalMinutes: String(game.typicalMinutes),
    resultMode: game.resultMode,
    collectionStatus: game.collectionStatus,
    notes: game.notes,
    photo: game.photoPath === null ? null : { directory: 'photos', name: game.photoPath },
  };
}

/** The form as typed, which may be invalid. `gameId` is null for a new game. */
const gameDraftSchema = z.object({
  gameId: idSchema.nullable(),
  values: gameFieldsSchema.extend({
    name: z.string(),
    minPlayers: z.string(),
    maxPlayers: z.string(),
    typicalMinutes: z.string(),
    notes: z.string(),
  }),
});
export type GameDraft = z.infer<typeof gameDraftSchema>;

/** Has a value only while the camera or the photo library covers the form. */
export const GAME_DRAFT_SETTING: Setting<GameDraft | null> = {
  key: 'gameDraft',
  schema: gameDraftSchema.nullable(),
  defaultValue: null,
};
