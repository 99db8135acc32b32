import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  /** A short current value at the trailing edge. */
  value?: string;
  description?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a `RowGroup`. */
export function MenuRow({ icon, label, value, description, ...props }: MenuRowProps): ReactElement {
  return (
    <Touchable className="min-h-14 flex-row items-center gap-3 px-4 py-2.5" {...props}>
      <IconTile icon={icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text font="medium" className="shrink">
            {label}
          </Text>
          {value ? (
            <Text variant="caption" className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}
