import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

export interface ToastProps {
  tone: 'success' | 'error';
  message: string;
}

/** Sits below the header, where neither the keyboard nor a bottom bar can cover it. */
export function Toast({ tone, message }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ top: insets.top + 64, pointerEvents: 'none' }}
    >
      <View
        role={tone === 'error' ? 'alert' : 'status'}
        className="max-w-[480px] flex-row items-center gap-2.5 rounded-2xl bg-foreground px-4 py-3"
      >
        <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color="background" />
        <Text font="medium" color="background" className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}
