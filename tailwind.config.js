const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');

const { PALETTES } = require('./src/theme/palettes');

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

module.exports = {
  darkMode: 'class',
  // Absolute, because dev/ loads this file from another working directory.
  content: [
    path.join(__dirname, 'src/**/*.{ts,tsx}'),
    path.join(__dirname, 'dev/stand-ins/**/*.tsx'),
  ],
  presets: [require('nativewind/preset')],
  // Weights are font families here, so `font-semibold` must not also set fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, token) => `var(--${token})`),
    },
    // Only text is in rem, so a browser's text size scales what a phone's text size scales.
    spacing: mapValues(defaultTheme.spacing, (size) =>
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ),
    fontSize: {
      xs: ['0.75rem', '1rem'],
      sm: ['0.8125rem', '1.125rem'],
      base: ['0.9375rem', '1.3125rem'],
      lg: ['1.125rem', '1.5rem'],
      xl: ['1.25rem', '1.6875rem'],
      '2xl': ['1.5rem', '2rem'],
      '3xl': ['1.875rem', '2.5rem'],
    },
    borderRadius: {
      none: '0',
      sm: '4px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    extend: {
      fontFamily: {
        display: ['PlayfairDisplay_700Bold'],
        regular: ['PlusJakartaSans_400Regular'],
        medium: ['PlusJakartaSans_500Medium'],
        semibold: ['PlusJakartaSans_600SemiBold'],
        bold: ['PlusJakartaSans_700Bold'],
      },
    },
  },
};
