import { deleteDatabaseAsync } from 'expo-sqlite';
import { sql } from 'kysely';

import { DATABASE_NAME } from '@/platform/expo/database-file';
import type { CorePlatform } from '@/platform/platform-services';
import { createServiceContext } from '@/services/service-context';

import { createSampleLedger } from '../../sample-ledger/create-sample-ledger';
import { generateSizedLedger } from '../../sample-ledger/generate-sized-ledger';
import { insertLedger } from '../../sample-ledger/insert-ledger';
import type { BrowserFileStorage } from './browser-file-storage';
import type { PreviewOptions } from './preview-options';

const PREPARED_KEY = 'boxlid-ledger-prepared';

/** Browser file access is slow. With these, each page is written once, and no journal is. */
const BULK_LOAD_PRAGMAS = ['cache_size = -262144', 'journal_mode = OFF', 'temp_store = MEMORY'];

function removeLedgerParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete('ledger');
  window.history.replaceState(null, '', url);
}

/** Resets the device to `ledger`. Without one, only the first visit resets, to the sample. */
export async function prepareLedger(
  platform: CorePlatform & { files: BrowserFileStorage },
  { ledger: requestedLedger, seed }: PreviewOptions,
): Promise<void> {
  if (!requestedLedger && localStorage.getItem(PREPARED_KEY)) return;
  const ledger = requestedLedger ?? 'sample';
  localStorage.removeItem(PREPARED_KEY);
  await platform.files.deleteAllFiles();
  await deleteDatabaseAsync(DATABASE_NAME);

  // The schema must exist even when the ledger is empty, or `storage=full` could not launch.
  const context = await createServiceContext(platform);
  if (ledger !== 'empty') {
    const now = context.getCurrentTime();
    const records =
      ledger === 'sample' ? createSampleLedger(now) : generateSizedLedger(ledger, seed, now);
    for (const pragma of BULK_LOAD_PRAGMAS)
      await sql.raw(`PRAGMA ${pragma}`).execute(context.database);
    await insertLedger(context, records);
  }
  await context.database.destroy();

  localStorage.setItem(PREPARED_KEY, 'true');
  removeLedgerParameter();
}
