import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GameFacts } from '@/components/games/game-facts';
import { Card } from '@/components/ui/card';
import { GameCover } from '@/components/ui/game-cover';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatLastPlayed } from '@/lib/format-catalog';
import { formatCount, formatPlayerRange } from '@/lib/format-values';
import type { TonightGame } from '@/schemas/tonight';

export const OWNED_GAME_ROW_HEIGHT = 78;

/** The game's fields are the props, so an equal game from another query does not render again. */
export const OwnedGameRow = memo(function OwnedGameRow(game: TonightGame): ReactElement {
  const navigation = useAppNavigation();
  const { now } = useDateOptions();
  const lastPlayedText = formatLastPlayed(game.lastPlayedOn, now);
  return (
    <Card className="grow flex-row items-center gap-1 p-0 pr-3">
      <Touchable
        aria-label={`${game.name}, for ${formatPlayerRange(game)}, ${formatCount(game.typicalMinutes, 'minute')}. ${lastPlayedText}`}
        onPress={() => navigation.push('GameDetail', { gameId: game.id })}
        className="flex-1 flex-row items-center gap-3 p-2"
      >
        <GameCover game={game} size={60} />
        <View className="flex-1">
          <Text font="semibold" numberOfLines={2}>
            {game.name}
          </Text>
          <GameFacts game={game} />
          <Text variant="caption">{lastPlayedText}</Text>
        </View>
      </Touchable>
      <IconButton
        icon={Play}
        variant="tinted"
        label={`Record a play of ${game.name}`}
        onPress={() => navigation.navigate('RecordPlay', { gameId: game.id })}
      />
    </Card>
  );
});
