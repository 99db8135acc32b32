import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/app';
import type { PlatformServices } from '@/platform/platform-services';

export function registerApp(platform: PlatformServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Root() {
    return <App platform={platform} />;
  });
}
