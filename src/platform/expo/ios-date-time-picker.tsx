import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useTheme } from '@/contexts/theme-context';

import type { DateTimePickerProps } from '../pickers';

export function IosDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { isDark, colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title="Date and time" onClose={onCancel}>
      {/* The inline calendar is about 320 pt wide, so it may use the sheet's gutters. */}
      <View className="-mx-4 mb-3 items-center">
        <NativeDateTimePicker
          mode="datetime"
          display="inline"
          value={value}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
