import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/palettes';

import { Icon } from './icon';
import { Text, type TextProps } from './text';

interface IconTextProps extends TextProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
}

/** A caption after a small icon. */
export function IconText({ icon, iconColor = 'muted', ...props }: IconTextProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon icon={icon} size={15} color={iconColor} />
      <Text variant="caption" className="shrink" {...props} />
    </View>
  );
}
