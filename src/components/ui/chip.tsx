import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** `radio` and `checkbox` expose `isSelected` as the checked state. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary-foreground' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="max-w-full justify-center py-1"
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3',
          isSelected ? 'bg-primary' : 'bg-secondary',
        )}
      >
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text
          variant="caption"
          font="medium"
          color={color}
          numberOfLines={1}
          className="max-w-72 shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
}

/** Chips on one line that scrolls into the screen's gutters. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
