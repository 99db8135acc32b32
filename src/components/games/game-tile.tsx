import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/ui/card';
import { GameCover } from '@/components/ui/game-cover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatActivity, formatGameLabel } from '@/lib/format-catalog';

import { GameFacts } from './game-facts';
import type { GameItemProps } from './game-row';
import { GameStatusBadge } from './game-status-badge';

const COVER_HEIGHT_RATIO = 0.75;

interface GameTileProps extends GameItemProps {
  width: number;
  /** Shows the figures that the grid is sorted by. */
  showsActivity: boolean;
}

export const GameTile = memo(function GameTile({
  game,
  width,
  showsActivity,
  onPress,
}: GameTileProps): ReactElement {
  const { now } = useDateOptions();
  return (
    <Touchable
      aria-label={formatGameLabel(game, now)}
      onPress={() => onPress(game)}
      className={clsx(CARD_CLASSES, 'grow gap-2 p-2')}
    >
      <GameCover game={game} size={Math.round(width * COVER_HEIGHT_RATIO)} fillsWidth />
      <View className="absolute inset-x-3 top-3 items-start">
        <GameStatusBadge game={game} />
      </View>
      <View className="gap-0.5 px-0.5">
        <Text font="semibold" numberOfLines={2}>
          {game.name}
        </Text>
        <GameFacts game={game} />
        {showsActivity && <Text variant="caption">{formatActivity(game, now)}</Text>}
      </View>
    </Touchable>
  );
});
