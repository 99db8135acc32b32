import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScreenList } from '@/components/ui/screen-list';
import { useLayout } from '@/hooks/use-layout';
import { useScrollReset } from '@/hooks/use-scroll-reset';

const GAP = 10;

/** Narrower rows would wrap their captions. */
export const MIN_ROW_WIDTH = 340;

interface CatalogListProps<Item> {
  items: Item[];
  /** The list has as many columns of this width as fit. It grows with the text size. */
  minItemWidth: number;
  /** The list returns to its top when this changes. */
  contentKey: string;
  renderItem: (item: Item, itemWidth: number) => ReactElement;
  emptyState: ReactElement | null;
  onEndReached?: () => void;
}

export function CatalogList<Item extends { id: string }>({
  items,
  minItemWidth,
  contentKey,
  renderItem,
  emptyState,
  onEndReached,
}: CatalogListProps<Item>): ReactElement {
  const { contentWidth, sidePadding } = useLayout('wide');
  const { fontScale } = useWindowDimensions();
  const listRef = useScrollReset<Item>(contentKey);
  const totalWidth = contentWidth + GAP;
  const minCellWidth = minItemWidth * Math.max(1, fontScale * 0.75) + GAP;
  const columnCount = Math.max(1, Math.floor(totalWidth / minCellWidth));
  const itemWidth = totalWidth / columnCount - GAP;
  return (
    <ScreenList
      // Recycled cells would keep the measured heights of the previous layout.
      key={`${minItemWidth}:${columnCount}`}
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="grow" style={{ paddingHorizontal: GAP / 2, paddingBottom: GAP }}>
          {renderItem(item, itemWidth)}
        </View>
      )}
      ListEmptyComponent={<View style={{ padding: GAP / 2 }}>{emptyState}</View>}
      sidePadding={sidePadding - GAP / 2}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
