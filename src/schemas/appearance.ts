import * as z from 'zod';

import type { Setting } from './setting';

const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

export const APPEARANCE_SETTING: Setting<Appearance> = {
  key: 'appearance',
  schema: appearanceSchema,
  defaultValue: 'system',
};
