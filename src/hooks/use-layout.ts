import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;
const WIDE_BREAKPOINT = 700;
const MAX_WIDTHS = { readable: 640, wide: 1080 };

export type ContentWidth = keyof typeof MAX_WIDTHS;

interface Layout {
  /** True on tablets and on large phones in landscape. */
  isWide: boolean;
  contentWidth: number;
  /** The horizontal padding that centres the content and keeps it clear of the safe area. */
  sidePadding: number;
}

export function useLayout(width: ContentWidth = 'readable'): Layout {
  const windowWidth = useWindowDimensions().width;
  const { left, right } = useSafeAreaInsets();
  const availableWidth = windowWidth - 2 * (GUTTER + Math.max(left, right));
  const contentWidth = Math.min(availableWidth, MAX_WIDTHS[width]);
  return {
    isWide: availableWidth >= WIDE_BREAKPOINT,
    contentWidth,
    sidePadding: (windowWidth - contentWidth) / 2,
  };
}
