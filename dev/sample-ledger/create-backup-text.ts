import type { LedgerRecords } from '@/schemas/ledger';
import { createBackup } from '@/services/backups/stored-backups';
import { createServiceContext } from '@/services/service-context';

import { createNodePlatform } from '../stand-ins/node-platform';
import { insertLedger } from './insert-ledger';

/** Returns the backup file that another device with `records` would write. */
export async function createBackupText(records: LedgerRecords): Promise<string> {
  const context = await createServiceContext(createNodePlatform());
  await insertLedger(context, records);
  const { location } = await createBackup(context);
  await context.database.destroy();
  return Buffer.from(await context.files.readBase64(location), 'base64').toString();
}
