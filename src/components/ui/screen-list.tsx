import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useLayout, type ContentWidth } from '@/hooks/use-layout';

import { FLOATING_BUTTON_CLEARANCE } from './floating-button';

// The default keeps the old first row in view, which hides a row that is inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list that is aligned with the screen's content and ends clear of a floating button. */
export function ScreenList<Item>({
  width,
  ...props
}: FlashListProps<Item> & { width?: ContentWidth }): ReactElement {
  const { sidePadding } = useLayout(width);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingHorizontal: sidePadding,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
      {...props}
    />
  );
}
