import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
  /** Controls below the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon = CircleAlert,
  accessory,
  children,
}: BannerProps): ReactElement {
  const { background, color } = TONES[tone];
  useAnnouncement(tone === 'error' ? title : undefined);
  return (
    <View className={clsx('gap-2 rounded-2xl px-4 py-3', background)}>
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} size={24} color={color} />
        <View className="flex-1" role={tone === 'error' ? 'alert' : undefined}>
          <Text font="semibold" color={color}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="foreground">
              {message}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}
