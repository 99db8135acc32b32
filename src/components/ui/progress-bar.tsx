import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2"
    >
      <Text variant="caption" font="medium" color="foreground">
        {label}
      </Text>
      <View className="h-2 overflow-hidden rounded-full bg-secondary">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}
