import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/ui/card';
import { GameCover } from '@/components/ui/game-cover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatActivity, formatGameLabel } from '@/lib/format-catalog';
import type { GameListItem } from '@/schemas/catalog';

import { GameFacts } from './game-facts';
import { GameStatusBadge } from './game-status-badge';

export const GAME_ROW_HEIGHT = 82;

export interface GameItemProps {
  game: GameListItem;
  onPress: (game: GameListItem) => void;
}

export const GameRow = memo(function GameRow({ game, onPress }: GameItemProps): ReactElement {
  const { now } = useDateOptions();
  return (
    <Touchable
      aria-label={formatGameLabel(game, now)}
      onPress={() => onPress(game)}
      className={clsx(CARD_CLASSES, 'grow flex-row items-center gap-3 p-2 pr-3')}
    >
      <GameCover game={game} size={64} />
      <View className="flex-1 gap-0.5">
        <Text font="semibold" numberOfLines={2}>
          {game.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <GameFacts game={game} />
          <GameStatusBadge game={game} />
        </View>
        <Text variant="caption">{formatActivity(game, now)}</Text>
      </View>
    </Touchable>
  );
});
