import type { Day } from 'date-fns';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { modelName, osName, osVersion } from 'expo-device';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { getCalendars, Weekday } from 'expo-localization';
import { Platform } from 'react-native';

import type { Diagnostics } from '@/schemas/feedback';

export const APP_VERSION = Constants.expoConfig?.version ?? 'Unknown';

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Never includes `deviceName`, which often contains the owner's name. */
export function getDiagnostics(): Diagnostics {
  // On Android, `osName` can be a build fingerprint.
  const systemName = Platform.OS === 'android' ? 'Android' : osName;
  return {
    appVersion: APP_VERSION,
    os: [systemName, osVersion].filter(Boolean).join(' ') || 'Unknown',
    deviceModel: modelName ?? 'Unknown',
  };
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

export function getFirstWeekday(): Day {
  // expo-localization numbers the weekdays from 1, and date-fns from 0.
  return ((getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1) as Day;
}

export function playSaveHaptic(): void {
  // A device without a haptic engine rejects, which must not fail a save.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
