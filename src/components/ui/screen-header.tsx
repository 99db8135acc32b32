import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout, type ContentWidth } from '@/hooks/use-layout';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  width?: ContentWidth;
}

export function ScreenHeader({ title, leading, trailing, width }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { sidePadding } = useLayout(width);
  return (
    <View
      className="flex-row items-center gap-2 pb-3"
      style={{ paddingTop: insets.top + 8, paddingHorizontal: sidePadding }}
    >
      <View className="grow flex-row">
        <View className="min-h-11 min-w-11">{leading}</View>
      </View>
      {title ? (
        <Text
          variant="unsized"
          font="display"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink text-center text-[24px]"
        >
          {title}
        </Text>
      ) : null}
      <View className="grow flex-row justify-end">
        <View className="min-w-11">{trailing}</View>
      </View>
    </View>
  );
}

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />;
}

export function CloseButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />;
}
