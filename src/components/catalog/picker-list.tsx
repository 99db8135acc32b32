import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ui/screen-list';
import { Text } from '@/components/ui/text';
import { useScrollReset } from '@/hooks/use-scroll-reset';

interface PickerListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  search: string;
  emptyMessage: string;
}

function ItemSeparator(): ReactElement {
  return <View className="h-2" />;
}

export function PickerList<Item extends { id: string }>({
  search,
  emptyMessage,
  ...props
}: PickerListProps<Item>): ReactElement {
  const listRef = useScrollReset<Item>(search);
  return (
    <ScreenList
      ref={listRef}
      keyExtractor={({ id }) => id}
      sidePadding={0}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={
        <Text color="muted" className="p-6 text-center">
          {emptyMessage}
        </Text>
      }
      {...props}
    />
  );
}
