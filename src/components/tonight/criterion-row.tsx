import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface CriterionRowProps extends PropsWithChildren {
  label: string;
  unit: string;
  stepper: ReactElement;
}

/** `children` is the current value. */
export function CriterionRow({ label, unit, stepper, children }: CriterionRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
          {children}
          <Text color="muted" className="pt-2">
            {unit}
          </Text>
        </View>
      </View>
      {stepper}
    </View>
  );
}
