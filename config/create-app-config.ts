import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { PALETTES } from '../src/theme/palettes';
import { PRIVACY_MANIFEST } from './privacy-manifest';
import { withAndroidBackupExclusion } from './with-android-backup-exclusion';
import { withAndroidThemeColors } from './with-android-theme-colors';
import { withIosBackupExclusion } from './with-ios-backup-exclusion';
import { withOptionalCamera } from './with-optional-camera';

/** Each variant is its own Expo project, and `assetDirectory` is relative to that project. */
const VARIANTS = {
  production: { name: 'Boxlid', applicationId: 'app.boxlid', assetDirectory: './assets' },
  development: { name: 'Boxlid Dev', applicationId: 'app.boxlid.dev', assetDirectory: '../assets' },
};

const NATIVE_PLUGINS = [
  withAndroidBackupExclusion,
  withAndroidThemeColors,
  withIosBackupExclusion,
  withOptionalCamera,
];

/** The template and the libraries declare these, and no feature uses them. */
const UNUSED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

export function createAppConfig(variant: keyof typeof VARIANTS, buildNumber = 1): ExpoConfig {
  const { name, applicationId, assetDirectory } = VARIANTS[variant];
  const getImagePath = (imageName: string): string => `${assetDirectory}/${imageName}.png`;

  const config: ExpoConfig = {
    name,
    slug: 'boxlid',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: PALETTES.light.background,
    primaryColor: PALETTES.light.brand,
    icon: getImagePath('icon'),
    updates: { enabled: false },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      icon: {
        light: getImagePath('icon'),
        dark: getImagePath('icon-dark'),
        tinted: getImagePath('icon-tinted'),
      },
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('adaptive-icon-monochrome'),
        backgroundColor: PALETTES.light.background,
      },
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map(
        (permission) => `android.permission.${permission}`,
      ),
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getImagePath('logo'),
          imageWidth: 128,
          backgroundColor: PALETTES.light.background,
          dark: { image: getImagePath('logo'), backgroundColor: PALETTES.dark.background },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Take a photo of a game for its cover. The photo stays on this device.',
          // The system picker never shows this text, but the App Store requires it of the library.
          photosPermission: 'Choose a cover for a game, or a screenshot for your feedback.',
          microphonePermission: false,
        },
      ],
    ],
  };
  return NATIVE_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
}
