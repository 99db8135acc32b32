import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileStorage } from '@/platform/expo/file-storage';
import { shareSheet } from '@/platform/expo/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { directory: 'backups', name: 'ledger.json' } as const;

test('shares a file URI with its type and an anchor for the iPad', async () => {
  await shareSheet.shareFile(BACKUP, 'application/json');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*ledger\.json$/), {
    mimeType: 'application/json',
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});

if (Platform.OS === 'ios') {
  test('leaves saving to the share sheet', () => {
    expect(shareSheet.saveToDirectory).toBeNull();
  });
} else {
  describe('saveToDirectory', () => {
    const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

    test('copies the file and keeps the original', async () => {
      const directory = new Directory(Paths.cache, 'Downloads');
      directory.create();
      pickDirectory.mockResolvedValue(directory);
      await fileStorage.writeBytes(BACKUP, Uint8Array.of(1));

      expect(await shareSheet.saveToDirectory(BACKUP)).toBe('saved');
      expect(new File(directory, BACKUP.name).size).toBe(1);
      expect(await fileStorage.getByteCount(BACKUP)).toBe(1);
    });

    test('reports a cancellation', async () => {
      pickDirectory.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));
      expect(await shareSheet.saveToDirectory(BACKUP)).toBe('cancelled');
    });

    test('does not report a failure as a cancellation', async () => {
      pickDirectory.mockRejectedValue(new Error('No activity found'));
      await expect(shareSheet.saveToDirectory(BACKUP)).rejects.toThrow('No activity found');
    });
  });
}
