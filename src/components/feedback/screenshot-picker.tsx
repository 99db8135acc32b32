import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePlatform } from '@/contexts/platform-context';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { FEEDBACK_LIMITS } from '@/schemas/feedback';
import {
  deleteScreenshot,
  getScreenshotLocation,
  pickScreenshot,
} from '@/services/feedback/feedback-draft';

import { ScreenshotPreview } from './screenshot-preview';

interface ScreenshotPickerProps {
  names: string[];
  onChange: (names: string[]) => void;
}

export function ScreenshotPicker({ names, onChange }: ScreenshotPickerProps): ReactElement {
  const platform = usePlatform();
  const addition = useLedgerMutation(() => pickScreenshot(platform), {
    onSuccess: (pickedName) => pickedName && onChange([...names, pickedName]),
  });
  const removal = useLedgerMutation((_context, name: string) => deleteScreenshot(platform, name), {
    onSuccess: (_result, removedName) => onChange(names.filter((name) => name !== removedName)),
  });

  return (
    <View className="gap-3 p-4">
      <View className="flex-row gap-2">
        {names.map((name, index) => (
          <View key={name} className="max-w-32 flex-1">
            <ScreenshotPreview
              uri={platform.files.getUri(getScreenshotLocation(name))}
              index={index}
            />
            <IconButton
              icon={X}
              label={`Remove screenshot ${index + 1}`}
              className="absolute right-1 top-1 border border-border bg-card"
              onPress={() => removal.mutate(name)}
            />
          </View>
        ))}
        {names.length < FEEDBACK_LIMITS.screenshotCount && (
          <Touchable
            aria-label="Add a screenshot"
            aria-busy={addition.isPending}
            disabled={addition.isPending}
            onPress={() => addition.mutate()}
            className="max-w-32 flex-1 items-center justify-center gap-1 rounded-xl border border-dashed border-primary bg-primary-tint py-6"
          >
            <Icon icon={ImagePlus} size={24} color="primary" />
            <Text variant="caption" font="semibold" color="primary">
              Add
            </Text>
          </Touchable>
        )}
      </View>
      <Text variant="caption">
        A screenshot can show names from your ledger. Its location and other hidden details are
        removed.
      </Text>
    </View>
  );
}
