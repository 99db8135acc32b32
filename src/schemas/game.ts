import * as z from 'zod';

import {
  createStoredTextSchema,
  idSchema,
  photoFileNameSchema,
  utcTimestampSchema,
} from './fields';
import { LIMITS } from './limits';

export const resultModeSchema = z.enum(['highest', 'lowest', 'coop', 'none']);
export type ResultMode = z.infer<typeof resultModeSchema>;

export const collectionStatusSchema = z.enum([
  'owned',
  'wishlist',
  'borrowed',
  'previously_owned',
  'archived',
]);
export type CollectionStatus = z.infer<typeof collectionStatusSchema>;

export const gameSchema = z
  .strictObject({
    id: idSchema,
    name: createStoredTextSchema(LIMITS.gameNameLength).min(1),
    minPlayers: z.int().min(1).max(LIMITS.gamePlayerCount),
    maxPlayers: z.int().min(1).max(LIMITS.gamePlayerCount),
    typicalMinutes: z.int().min(1).max(LIMITS.minutes),
    resultMode: resultModeSchema,
    collectionStatus: collectionStatusSchema,
    notes: createStoredTextSchema(LIMITS.gameNotesLength),
    photoPath: photoFileNameSchema.nullable(),
    createdAt: utcTimestampSchema,
    updatedAt: utcTimestampSchema,
  })
  .refine((game) => game.minPlayers <= game.maxPlayers, 'minPlayers exceeds maxPlayers');
export type Game = z.infer<typeof gameSchema>;
