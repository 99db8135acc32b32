import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useLayout } from '@/hooks/use-layout';
import { usePlayPages } from '@/hooks/use-plays';
import { formatMonth } from '@/lib/format-dates';
import { formatCount, formatDuration, joinDetails } from '@/lib/format-values';
import { insertMonthHeaders, type PlayListItem } from '@/lib/plays/month-groups';
import type { PlayFilter } from '@/schemas/play-filter';
import type { MonthTotal } from '@/services/plays/list-plays';

import { PLAY_ROW_HEIGHT, PlayRow } from './play-row';

const SKELETON_HEIGHTS = Array<number>(5).fill(PLAY_ROW_HEIGHT);
const CELL_PADDING = 4;

interface PlayListProps {
  filter: PlayFilter;
  header?: ReactElement;
  /** The button under "No matching plays". */
  emptyAction?: ReactElement;
}

function MonthHeader({
  month,
  total,
}: {
  month: string;
  total: MonthTotal | undefined;
}): ReactElement {
  const { playCount = 0, totalMinutes = 0 } = total ?? {};
  const detail = joinDetails(
    formatCount(playCount, 'play'),
    totalMinutes > 0 && formatDuration(totalMinutes),
  );
  return (
    <View className="py-1">
      <SectionHeader variant="label" title={formatMonth(month)} detail={detail} />
    </View>
  );
}

/** A paged list of plays, grouped by month, in two columns on a wide screen. */
export function PlayList({ filter, header, emptyAction }: PlayListProps): ReactElement {
  const query = usePlayPages(filter);
  const { isWide, sidePadding } = useLayout('wide');
  const columnCount = isWide ? 2 : 1;
  const listRef = useRef<FlashListRef<PlayListItem>>(null);
  useScrollToTop(listRef);

  const pages = query.data?.pages;
  const items = useMemo(
    () => insertMonthHeaders(pages?.flatMap(({ plays }) => plays) ?? []),
    [pages],
  );
  const monthTotals = useMemo(
    () => new Map(pages?.flatMap((page) => page.monthTotals).map((total) => [total.month, total])),
    [pages],
  );

  return (
    <ScreenList
      ref={listRef}
      sidePadding={sidePadding - CELL_PADDING}
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      overrideItemLayout={(layout, item) => {
        layout.span = item.type === 'month' ? columnCount : 1;
      }}
      renderItem={({ item }) => (
        <View style={{ padding: CELL_PADDING }}>
          {item.type === 'play' ? (
            <PlayRow play={item.play} />
          ) : (
            <MonthHeader month={item.month} total={monthTotals.get(item.month)} />
          )}
        </View>
      )}
      onEndReachedThreshold={1.5}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage)
          void query.fetchNextPage({ cancelRefetch: false });
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: CELL_PADDING }}
      ListFooterComponentStyle={{ padding: CELL_PADDING }}
      ListFooterComponent={
        <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {() =>
            items.length === 0 && (
              <EmptyState icon={SearchX} title="No matching plays">
                {emptyAction}
              </EmptyState>
            )
          }
        </QueryView>
      }
    />
  );
}
