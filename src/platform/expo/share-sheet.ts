import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Share } from 'react-native';

import type { FileLocation } from '../file-storage';
import type { ShareSheet } from '../share-sheet';
import { hasErrorCode } from './error-codes';
import { getFile } from './file-paths';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

async function saveToDirectory(location: FileLocation): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  await getFile(location).copy(directory);
  return 'saved';
}

export const shareSheet: ShareSheet = {
  async shareFile(location, mimeType) {
    // An iPad shows the sheet as a popover, which needs an anchor.
    const { width, height } = Dimensions.get('window');
    await shareAsync(getFile(location).uri, { mimeType, anchor: { x: width / 2, y: height / 2 } });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
};
