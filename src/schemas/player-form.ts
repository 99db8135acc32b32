import * as z from 'zod';

import { createTextInputSchema } from './fields';
import { LIMITS } from './limits';

export const playerFormSchema = z.object({
  nickname: createTextInputSchema(LIMITS.nicknameLength, 'Enter a nickname.'),
  notes: createTextInputSchema(LIMITS.playerNotesLength),
  active: z.boolean(),
});
export type PlayerFormValues = z.input<typeof playerFormSchema>;

export const NEW_PLAYER_VALUES: PlayerFormValues = { nickname: '', notes: '', active: true };
