import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GameCover, type CoverGame } from '@/components/ui/game-cover';
import { ScreenSection } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

const MAX_COVER_HEIGHT = 340;
const COVER_HEIGHT_FRACTION = 0.3;
const HEADER_HEIGHT = 64;
const PANEL_OVERLAP = 20;

interface CoverLayoutProps extends PropsWithChildren {
  game: CoverGame;
  headerAction: ReactElement;
}

/** A full-bleed cover under a rounded panel. The header turns opaque when the panel reaches it. */
export function CoverLayout({ game, headerAction, children }: CoverLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const coverHeight = Math.min(MAX_COVER_HEIGHT, windowHeight * COVER_HEIGHT_FRACTION);
  const hidingOffset = Math.max(0, coverHeight - PANEL_OVERLAP - HEADER_HEIGHT);

  return (
    <View className="flex-1">
      {isFocused && !isCoverHidden && <StatusBar style="light" />}
      <View className={clsx('absolute inset-x-0 top-0 z-10', isCoverHidden && 'bg-background')}>
        {game.photoPath !== null && !isCoverHidden && (
          // Keeps the status bar legible on a light photo.
          <View className="absolute inset-x-0 bg-scrim" style={{ height: insets.top }} />
        )}
        <ScreenHeader
          width="wide"
          title={isCoverHidden ? game.name : undefined}
          leading={<BackButton />}
          trailing={headerAction}
        />
      </View>
      <ScrollView
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCoverHidden(nativeEvent.contentOffset.y > hidingOffset)}
      >
        <GameCover
          game={game}
          size={insets.top + coverHeight}
          fillsWidth
          className="rounded-none"
        />
        <View className="rounded-t-3xl bg-background" style={{ marginTop: -PANEL_OVERLAP }}>
          <ScreenSection width="wide" className="gap-3 pb-6 pt-4">
            {children}
          </ScreenSection>
        </View>
      </ScrollView>
    </View>
  );
}
