import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/theme/palettes';

const FONT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  display: 'font-display',
};

type Font = keyof typeof FONT_CLASSES;

const VARIANTS = {
  display: { classes: 'text-3xl', font: 'display', color: 'foreground' },
  title: { classes: 'text-2xl', font: 'display', color: 'foreground' },
  heading: { classes: 'text-xl', font: 'display', color: 'foreground' },
  large: { classes: 'text-lg', font: 'semibold', color: 'foreground' },
  body: { classes: 'text-base', font: 'regular', color: 'foreground' },
  caption: { classes: 'text-sm', font: 'regular', color: 'muted' },
  label: { classes: 'text-xs uppercase tracking-[0.5px]', font: 'semibold', color: 'muted' },
  /** For text inside a shape of fixed size, which passes `fontSize` in `style`. */
  unsized: { classes: '', font: 'regular', color: 'foreground' },
} satisfies Record<string, { classes: string; font: Font; color: ColorToken }>;

// Playfair Display defaults to old-style numerals, and NativeWind drops the `lining-nums` class.
const LINING_NUMERALS: TextStyle['fontVariant'] = ['lining-nums'];

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  font?: Font;
  color?: ColorToken;
}

/** `className` is for layout. Size, font and colour come from the props. */
export function Text({
  variant = 'body',
  font,
  color,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      className={clsx(defaults.classes, FONT_CLASSES[font ?? defaults.font], className)}
      style={[{ color: colors[color ?? defaults.color], fontVariant: LINING_NUMERALS }, style]}
      {...props}
    />
  );
}
