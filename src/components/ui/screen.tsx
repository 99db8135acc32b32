import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout, type ContentWidth } from '@/hooks/use-layout';

import { mergeClasses } from './class-names';

interface ContentProps extends PropsWithChildren {
  width?: ContentWidth;
  /** Overrides the padding that centres the content, where a panel takes part of the window. */
  sidePadding?: number;
  className?: string;
}

export function Screen({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="main" className="flex-1 bg-background">
      {children}
    </View>
  );
}

/** Content that does not scroll, aligned with the content that does. */
export function ScreenSection({
  width,
  sidePadding,
  className,
  children,
}: ContentProps): ReactElement {
  const layout = useLayout(width);
  return (
    <View className={className} style={{ paddingHorizontal: sidePadding ?? layout.sidePadding }}>
      {children}
    </View>
  );
}

/** Scrolls its children, and keeps the focused field and its error above the keyboard. */
export function ScreenScrollView({
  width,
  sidePadding,
  className,
  children,
  ...props
}: ContentProps &
  KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={64}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}
      {...props}
    >
      <ScreenSection
        width={width}
        sidePadding={sidePadding}
        className={mergeClasses('grow gap-3', className)}
      >
        {children}
      </ScreenSection>
    </KeyboardAwareScrollView>
  );
}

/** A stack screen's main actions, pinned above the home indicator. */
export function BottomBar({ className, children }: Omit<ContentProps, 'width'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-background"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <ScreenSection className={mergeClasses('gap-2 pt-3', className)}>{children}</ScreenSection>
    </View>
  );
}

/** Two columns on a wide screen, and one after the other on a narrow one. */
export function Columns({
  first,
  second,
}: {
  first: ReactElement;
  second: ReactElement;
}): ReactElement {
  const { isWide } = useLayout();
  const columnClasses = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWide ? 'flex-row items-start gap-6' : 'gap-3'}>
      <View className={columnClasses}>{first}</View>
      <View className={columnClasses}>{second}</View>
    </View>
  );
}
