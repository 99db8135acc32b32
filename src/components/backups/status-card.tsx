import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/tones';
import { useAnnouncement } from '@/hooks/use-announcement';

interface StatusCardProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** States the outcome of a restore or a launch, and announces it. */
export function StatusCard({ tone, icon, title, message }: StatusCardProps): ReactElement {
  const { background, color } = TONES[tone];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card className="items-center gap-1.5 p-6">
      <View className={clsx('mb-1.5 rounded-full p-4', background)}>
        <Icon icon={icon} size={32} color={color} />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
