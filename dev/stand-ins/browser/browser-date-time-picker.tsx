import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useTheme } from '@/contexts/theme-context';
import type { DateTimePickerProps } from '@/platform/pickers';

export function BrowserDateTimePicker({
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { isDark } = useTheme();
  const [text, setText] = useState(format(initialValue, "yyyy-MM-dd'T'HH:mm"));
  return (
    <Dialog title="When did you play?" onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="mb-2 min-h-12 rounded-xl bg-secondary px-3 font-regular text-base text-foreground"
        style={{ colorScheme: isDark ? 'dark' : 'light' }}
      />
      <Button label="Done" disabled={!text} onPress={() => onConfirm(new Date(text))} />
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </Dialog>
  );
}
