import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from './config/create-app-config';
import { parseReleaseEnvironment } from './config/release-environment';

const { FEEDBACK_URL, BUILD_NUMBER } = parseReleaseEnvironment(process.env);

export default {
  ...createAppConfig('production', BUILD_NUMBER),
  extra: { feedbackUrl: FEEDBACK_URL },
} satisfies ExpoConfig;
