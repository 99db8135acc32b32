import type { ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ui/screen-list';
import { useLayout } from '@/hooks/use-layout';
import type { TonightGame } from '@/schemas/tonight';

import { OwnedGameRow } from './owned-game-row';

interface OwnedGameListProps {
  games: TonightGame[] | undefined;
  header: ReactElement;
}

/** One column on a phone and two on a wide screen. */
export function OwnedGameList({ games, header }: OwnedGameListProps): ReactElement {
  const { isWide } = useLayout();
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<TonightGame>) => (
      <View className={clsx('grow pb-2', isWide && (index % 2 === 0 ? 'pr-1' : 'pl-1'))}>
        <OwnedGameRow {...item} />
      </View>
    ),
    [isWide],
  );
  return (
    <ScreenList
      width="wide"
      numColumns={isWide ? 2 : 1}
      data={games}
      // No keyExtractor: rows keyed by id keep their old focus order when the matches change.
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
    />
  );
}
