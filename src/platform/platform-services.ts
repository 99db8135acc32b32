import type { Day } from 'date-fns';
import type { ComponentType } from 'react';

import type { Diagnostics } from '@/schemas/feedback';

import type { FeedbackSender } from './feedback-sender';
import type { FileStorage } from './file-storage';
import type { DateTimePickerProps, FilePicker, PhotoPicker } from './pickers';
import type { ShareSheet } from './share-sheet';
import type { DatabaseFile } from './sql-connection';

/** What the services layer needs from a platform. It also exists in Node. */
export interface CorePlatform {
  databaseFile: DatabaseFile;
  files: FileStorage;
  appVersion: string;
  /** Returns lower-case hex. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Returns a lower-case UUID. */
  generateId(): string;
  getCurrentTime(): Date;
}

/** Everything that an entry point passes to the app. */
export interface PlatformServices extends CorePlatform {
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  feedbackSender: FeedbackSender;
  /** Opens when it is mounted, and calls exactly one of its callbacks. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getDiagnostics(): Diagnostics;
  uses24HourClock(): boolean;
  /** Returns 0 for Sunday, 1 for Monday, and so on. */
  getFirstWeekday(): Day;
  openSettings(): Promise<void>;
  playSaveHaptic(): void;
}
