import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/theme/palettes';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or the control beside it carries the name. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

export function IconTile({ icon }: Pick<IconProps, 'icon'>): ReactElement {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-lg bg-primary-tint">
      <Icon icon={icon} size={18} color="primary" />
    </View>
  );
}
