import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { PALETTES, type Palette } from '../src/theme/palettes';

type Resources = AndroidConfig.Resources.ResourceXML;

function assignColors(resources: Resources, palette: Palette): Resources {
  const { assignColorValue } = AndroidConfig.Colors;
  const withAccent = assignColorValue(resources, { name: 'colorAccent', value: palette.primary });
  return assignColorValue(withAccent, { name: 'activityBackground', value: palette.background });
}

/** The date and time dialogs and the text selection handles take the native theme's accent. */
export function withAndroidThemeColors(config: ExpoConfig): ExpoConfig {
  const lightConfig = withAndroidColors(config, (modConfig) => ({
    ...modConfig,
    modResults: assignColors(modConfig.modResults, PALETTES.light),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (modConfig) => ({
    ...modConfig,
    modResults: assignColors(modConfig.modResults, PALETTES.dark),
  }));
  return withAndroidStyles(darkConfig, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    }),
  }));
}
