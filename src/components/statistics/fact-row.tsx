import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface FactRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  /** Explains the term in one line. A row that has one shows `value` as a large figure. */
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
        <Text font="medium">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <Text
        variant={description ? 'title' : 'body'}
        font={description ? 'display' : 'semibold'}
        className="max-w-[42%] text-right"
      >
        {value}
      </Text>
    </View>
  );
}
