import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/create-app-config';

export default {
  ...createAppConfig('development'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'en', favicon: '../assets/logo.png' },
} satisfies ExpoConfig;
