import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Appearance } from '@/schemas/appearance';
import { PALETTES, type Palette } from '@/theme/palettes';

import { createRequiredContext } from './create-required-context';

interface Theme {
  isDark: boolean;
  colors: Palette;
  setAppearance: (appearance: Appearance) => void;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

/** Defines the colour variables that class names read. A modal has its own root and needs its own. */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [appearance, setAppearance] = useState<Appearance>('system');
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;
  const theme = useMemo(() => ({ isDark, colors, setAppearance }), [isDark, colors]);

  // Native dialogs and the keyboard follow the app's colour scheme.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeVariables>{children}</ThemeVariables>
    </ThemeContext>
  );
}
