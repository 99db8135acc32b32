import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';

import { filePicker } from '@/platform/expo/file-picker';
import { fileStorage } from '@/platform/expo/file-storage';
import { writeNativeFile } from '@test/helpers/expo-files';

jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated' }));

test("moves the picker's copy to a generated name, whatever the file is called", async () => {
  const copy = writeNativeFile(Paths.cache, 'DocumentPicker/1.json', '{}');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: '../a.json' }],
  });

  const location = { directory: 'temporary', name: 'generated' } as const;
  expect(await filePicker.pickFile()).toEqual({ location, displayName: '../a.json' });
  expect(await fileStorage.getByteCount(location)).toBe(2);
  expect(copy.exists).toBe(false);
});

test('returns null on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFile()).toBeNull();
});
