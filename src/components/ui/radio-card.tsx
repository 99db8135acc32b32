import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from '@/lib/labels';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RadioCardsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: (Option<Value> & { description?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioCards<Value>({
  label,
  options,
  value,
  onChange,
  isHorizontal,
}: RadioCardsProps<Value> & { isHorizontal?: boolean }): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('gap-2', isHorizontal && 'flex-row')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'flex-row items-center gap-3 rounded-2xl',
              isHorizontal && 'flex-1',
              isSelected
                ? 'border-2 border-primary bg-primary-tint p-[13px]'
                : 'border border-border bg-card p-3.5',
            )}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              size={22}
              color={isSelected ? 'primary' : 'muted'}
            />
            <View className="flex-1">
              <Text font="semibold">{option.label}</Text>
              {option.description ? <Text variant="caption">{option.description}</Text> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
