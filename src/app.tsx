import './theme/global.css';

import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './contexts/confirm-context';
import { PlatformContext } from './contexts/platform-context';
import { QueryProvider } from './contexts/query-provider';
import { ThemeProvider } from './contexts/theme-context';
import { ToastProvider } from './contexts/toast-context';
import { AppNavigator } from './navigation/app-navigator';
import type { PlatformServices } from './platform/platform-services';
import { LaunchGate } from './screens/launch/launch-gate';
import { FONT_ASSETS } from './theme/fonts';

export function App({ platform }: { platform: PlatformServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <QueryProvider>
                <ToastProvider>
                  <ConfirmProvider>
                    <LaunchGate>
                      <AppNavigator />
                    </LaunchGate>
                  </ConfirmProvider>
                </ToastProvider>
              </QueryProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
