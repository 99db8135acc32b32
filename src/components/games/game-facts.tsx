import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from '@/components/ui/icon-text';
import { formatNumber, formatPlayerRange } from '@/lib/format-values';
import type { Game } from '@/schemas/game';

interface GameFactsProps {
  game: Pick<Game, 'minPlayers' | 'maxPlayers' | 'typicalMinutes'>;
}

/** The player range and the typical time. */
export function GameFacts({ game }: GameFactsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <IconText icon={Users}>{formatPlayerRange(game)}</IconText>
      <IconText icon={Clock}>{`${formatNumber(game.typicalMinutes)} min`}</IconText>
    </View>
  );
}
