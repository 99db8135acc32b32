/** Colours that are the same in both themes. */
const FIXED_COLORS = {
  brand: '#AE4026',
  white: '#FFFFFF',
  gold: '#F2C14E',
  'gold-foreground': '#1E1C1A',
  scrim: '#00000080',
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: '#F2EFE9',
  card: '#FFFFFF',
  secondary: '#E8E3D8',
  border: '#DBD5C9',
  foreground: '#1E1C1A',
  muted: '#655F56',
  primary: '#AE4026',
  'primary-foreground': '#FFFFFF',
  'primary-tint': '#F9E8E2',
  winner: '#7F5A00',
  'winner-tint': '#FBF0D2',
  success: '#286B45',
  'success-tint': '#E1F0E6',
  destructive: '#B3261E',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: '#17212B',
  card: '#1F2B38',
  secondary: '#2A3746',
  border: '#33414F',
  foreground: '#F0F3F7',
  muted: '#A3B0BF',
  primary: '#F2906F',
  'primary-foreground': '#17212B',
  'primary-tint': '#3D2F31',
  winner: '#F2C14E',
  'winner-tint': '#3B3626',
  success: '#72CC98',
  'success-tint': '#213A34',
  destructive: '#FF8F87',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
