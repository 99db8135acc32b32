import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', background)}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="caption" font="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
