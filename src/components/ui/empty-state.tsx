import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ARTWORK_COLORS } from '@/theme/artwork';

import { Card } from './card';
import { CoverArt } from './cover-art';
import { Icon } from './icon';
import { Text } from './text';

/** In a lower window the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 600;

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Draws three fanned game boxes behind the icon, for a screen's first use. */
  isIllustrated?: boolean;
}

function FannedBoxes({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View aria-hidden className="mb-2 flex-row items-center justify-center py-3">
      <View
        className="-mr-7 mt-6 h-24 w-24 overflow-hidden rounded-2xl"
        style={{ transform: [{ rotate: '-12deg' }] }}
      >
        <CoverArt color={ARTWORK_COLORS[6]} pattern="diamonds" />
      </View>
      <View className="z-10 rounded-[20px] bg-card p-1">
        <View className="h-28 w-28 items-center justify-center overflow-hidden rounded-2xl">
          <CoverArt color={ARTWORK_COLORS[0]} pattern="checks" />
          <Icon icon={icon} size={52} color="white" />
        </View>
      </View>
      <View
        className="-ml-7 mt-6 h-24 w-24 overflow-hidden rounded-2xl"
        style={{ transform: [{ rotate: '12deg' }] }}
      >
        <CoverArt color={ARTWORK_COLORS[4]} pattern="hexagons" />
      </View>
    </View>
  );
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  isIllustrated,
  children,
}: EmptyStateProps): ReactElement {
  const hasRoom = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Card className="gap-2 p-6">
      {isIllustrated && hasRoom ? (
        <FannedBoxes icon={icon} />
      ) : (
        <View className="mb-1 h-14 w-14 items-center justify-center self-center rounded-full bg-primary-tint">
          <Icon icon={icon} size={26} color="primary" />
        </View>
      )}
      <Text
        variant={isIllustrated ? 'title' : 'heading'}
        role="heading"
        aria-level={2}
        className="text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-2 w-full max-w-[400px] gap-2.5 self-center">{children}</View>
      ) : null}
    </Card>
  );
}
