import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';

import { useTheme } from '@/contexts/theme-context';
import { useSetting } from '@/hooks/use-setting';
import { APPEARANCE_SETTING } from '@/schemas/appearance';

import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);
const DOCUMENT_TITLE = { enabled: false };

export function AppNavigator(): ReactElement | null {
  const { isDark, colors, setAppearance } = useTheme();
  const appearance = useSetting(APPEARANCE_SETTING);
  useLayoutEffect(() => setAppearance(appearance.value), [appearance.value, setAppearance]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );

  // Waiting for the stored appearance avoids a first frame in the wrong theme.
  return appearance.isLoaded ? (
    <Navigation theme={navigationTheme} documentTitle={DOCUMENT_TITLE} />
  ) : null;
}
