import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Users from 'lucide-react-native/icons/users';

import type { PlaySnapshot } from '@/schemas/play';
import type { ColorToken } from '@/theme/palettes';

export interface ResultIcon {
  icon: LucideIcon;
  iconColor: ColorToken;
}

export function getResultIcon({ coopOutcome, participants }: PlaySnapshot): ResultIcon {
  if (coopOutcome === 'won') return { icon: Handshake, iconColor: 'success' };
  if (coopOutcome === 'lost') return { icon: Flag, iconColor: 'muted' };
  const hasWinner = participants.some(({ isWinner }) => isWinner);
  return hasWinner ? { icon: Crown, iconColor: 'winner' } : { icon: Users, iconColor: 'muted' };
}
