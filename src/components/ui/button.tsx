import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/theme/palettes';

import { mergeClasses } from './class-names';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 rounded-full py-1.5', {
  variants: {
    variant: {
      primary: 'bg-primary',
      destructive: 'bg-destructive',
      outline: 'border border-border bg-card',
      destructiveOutline: 'border border-border bg-card',
      tinted: 'bg-primary-tint',
      onBrand: 'bg-white',
      link: '',
    },
    size: { regular: 'min-h-[50px] px-5', compact: 'px-4' },
  },
  compoundVariants: [{ variant: 'link', className: 'min-h-11 px-1' }],
});

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  destructive: 'primary-foreground',
  outline: 'foreground',
  destructiveOutline: 'destructive',
  tinted: 'primary',
  onBrand: 'brand',
  link: 'primary',
} satisfies Record<string, ColorToken>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClasses(getButtonClasses({ variant, size }), className)}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={variant === 'link' ? 'caption' : 'body'}
        font="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
