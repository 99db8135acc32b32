import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RadioCardsProps } from './radio-card';
import { SlidingPill } from './sliding-pill';
import { Text } from './text';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: RadioCardsProps<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-secondary">
      <SlidingPill selectedIndex={selectedIndex} slotCount={options.length}>
        <View className="m-1 flex-1 rounded-full bg-card" />
      </SlidingPill>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          className="flex-1 items-center justify-center px-1 py-1.5"
        >
          <Text
            variant="caption"
            font={index === selectedIndex ? 'semibold' : 'medium'}
            color={index === selectedIndex ? 'foreground' : 'muted'}
            className="text-center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
