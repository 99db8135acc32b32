import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, View } from 'react-native';

import type { DateTimePickerProps } from '../pickers';

export function IosDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <Modal presentationStyle="formSheet" onRequestClose={onCancel}>
      <View className="flex-1 bg-card p-4">
        <NativeDateTimePicker
          mode="datetime"
          display="inline"
          value={value}
          onValueChange={(_event, date) => setValue(date)}
        />
        <Button title="Done" onPress={() => onConfirm(value)} />
        <Button title="Cancel" onPress={onCancel} />
      </View>
    </Modal>
  );
}
