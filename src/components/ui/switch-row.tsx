import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `RowGroup`. The whole row is the switch. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5"
    >
      <View className="flex-1">
        <Text font="medium">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full border-2 px-1',
          isOn ? 'items-end border-primary bg-primary' : 'items-start border-muted bg-secondary',
        )}
      >
        <View
          className={clsx('h-5 w-5 rounded-full', isOn ? 'bg-primary-foreground' : 'bg-muted')}
        />
      </View>
    </Touchable>
  );
}
