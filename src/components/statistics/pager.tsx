import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

interface PagerProps extends PropsWithChildren {
  /** Completes the buttons' names, "Previous …" and "Next …". */
  unitName: string;
  hasNextPage?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** Arrows on both sides of the current page's title. */
export function Pager({
  unitName,
  hasNextPage = true,
  onStep,
  children,
}: PagerProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={`Previous ${unitName}`}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={`Next ${unitName}`}
        disabled={!hasNextPage}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
