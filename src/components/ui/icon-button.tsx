import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { ColorToken } from '@/theme/palettes';

import { mergeClasses } from './class-names';
import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  secondary: { classes: 'bg-secondary', color: 'foreground' },
  tinted: { classes: 'bg-primary-tint', color: 'primary' },
  plain: { classes: '', color: 'muted' },
} satisfies Record<string, { classes: string; color: ColorToken }>;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  className,
  ...props
}: IconButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        classes,
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
