import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePlatform } from '@/contexts/platform-context';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatPlayedAt } from '@/lib/format-dates';
import { replaceWallClockTime, toWallClockDate } from '@/lib/timestamps';

import { setField } from './form-actions';
import { usePlayForm } from './form-context';

export function PlayedAtField(): ReactElement {
  const { form, editScore } = usePlayForm();
  const { DateTimePicker } = usePlatform();
  const dateOptions = useDateOptions();
  const playedAt = useWatch({ control: form.control, name: 'playedAt' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const playedAtText = formatPlayedAt(playedAt, dateOptions);
  const isInFuture = Date.parse(playedAt) > dateOptions.now.getTime();

  function openPicker(): void {
    editScore(null);
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(pickedDate: Date): void {
    setField(form, 'playedAt', replaceWallClockTime(playedAt, pickedDate));
    setIsPickerOpen(false);
  }

  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        When
      </Text>
      <Touchable
        aria-label={`When: ${playedAtText}`}
        onPress={openPicker}
        className="min-h-12 flex-row items-center gap-2 rounded-xl bg-secondary px-3.5 py-1"
      >
        <Icon icon={Calendar} size={18} color="muted" />
        <Text className="shrink">{playedAtText}</Text>
      </Touchable>
      <FieldMessage
        tone="warning"
        message={isInFuture ? 'This time is in the future.' : undefined}
      />
      {isPickerOpen && (
        <DateTimePicker
          initialValue={toWallClockDate(playedAt)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
