import type { FileLocation } from '@/platform/file-storage';
import type { ShareSheet } from '@/platform/share-sheet';
import { countPlaysCreatedAfter, countRows } from '@/repositories/record-counts';
import {
  EXTERNAL_BACKUP_SETTING,
  LEDGER_REPLACEMENT_SETTING,
  REMINDER_DISMISSAL_SETTING,
  type BackupHeader,
} from '@/schemas/backup';

import type { ServiceContext } from '../service-context';
import { getSetting, saveSetting } from '../settings';

const REMINDER_PLAY_COUNT = 25;

export interface BackupStatus {
  /** The creation time of the newest backup that was shared or saved outside the app. */
  externalBackupCreatedAt: string | null;
  unsavedPlayCount: number;
  isReminderDue: boolean;
}

interface BackupFile {
  location: FileLocation;
  header: BackupHeader | null;
}

export async function getBackupStatus(context: ServiceContext): Promise<BackupStatus> {
  const externalBackup = await getSetting(context, EXTERNAL_BACKUP_SETTING);
  const dismissedPlayCount = await getSetting(context, REMINDER_DISMISSAL_SETTING);
  let unsavedPlayCount = await countRows(context.database, 'plays');
  if (externalBackup) {
    // Merged and imported plays keep an earlier `createdAt`, so only the total reveals them.
    unsavedPlayCount = Math.max(
      unsavedPlayCount - externalBackup.playCount,
      await countPlaysCreatedAfter(context.database, externalBackup.createdAt),
    );
  }
  return {
    externalBackupCreatedAt: externalBackup?.createdAt ?? null,
    unsavedPlayCount,
    isReminderDue: unsavedPlayCount >= dismissedPlayCount + REMINDER_PLAY_COUNT,
  };
}

/** Hides the reminder until `REMINDER_PLAY_COUNT` more plays are unsaved. */
export async function dismissBackupReminder(context: ServiceContext): Promise<void> {
  const { unsavedPlayCount } = await getBackupStatus(context);
  await saveSetting(context, REMINDER_DISMISSAL_SETTING, unsavedPlayCount);
}

/** No earlier backup is known to hold the plays of a replaced ledger, so all count as unsaved. */
export async function resetBackupStatus(context: ServiceContext): Promise<void> {
  await saveSetting(context, LEDGER_REPLACEMENT_SETTING, context.getCurrentTime().toISOString());
  await saveSetting(context, EXTERNAL_BACKUP_SETTING, null);
  await saveSetting(context, REMINDER_DISMISSAL_SETTING, 0);
}

/** A `timestamp` in the future came from a wrong clock, and must not block later backups. */
function isPast(context: ServiceContext, timestamp: string): boolean {
  return timestamp <= context.getCurrentTime().toISOString();
}

/** Notes that the backup with `header` has left the app, unless a newer one already has. */
export async function recordExternalBackup(
  context: ServiceContext,
  { createdAt, counts }: BackupHeader,
): Promise<void> {
  const previousTime = (await getSetting(context, EXTERNAL_BACKUP_SETTING))?.createdAt;
  if (previousTime && createdAt < previousTime && isPast(context, previousTime)) return;
  await saveSetting(context, EXTERNAL_BACKUP_SETTING, { createdAt, playCount: counts.plays });
  await saveSetting(context, REMINDER_DISMISSAL_SETTING, 0);
}

/** Like `recordExternalBackup`, but ignores a backup from before the ledger was replaced. */
async function recordStoredBackup(context: ServiceContext, header: BackupHeader): Promise<void> {
  const replacedAt = await getSetting(context, LEDGER_REPLACEMENT_SETTING);
  if (replacedAt && header.createdAt <= replacedAt && isPast(context, replacedAt)) return;
  await recordExternalBackup(context, header);
}

/** The share sheet does not report cancellation, so opening it counts as sharing. */
export async function shareBackup(
  context: ServiceContext,
  shareSheet: ShareSheet,
  { location, header }: BackupFile,
): Promise<void> {
  await shareSheet.shareFile(location, 'application/json');
  if (header) await recordStoredBackup(context, header);
}

export async function saveBackupToDirectory(
  context: ServiceContext,
  saveToDirectory: NonNullable<ShareSheet['saveToDirectory']>,
  { location, header }: BackupFile,
): Promise<'saved' | 'cancelled'> {
  const outcome = await saveToDirectory(location);
  if (outcome === 'saved' && header) await recordStoredBackup(context, header);
  return outcome;
}
