import { useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

const MARGIN = 12;

export interface FieldScroller {
  /** Returns the `ref` for the view of the field `fieldName`. */
  registerField: (fieldName: string) => (view: View | null) => void;
  setContentView: (view: View | null) => void;
  scrollViewProps: {
    ref: (scrollView: ScrollView | null) => void;
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onContentSizeChange: () => void;
    onScrollBeginDrag: () => void;
    scrollEventThrottle: number;
  };
  /** Scrolls the field into view and keeps it there while the layout changes. Null stops that. */
  followField: (fieldName: string | null) => void;
}

function createFieldScroller(): FieldScroller {
  const fieldViews = new Map<string, View | null>();
  let contentView: View | null = null;
  let scrollView: ScrollView | null = null;
  let followedField: string | null = null;
  let viewportHeight = 0;
  let scrollOffset = 0;

  function scrollToFollowedField(): void {
    if (followedField === null || !contentView || viewportHeight === 0) return;
    fieldViews.get(followedField)?.measureLayout(contentView, (_left, top, _width, height) => {
      const smallestOffset = top + height + MARGIN - viewportHeight;
      const y = Math.max(0, Math.min(Math.max(scrollOffset, smallestOffset), top - MARGIN));
      if (y !== scrollOffset) scrollView?.scrollTo({ y });
    });
  }

  return {
    registerField: (fieldName) => (view) => void fieldViews.set(fieldName, view),
    setContentView: (view) => void (contentView = view),
    scrollViewProps: {
      ref: (view) => void (scrollView = view),
      onLayout({ nativeEvent }) {
        viewportHeight = nativeEvent.layout.height;
        scrollToFollowedField();
      },
      onScroll: ({ nativeEvent }) => void (scrollOffset = nativeEvent.contentOffset.y),
      onContentSizeChange: scrollToFollowedField,
      onScrollBeginDrag: () => void (followedField = null),
      scrollEventThrottle: 16,
    },
    followField(fieldName) {
      followedField = fieldName;
      scrollToFollowedField();
    },
  };
}

/** The keyboard-aware scroll view knows nothing of the score keypad or of fields without inputs. */
export function useFieldScroller(): FieldScroller {
  return useState(createFieldScroller)[0];
}
