import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const VARIANTS = {
  development: { name: 'Boxlid Dev', applicationId: 'app.boxlid.dev' },
  production: { name: 'Boxlid', applicationId: 'app.boxlid' },
};

export function createAppConfig(variant: keyof typeof VARIANTS): ExpoConfig {
  const { name, applicationId } = VARIANTS[variant];
  return {
    name,
    slug: 'boxlid',
    version,
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: applicationId, supportsTablet: true },
    android: { package: applicationId, allowBackup: false },
  };
}
