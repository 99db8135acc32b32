import { createExpoPlatform } from '@/platform/expo/expo-platform';
import type { PlatformServices } from '@/platform/platform-services';
import type { FeedbackRequest } from '@/schemas/feedback';

import { createFakeFeedbackSender } from '../fake-feedback-sender';
import { createFullStorage } from '../full-storage';
import { createBrowserDatabaseFile } from './browser-database-file';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { createBrowserFileStorage } from './browser-file-storage';
import { createBrowserFilePicker, createBrowserPhotoPicker } from './browser-pickers';
import { createBrowserShareSheet } from './browser-share-sheet';
import { prepareLedger } from './prepare-ledger';
import { parsePreviewOptions } from './preview-options';

declare global {
  interface Window {
    /** What the fake sender recorded, for the console and for end-to-end tests. */
    feedbackRequestBodies: FeedbackRequest[];
  }
}

/** Replaces the Expo implementations that have no browser support, as the query string selects. */
export async function createBrowserPlatform(): Promise<PlatformServices> {
  const options = parsePreviewOptions(window.location.search);
  const files = await createBrowserFileStorage();
  const feedbackSender = createFakeFeedbackSender(options.feedback);
  window.feedbackRequestBodies = feedbackSender.requestBodies;

  const uses24HourClock = !Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
    .hour12;

  const platform = {
    ...createExpoPlatform(feedbackSender),
    files,
    databaseFile: createBrowserDatabaseFile(files),
    photoPicker: createBrowserPhotoPicker(files, options.camera === 'denied'),
    filePicker: createBrowserFilePicker(files),
    shareSheet: createBrowserShareSheet(files),
    DateTimePicker: BrowserDateTimePicker,
    uses24HourClock: () => uses24HourClock,
    getFirstWeekday: () => 1 as const,
    openSettings: async () => window.alert('On a phone, this opens Settings.'),
    playSaveHaptic: () => {},
  };
  await prepareLedger(platform, options);
  return options.storage === 'full' ? { ...platform, ...createFullStorage(platform) } : platform;
}
