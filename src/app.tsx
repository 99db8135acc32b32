import './theme/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/error-boundary';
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
  // If the fonts fail to load, the system font still gives a usable app.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <QueryProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    <ConfirmProvider>
                      <LaunchGate>
                        <AppNavigator />
                      </LaunchGate>
                    </ConfirmProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </QueryProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
