import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { FeedbackSender } from '../feedback-sender';
import type { PlatformServices } from '../platform-services';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { databaseFile } from './database-file';
import {
  APP_VERSION,
  computeSha256,
  getDiagnostics,
  getFirstWeekday,
  playSaveHaptic,
  uses24HourClock,
} from './device';
import { filePicker } from './file-picker';
import { fileStorage } from './file-storage';
import { IosDateTimePicker } from './ios-date-time-picker';
import { photoPicker } from './photo-picker';
import { shareSheet } from './share-sheet';

export function createExpoPlatform(feedbackSender: FeedbackSender): PlatformServices {
  return {
    databaseFile,
    files: fileStorage,
    appVersion: APP_VERSION,
    computeSha256,
    generateId: randomUUID,
    getCurrentTime: () => new Date(),
    photoPicker,
    filePicker,
    shareSheet,
    feedbackSender,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    getDiagnostics,
    uses24HourClock,
    getFirstWeekday,
    openSettings,
    playSaveHaptic,
  };
}
