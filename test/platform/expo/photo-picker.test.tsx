import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { encodePhoto } from '@/platform/expo/encode-photo';
import { fileStorage } from '@/platform/expo/file-storage';
import { photoPicker } from '@/platform/expo/photo-picker';
import { deleteAllFiles, writeNativeFile } from '@test/helpers/expo-files';

jest.mock('expo-image-picker');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated' }));
jest.mock('@/platform/expo/encode-photo');

const PHOTO = { directory: 'temporary', name: 'generated.jpg' } as const;
let original;

function mockEncoderOutput(content) {
  encodePhoto.mockImplementation(
    async () => writeNativeFile(Paths.cache, 'ImageManipulator/1.jpg', content).uri,
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  deleteAllFiles();
  original = writeNativeFile(Paths.cache, 'ImagePicker/1.heic', 'original with GPS');
  const result = { canceled: false, assets: [{ uri: original.uri }] };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  mockEncoderOutput('encoded');
});

test('returns the re-encoded image and deletes the original copy', async () => {
  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'picked', photo: PHOTO });
  expect(atob(await fileStorage.readBase64(PHOTO))).toBe('encoded');
  expect(original.exists).toBe(false);
});

test('the library needs no permission', async () => {
  await photoPicker.pickPhoto('library');
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancellation', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test('does not launch the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a denial of the storage permission that Android 7 to 9 ask for', async () => {
  const error = Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.launchCameraAsync.mockRejectedValue(error);
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('explains a camera that cannot launch', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available on simulator'));
  await expect(photoPicker.pickPhoto('camera')).rejects.toMatchObject({
    userMessage: expect.stringContaining("camera isn't available"),
  });
});

test('rejects an empty encoder output and still deletes the original copy', async () => {
  mockEncoderOutput('');
  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('empty file');
  expect(original.exists).toBe(false);
});

test('recovers a pending photo', async () => {
  expect(await photoPicker.getPendingPhoto()).toEqual(PHOTO);
});

test.each([null, { code: 'E_FAILED', message: 'Failed' }])(
  'has no pending photo for %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.getPendingPhoto()).toBeNull();
  },
);
