import Constants from 'expo-constants';

import { createExpoPlatform } from '@/platform/expo/expo-platform';
import { createHttpFeedbackSender } from '@/platform/http-feedback-sender';
import { registerApp } from '@/register-app';

// app.config.ts rejects a production build whose FEEDBACK_URL is not an HTTPS URL.
const feedbackSender = createHttpFeedbackSender(Constants.expoConfig?.extra?.feedbackUrl);

registerApp(createExpoPlatform(feedbackSender));
