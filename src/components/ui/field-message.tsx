import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

interface FieldMessageProps {
  message: string | undefined;
  /** An error blocks saving and a warning does not. */
  tone?: 'error' | 'warning';
}

export function FieldMessage({ message, tone = 'error' }: FieldMessageProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  const color = tone === 'error' ? 'destructive' : 'winner';
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={tone === 'error' ? CircleAlert : TriangleAlert} size={15} color={color} />
      <Text variant="caption" font="medium" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
