import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Keep these in step with docs/privacy.md. */
const STATEMENTS = [
  {
    icon: Smartphone,
    title: 'Your ledger stays here',
    text: 'Games, players, plays and photos are stored only on this device, until you export or share them.',
  },
  {
    icon: EyeOff,
    title: 'Nobody is watching',
    text: 'There is no account, and there are no ads, analytics or crash reports.',
  },
  {
    icon: MessageSquare,
    title: 'Only feedback goes online',
    text: 'It holds just what you review before sending, and never your ledger.',
  },
  {
    icon: Archive,
    title: 'Backups are yours to keep',
    text: 'Boxlid opts out of cloud backups and phone transfers. Only a backup that you save elsewhere survives losing this device or deleting the app.',
  },
];

export function PrivacyStatement(): ReactElement {
  return (
    <RowGroup>
      {STATEMENTS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3 px-4 py-3">
          <IconTile icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text font="semibold">{title}</Text>
            <Text variant="caption">{text}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
