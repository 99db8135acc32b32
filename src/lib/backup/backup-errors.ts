import { AppError } from '@/lib/errors';
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from '@/schemas/backup';

/** The file itself cannot be restored, so a retry would fail in the same way. */
export class RefusedBackupError extends AppError {}

export class DamagedBackupError extends RefusedBackupError {
  constructor(defect: string, cause?: unknown) {
    super(`Invalid backup: ${defect}`, {
      userMessage: 'Backup is damaged or not from this app.',
      cause,
    });
  }
}

export class NewerBackupError extends RefusedBackupError {
  constructor(version: number) {
    super(`Backup version ${version} exceeds BACKUP_VERSION ${BACKUP_VERSION}`, {
      userMessage: 'This backup needs a newer Boxlid. Update the app, then try again.',
    });
  }
}

export class OversizedBackupError extends RefusedBackupError {
  constructor(byteCount: number) {
    super(`Backup byteCount ${byteCount} exceeds MAX_BACKUP_BYTES ${MAX_BACKUP_BYTES}`, {
      userMessage: `A backup can’t be larger than ${MAX_BACKUP_BYTES / 1_000_000} MB.`,
    });
  }
}
