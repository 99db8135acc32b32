import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GameCover } from '@/components/ui/game-cover';
import { ScreenList } from '@/components/ui/screen-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, formatNumber } from '@/lib/format-values';
import type { GameTotals } from '@/schemas/statistics';

/** With large text, the figures wrap below the name to leave it this much room. */
const MIN_NAME_WIDTH = 96;
const PLAYS_COLUMN = 'min-w-[16%] text-right';
const MINUTES_COLUMN = 'min-w-[26%] text-right';

const GameTotalsRow = memo(function GameTotalsRow({ totals }: { totals: GameTotals }) {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { gameId, name, photoPath, playCount, totalMinutes } = totals;
  return (
    <Touchable
      aria-label={`${name}, ${formatCount(playCount, 'play')}, ${formatCount(totalMinutes, 'minute')}`}
      onPress={() => navigation.push('GameDetail', { gameId })}
      className="flex-row flex-wrap items-center justify-end gap-x-2 border-t border-border py-2"
    >
      <GameCover game={{ id: gameId, name, photoPath }} size={36} className="mr-1 rounded-lg" />
      <Text
        font="medium"
        numberOfLines={2}
        className="grow basis-0"
        style={{ minWidth: MIN_NAME_WIDTH * fontScale }}
      >
        {name}
      </Text>
      <Text font="bold" className={PLAYS_COLUMN}>
        {formatNumber(playCount)}
      </Text>
      <Text color="muted" className={MINUTES_COLUMN}>
        {totalMinutes === 0 ? '—' : formatNumber(totalMinutes)}
      </Text>
    </Touchable>
  );
});

function renderRow({ item }: ListRenderItemInfo<GameTotals>): ReactElement {
  return <GameTotalsRow totals={item} />;
}

export function GameTotalsTable({ games }: { games: GameTotals[] }): ReactElement {
  return (
    <ScreenList
      data={games}
      keyExtractor={({ gameId }) => gameId}
      renderItem={renderRow}
      ListHeaderComponent={
        <View className="flex-row items-end gap-2 pb-2 pt-1">
          <Text variant="label" className="flex-1">
            {formatCount(games.length, 'game')}
          </Text>
          <Text variant="label" className={PLAYS_COLUMN}>
            Plays
          </Text>
          <Text variant="label" className={MINUTES_COLUMN}>
            Minutes
          </Text>
        </View>
      }
    />
  );
}
