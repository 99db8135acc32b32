import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns the ref for a list that scrolls to its top whenever `contentKey` changes. */
export function useScrollReset<Item>(contentKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [contentKey]);
  return listRef;
}
