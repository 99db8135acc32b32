import { Platform } from 'react-native';

import { createExpoPlatform } from '@/platform/expo/expo-platform';
import { registerApp } from '@/register-app';

import { createBrowserPlatform } from './stand-ins/browser/browser-platform';
import { createFakeFeedbackSender } from './stand-ins/fake-feedback-sender';

if (Platform.OS === 'web') {
  createBrowserPlatform().then(registerApp, (error: unknown) => {
    document.body.textContent = `The preview could not start. It runs in one tab at a time. ${error}`;
    throw error;
  });
} else {
  registerApp(createExpoPlatform(createFakeFeedbackSender('success')));
}
