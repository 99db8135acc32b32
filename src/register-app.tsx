import { registerRootComponent } from 'expo';

import { App } from '@/app';
import type { PlatformServices } from '@/platform/platform-services';

export function registerApp(platform: PlatformServices): void {
  registerRootComponent(function Root() {
    return <App platform={platform} />;
  });
}
