import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useLayout, type ContentWidth } from '@/hooks/use-layout';

import { FLOATING_BUTTON_CLEARANCE } from './floating-button';

// The default keeps the old first row in view, which hides a row that is inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  width?: ContentWidth;
  /** Overrides the padding that `width` gives, for cells that have padding of their own. */
  sidePadding?: number;
}

/** A virtualized list that is aligned with the screen's content and clears a floating button. */
export function ScreenList<Item>({
  width,
  sidePadding,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const layout = useLayout(width);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingHorizontal: sidePadding ?? layout.sidePadding,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
      {...props}
    />
  );
}
