import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface FactRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  /** Explains the term in one line. */
  description?: string;
}

/** A read-only row of a `RowGroup`. */
export function FactRow({ icon, label, value, description }: FactRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, description].filter(Boolean).join('. ')}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5"
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text font="medium" className="shrink">
            {label}
          </Text>
          <Text font="semibold" className="shrink">
            {value}
          </Text>
        </View>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </View>
  );
}
