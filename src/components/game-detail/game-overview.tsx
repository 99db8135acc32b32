import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import History from 'lucide-react-native/icons/history';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GameFacts } from '@/components/games/game-facts';
import { Badge } from '@/components/ui/badge';
import { IconText } from '@/components/ui/icon-text';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import { COLLECTION_STATUS_LABELS, RESULT_MODE_LABELS } from '@/lib/labels';
import type { CollectionStatus, Game, ResultMode } from '@/schemas/game';

const LONG_NAME_LENGTH = 40;

const STATUS_BADGES: Record<CollectionStatus, { icon: LucideIcon; tone: Tone }> = {
  owned: { icon: Check, tone: 'success' },
  wishlist: { icon: Heart, tone: 'primary' },
  borrowed: { icon: HandHelping, tone: 'warning' },
  previously_owned: { icon: History, tone: 'neutral' },
  archived: { icon: Archive, tone: 'neutral' },
};

const RESULT_MODE_ICONS: Record<ResultMode, LucideIcon> = {
  highest: TrendingUp,
  lowest: TrendingDown,
  coop: Handshake,
  none: Dices,
};

export function GameOverview({ game }: { game: Game }): ReactElement {
  const { collectionStatus, resultMode } = game;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text
          variant={game.name.length > LONG_NAME_LENGTH ? 'heading' : 'display'}
          role="heading"
          className="max-w-full"
        >
          {game.name}
        </Text>
        <Badge
          label={COLLECTION_STATUS_LABELS[collectionStatus]}
          {...STATUS_BADGES[collectionStatus]}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <GameFacts game={game} />
        <IconText icon={RESULT_MODE_ICONS[resultMode]}>{RESULT_MODE_LABELS[resultMode]}</IconText>
      </View>
    </View>
  );
}
