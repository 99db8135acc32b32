import * as z from 'zod';

import { createStoredTextSchema, idSchema, utcTimestampSchema } from './fields';
import { LIMITS } from './limits';

export const playerSchema = z.strictObject({
  id: idSchema,
  nickname: createStoredTextSchema(LIMITS.nicknameLength).min(1),
  notes: createStoredTextSchema(LIMITS.playerNotesLength),
  active: z.boolean(),
  createdAt: utcTimestampSchema,
  updatedAt: utcTimestampSchema,
});
export type Player = z.infer<typeof playerSchema>;
