/** An expected failure. `message` is for developers and `userMessage` is for the screen. */
export class AppError extends Error {
  readonly userMessage: string;
  /** The form field that shows `userMessage`, if one field caused the failure. */
  readonly fieldName: string | undefined;

  constructor(
    message: string,
    details: { userMessage: string; fieldName?: string; cause?: unknown },
  ) {
    super(message, { cause: details.cause });
    this.name = 'AppError';
    this.userMessage = details.userMessage;
    this.fieldName = details.fieldName;
  }
}

/** Neither expo-sqlite nor expo-file-system has an error code for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|not enough space|out of space|ENOSPC/i;

export function getUserMessage(error: unknown): string {
  if (error instanceof AppError) return error.userMessage;
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'Your device is out of storage. Free some space, then try again.';
  }
  return 'Something went wrong. Please try again.';
}
