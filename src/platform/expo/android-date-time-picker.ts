import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../pickers';
import { uses24HourClock } from './device';

function openDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const pickDateTime = useEffectEvent(async () => {
    const date = await openDialog('date', initialValue);
    const dateTime = date && (await openDialog('time', date));
    if (dateTime) onConfirm(dateTime);
    else onCancel();
  });

  useEffect(() => void pickDateTime(), []);

  return null;
}
