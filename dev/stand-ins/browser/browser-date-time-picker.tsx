import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Button, Modal, View } from 'react-native';

import type { DateTimePickerProps } from '@/platform/pickers';

export function BrowserDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(initialValue, "yyyy-MM-dd'T'HH:mm"));
  return (
    <Modal onRequestClose={onCancel}>
      <View className="gap-4 p-4">
        <input
          type="datetime-local"
          aria-label="Date and time"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <Button title="Done" disabled={!text} onPress={() => onConfirm(new Date(text))} />
        <Button title="Cancel" onPress={onCancel} />
      </View>
    </Modal>
  );
}
