import { openDatabase } from '@/database/open-database';
import type { Database } from '@/database/tables';
import type { CorePlatform } from '@/platform/platform-services';

/** The first argument of every service. */
export interface ServiceContext extends CorePlatform {
  database: Database;
}

export async function createServiceContext(
  platform: CorePlatform,
  beforeCreate?: () => Promise<void>,
): Promise<ServiceContext> {
  return { ...platform, database: await openDatabase(platform.databaseFile, beforeCreate) };
}
