import { impactAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import {
  computeSha256,
  getDiagnostics,
  getFirstWeekday,
  playSaveHaptic,
} from '@/platform/expo/device';

// The preset's own mock of `digest` returns zeros.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));
jest.mock('expo-device', () => ({
  deviceName: "Ann's phone",
  modelName: 'Model 9',
  osName: jest
    .requireActual('react-native')
    .Platform.select({ ios: 'iOS', android: 'vendor/build:16/keys' }),
  osVersion: '16',
}));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-haptics');
jest.mock('expo-localization');

test('computeSha256 matches the FIPS 180 vector, with its leading zeros', async () => {
  expect(await computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test("diagnostics are the version, OS and model, and never the device's name", () => {
  expect(getDiagnostics()).toEqual({
    appVersion: 'Unknown',
    os: Platform.select({ ios: 'iOS 16', android: 'Android 16' }),
    deviceModel: 'Model 9',
  });
});

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])("the system's first weekday %p is date-fns day %i", (firstWeekday, expectedDay) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(getFirstWeekday()).toBe(expectedDay);
});

test('a failed haptic does not throw', () => {
  impactAsync.mockRejectedValue(new Error('No haptic engine'));
  expect(playSaveHaptic).not.toThrow();
});
