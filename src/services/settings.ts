import { selectSetting, upsertSetting } from '@/repositories/settings';
import type { Setting } from '@/schemas/setting';

import type { ServiceContext } from './service-context';

/** Returns `setting.defaultValue` if the stored value is absent or does not match the schema. */
export async function getSetting<Value>(
  { database }: ServiceContext,
  setting: Setting<Value>,
): Promise<Value> {
  const result = setting.schema.safeParse(await selectSetting(database, setting.key));
  return result.success ? result.data : setting.defaultValue;
}

export function saveSetting<Value>(
  { database }: ServiceContext,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  return upsertSetting(database, setting.key, value);
}
